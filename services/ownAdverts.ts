import type { AdvertBody } from '@/domain/advertForm';
import type { OwnAdvert, OwnAdvertPage } from '@/domain/api/adverts';
import { limits } from '@/domain/limits';
import { http } from '@/lib/http';

const pathOf = (id: string) => `/adverts/${encodeURIComponent(id)}`;

export const listOwnAdverts = async (cursor: string | undefined, signal: AbortSignal) =>
  (await http.get<OwnAdvertPage>('/me/adverts', { params: { cursor, limit: limits.pageSize }, signal })).data;

export const fetchOwnAdvert = async (id: string) => (await http.get<OwnAdvert>(pathOf(id))).data;

export const postAdvert = async (body: AdvertBody) => (await http.post<OwnAdvert>('/adverts', body)).data;

export const changeAdvert = async (id: string, changes: Partial<AdvertBody>) =>
  (await http.patch<OwnAdvert>(pathOf(id), changes)).data;

export const deleteDraft = (id: string) => http.delete(pathOf(id));
