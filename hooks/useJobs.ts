import { type InfiniteData, useQuery, useQueryClient } from '@tanstack/react-query';

import type { JobFilters, JobPage } from '@/domain/api/adverts';
import { tidyFilters } from '@/domain/jobFilters';
import { fetchJob, saveAvailability, searchJobs } from '@/services/jobs';

import { updateMe } from './updateMe';
import type { Form } from './useForm';
import { useOnline } from './useOnline';
import { usePagedQuery } from './usePagedQuery';
import { useStored } from './useStored';
import { useWrite } from './useWrite';

const NO_FILTERS: JobFilters = {};

export type FilterEdit = (current: JobFilters) => JobFilters;

export function useJobFilters() {
  const [filters, , update] = useStored('jobFilters', NO_FILTERS);
  const edit = (change: FilterEdit) => update((current) => tidyFilters(change(current)));
  return [filters, edit] as const;
}

export function useJobSearch(filters: JobFilters) {
  const online = useOnline();
  return usePagedQuery({
    queryKey: ['jobs', filters],
    fetchPage: (cursor, signal) => searchJobs(filters, cursor, signal),
    persist: true,
    // Offline no new list is coming, and the last one would pass for this filter's.
    keepPrevious: online,
  });
}

/** `card` is what a list already knows of the job, to show until its details arrive. */
export function useJob(id: string) {
  const client = useQueryClient();
  const detail = useQuery({ queryKey: ['job', id], queryFn: () => fetchJob(id), meta: { persist: true } });
  const card = client
    .getQueryCache()
    .findAll({ queryKey: ['jobs'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<JobPage> | undefined)?.pages ?? [])
    .flatMap(({ items }) => items)
    .find((job) => job.id === id);
  return { detail, card };
}

export function useSaveAvailability(form: Form, onSaved: () => void) {
  return useWrite(saveAvailability, {
    form,
    refresh: ['jobs', 'job', 'applications', 'application'],
    onDone: (student) => {
      updateMe({ student });
      onSaved();
    },
  });
}
