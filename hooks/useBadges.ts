import { useQuery } from '@tanstack/react-query';

import type { Badges } from '@/domain/api/notifications';
import { fetchBadges } from '@/services/notifications';

const NONE: Badges = { messages: 0, applications: 0 };

export const useBadges = () =>
  useQuery({ queryKey: ['badges'], queryFn: fetchBadges, meta: { persist: true } }).data ?? NONE;
