import { useQuery } from '@tanstack/react-query';

import { useObservable } from '@/lib/observable';
import { session } from '@/lib/session';
import { fetchMe, fetchServiceFacts } from '@/services/me';

export const meKey = ['me'];

export const useSession = () => useObservable(session);

export function useMeQuery() {
  const { userId } = useSession();
  return useQuery({
    queryKey: meKey,
    queryFn: fetchMe,
    enabled: userId !== null,
    staleTime: 10_000,
    refetchOnWindowFocus: 'always',
    meta: { persist: true },
  });
}

/** Undefined only when signed out: signed-in screens wait for it. */
export const useMe = () => useMeQuery().data;

export const useServiceFacts = () =>
  useQuery({
    queryKey: ['about'],
    queryFn: fetchServiceFacts,
    staleTime: 3_600_000,
    meta: { persist: true },
  });
