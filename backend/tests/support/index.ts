export * from './client';
export * from './people';
export * from './samples';
export * from './server';
