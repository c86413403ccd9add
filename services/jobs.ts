import type { StudentProfile } from '@/domain/api/accounts';
import type { JobDetail, JobFilters, JobPage } from '@/domain/api/adverts';
import type { WeekRange } from '@/domain/week';
import { http } from '@/lib/http';

export const searchJobs = async (filters: JobFilters, cursor: string | undefined, signal: AbortSignal) =>
  (await http.get<JobPage>('/adverts', { params: { ...filters, cursor }, signal })).data;

export const fetchJob = async (id: string) =>
  (await http.get<JobDetail>(`/adverts/${encodeURIComponent(id)}`)).data;

export const saveAvailability = async (availability: WeekRange[]) =>
  (await http.patch<StudentProfile>('/me/student', { availability })).data;
