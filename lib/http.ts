import { isAxiosError } from 'axios';

import { accessToken, refreshSession, session } from './session';
import { createTransport } from './transport';

export { asProblem, isWorthRetrying } from './transport';

export const http = createTransport();
const secondTry = createTransport();

http.interceptors.request.use((request) => {
  const token = accessToken();
  if (token) request.headers.Authorization = `Bearer ${token}`;
  return Object.assign(request, { sentAs: session.get().userId });
});

http.interceptors.response.use(undefined, async (error: unknown) => {
  const request = isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
  if (!request || request.url?.startsWith('/auth/')) throw error;
  // One account's request is never repeated as another's.
  if (!('sentAs' in request) || !request.sentAs || request.sentAs !== session.get().userId) throw error;
  // A slow 401 may arrive after another request has already refreshed.
  if (request.headers.Authorization === `Bearer ${accessToken()}`) await refreshSession();
  request.headers.Authorization = `Bearer ${accessToken()}`;
  return secondTry.request(request);
});
