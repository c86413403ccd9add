export { account } from './account';
export { chat } from './chat';
export { common } from './common';
export { desk } from './desk';
export { jobs } from './jobs';
