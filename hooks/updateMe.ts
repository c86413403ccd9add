import type { Me } from '@/domain/api/accounts';
import { queryClient } from '@/lib/queryCache';

import { meKey } from './useMe';

export const updateMe = (changes: Partial<Me>) =>
  queryClient.setQueryData<Me>(meKey, (me) => me && { ...me, ...changes });
