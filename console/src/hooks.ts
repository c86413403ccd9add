import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Page } from '../../domain/api/common';
import { call } from './api';

/** `path` may carry a query string. */
export function useList<T>(path: string) {
  const query = useInfiniteQuery({
    queryKey: ['list', path],
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => {
      const url = new URL(path, location.origin);
      if (pageParam) url.searchParams.set('cursor', pageParam);
      return call<Page<T> & { total?: number }>('GET', url.href);
    },
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages ?? [];
  return { query, items: pages.flatMap((page) => page.items), total: pages[0]?.total };
}

export type List<T> = ReturnType<typeof useList<T>>;

export function useReloadLists() {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: ['list'] });
}

/** Stays pending until the lists show the change. */
export function useChange<Input>(change: (input: Input) => Promise<unknown>) {
  const reload = useReloadLists();
  return useMutation({ mutationFn: change, onSuccess: reload });
}

function onWindow(...events: string[]) {
  return (listener: () => void) => {
    events.forEach((event) => window.addEventListener(event, listener));
    return () => events.forEach((event) => window.removeEventListener(event, listener));
  };
}

const onConnectionChange = onWindow('online', 'offline');
const onHashChange = onWindow('hashchange');

export const useConnected = () => useSyncExternalStore(onConnectionChange, () => navigator.onLine);
export const useHash = () => useSyncExternalStore(onHashChange, () => location.hash.slice(1));
