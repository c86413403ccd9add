import { useQuery } from '@tanstack/react-query';

import type { Badges } from '@/domain/api/notifications';
import { fetchBadges } from '@/services/notifications';

const NONE: Badges = { messages: 0, applications: 0, verification: 0 };

export function useBadges(): Badges {
  const { data } = useQuery({ queryKey: ['badges'], queryFn: fetchBadges, meta: { persist: true } });
  return { ...NONE, ...data };
}
