import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchOwnAdvert, listOwnAdverts } from '@/services/ownAdverts';

import { usePagedQuery } from './usePagedQuery';

export const useOwnAdverts = () =>
  usePagedQuery({
    queryKey: ['ownAdverts', 'all'],
    fetchPage: (cursor, signal) => listOwnAdverts({ cursor }, signal),
    persist: true,
  });

export const usePublishedAdverts = () =>
  usePagedQuery({
    queryKey: ['ownAdverts', 'published'],
    fetchPage: (cursor, signal) => listOwnAdverts({ cursor, state: ['live', 'closed'] }, signal),
  });

export const useAdvertTitle = (id?: string) =>
  useQuery({ queryKey: ['ownAdverts', 'one', id], queryFn: id ? () => fetchOwnAdvert(id) : skipToken }).data
    ?.title;

/** Never kept, since the editor starts from the first copy that it gets. */
export const useOwnAdvert = (id: string) =>
  useQuery({ queryKey: ['ownAdvert', id], queryFn: () => fetchOwnAdvert(id), gcTime: 0 });
