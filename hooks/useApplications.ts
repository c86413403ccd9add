import { type InfiniteData, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Application, ApplicationPage } from '@/domain/api/applications';
import type { Status } from '@/domain/statuses';
import { isWorthRetrying } from '@/lib/http';
import { queryClient } from '@/lib/queryCache';
import { fetchApplication, listApplications, readApplicationNews } from '@/services/applications';

import { refreshQueries } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';
import { useWrite } from './useWrite';

export const useOwnApplications = () =>
  usePagedQuery({
    queryKey: ['applications', 'own'],
    fetchPage: (cursor, signal) => listApplications({ cursor, sort: 'status' }, signal),
    persist: true,
  });

/** Students' details are not stored on a business's phone. */
export const useApplicants = (advertId?: string, status?: readonly Status[]) =>
  usePagedQuery({
    queryKey: ['applications', 'received', advertId, status],
    fetchPage: (cursor, signal) => listApplications({ cursor, advertId, status }, signal),
    keepPrevious: true,
  });

const findListed = (id: string) =>
  queryClient
    .getQueriesData<InfiniteData<ApplicationPage>>({ queryKey: ['applications'] })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((application) => application.id === id);

/** Opens from the list's copy, offline too. A refusal, as after a block, takes the saved copy off the screen. */
export function useApplication(id: string) {
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey: ['application', id],
    queryFn: () => fetchApplication(id),
    initialData: () => findListed(id),
    initialDataUpdatedAt: 0,
  });
  useFocusEffect(
    useCallback(() => {
      if (dataUpdatedAt === 0) return;
      // If this fails the badge stays, and the next visit clears it.
      readApplicationNews(id).then(
        () => refreshQueries('badges'),
        () => undefined,
      );
    }, [id, dataUpdatedAt]),
  );
  return { data: error && !isWorthRetrying(error) ? undefined : data, error, refetch };
}

type WriteOptions = Pick<NonNullable<Parameters<typeof useWrite>[1]>, 'onProblem'> & { onDone: () => void };

export const useApplicationChange = <Input>(
  send: (input: Input) => Promise<Application>,
  { onDone, onProblem }: WriteOptions,
) =>
  useWrite(send, {
    refresh: ['applications', 'application', 'ownAdverts', 'jobs', 'job', 'threads', 'thread'],
    onProblem,
    onDone: (application) => {
      queryClient.setQueryData(['application', application.id], application);
      onDone();
    },
  });
