import { useQuery } from '@tanstack/react-query';

import { fetchOwnAdvert, listOwnAdverts } from '@/services/ownAdverts';

import { usePagedQuery } from './usePagedQuery';

export const useOwnAdverts = () =>
  usePagedQuery({ queryKey: ['ownAdverts'], fetchPage: listOwnAdverts, persist: true });

/** Never kept, since the editor starts from the first copy that it gets. */
export const useOwnAdvert = (id: string) =>
  useQuery({ queryKey: ['ownAdvert', id], queryFn: () => fetchOwnAdvert(id), gcTime: 0 });
