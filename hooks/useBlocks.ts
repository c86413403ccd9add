import { blockUser, listBlocks, unblockUser } from '@/services/safety';

import type { QueryRoot } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';
import { useWrite } from './useWrite';

const refresh: QueryRoot[] = [
  'blocks',
  'jobs',
  'job',
  'ownAdverts',
  'applications',
  'application',
  'threads',
  'thread',
  'badges',
];

export const useBlockedList = () => usePagedQuery({ queryKey: ['blocks'], fetchPage: listBlocks });

export const useBlock = (onDone: () => void) => useWrite(blockUser, { refresh, onDone });

export const useUnblock = () => useWrite(unblockUser, { refresh });
