import { queryClient } from '@/lib/queryCache';

/** Every query key starts with one of these, so that one feature can refresh another's screens. */
export type QueryRoot =
  | 'me'
  | 'about'
  | 'jobs'
  | 'job'
  | 'ownAdverts'
  | 'ownAdvert'
  | 'applications'
  | 'application'
  | 'threads'
  | 'thread'
  | 'messages'
  | 'badges'
  | 'notifications'
  | 'blocks';

export const refreshQueries = (...roots: QueryRoot[]) =>
  Promise.all(roots.map((root) => queryClient.invalidateQueries({ queryKey: [root] })));
