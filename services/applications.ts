import type { Application, ApplicationPage, Appointment } from '@/domain/api/applications';
import type { PageQuery } from '@/domain/api/common';
import type { Status } from '@/domain/statuses';
import { http } from '@/lib/http';

export type Meeting = Omit<Appointment, 'kind'>;

export const listApplications = async (params: PageQuery & { advertId?: string }, signal: AbortSignal) =>
  (await http.get<ApplicationPage>('/applications', { params, signal })).data;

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
