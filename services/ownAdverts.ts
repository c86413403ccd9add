import type { AdvertBody } from '@/domain/advertForm';
import type { OwnAdvert, OwnAdvertPage } from '@/domain/api/adverts';
import { limits } from '@/domain/limits';
import type { AdvertState } from '@/domain/statuses';
import { http } from '@/lib/http';

const pathOf = (id: string) => `/adverts/${encodeURIComponent(id)}`;

export const listOwnAdverts = async (
  query: { cursor?: string; state?: AdvertState[] },
  signal: AbortSignal,
) => {
  const params = { ...query, sort: 'state', limit: limits.pageSize };
  return (await http.get<OwnAdvertPage>('/me/adverts', { params, signal })).data;
};

export const fetchOwnAdvert = async (id: string) => (await http.get<OwnAdvert>(pathOf(id))).data;

/** The same `clientId` again saves the same advert, in case the first answer was lost. */
export const postAdvert = async (body: AdvertBody, clientId: string) =>
  (await http.post<OwnAdvert>('/adverts', { ...body, clientId })).data;

export const changeAdvert = async (id: string, changes: Partial<AdvertBody>) =>
  (await http.patch<OwnAdvert>(pathOf(id), changes)).data;

export const deleteDraft = (id: string) => http.delete(pathOf(id));
