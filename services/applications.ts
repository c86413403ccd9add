import type { Application, ApplicationPage, Appointment } from '@/domain/api/applications';
import { limits } from '@/domain/limits';
import type { Status } from '@/domain/statuses';
import { http } from '@/lib/http';

export type Meeting = Omit<Appointment, 'kind'>;

type ListQuery = { cursor?: string; advertId?: string; status?: readonly Status[]; sort?: 'status' };

/** In the largest pages, since each change reloads every page that has been read. */
export const listApplications = async (query: ListQuery, signal: AbortSignal) =>
  (await http.get<ApplicationPage>('/applications', { params: { ...query, limit: limits.pageSize }, signal }))
    .data;

const pathOf = (id: string) => `/applications/${encodeURIComponent(id)}`;

export const fetchApplication = async (id: string) => (await http.get<Application>(pathOf(id))).data;

export const sendApplication = async (body: Pick<Application, 'advertId' | 'questions' | 'answers'>) =>
  (await http.post<Application>('/applications', body)).data;

export const moveApplication = async (id: string, status: Status, appointment?: Meeting) =>
  (await http.post<Application>(`${pathOf(id)}/status`, { status, appointment })).data;

export const rescheduleAppointment = async (id: string, appointment: Meeting) =>
  (await http.put<Application>(`${pathOf(id)}/appointment`, appointment)).data;

export const readApplicationNews = (applicationId: string) =>
  http.post('/notifications/read', { applicationId });

export const fetchCv = async (key: string) =>
  (await http.get<Blob>(`/files/${encodeURIComponent(key)}`, { responseType: 'blob', timeout: 60_000 })).data;
