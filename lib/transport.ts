import axios, { isAxiosError, isCancel } from 'axios';

import { Problem, type ProblemBody, problemStatus } from '@/domain/problem';

import { API_URL } from './apiUrl';
import { markReachable, markUnreachable } from './connectivity';

const GATEWAY_FAILURES = [502, 503, 504];

/** An axios instance for our server, whose successes and failures drive the Offline banner. */
export function createTransport() {
  const client = axios.create({
    baseURL: API_URL,
    timeout: 15_000,
    paramsSerializer: { indexes: null },
    // We use no cookies, and in a browser every request would wait for one to be read.
    withXSRFToken: false,
  });
  client.interceptors.response.use(
    (response) => {
      markReachable();
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && !isCancel(error)) {
        const { response } = error as { response?: { status: number } };
        if (!response || GATEWAY_FAILURES.includes(response.status)) markUnreachable();
      }
      throw error;
    },
  );
  return client;
}

export function asProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (!isAxiosError<Partial<ProblemBody> | null>(error)) return new Problem('internal');
  const { code, field, params } = error.response?.data ?? {};
  if (code && code in problemStatus) return new Problem(code, field, params);
  return new Problem(error.response?.status === 413 ? 'too_large' : 'unavailable');
}

/** True for network errors, timeouts and 5xx. */
export const isWorthRetrying = (error: unknown) => problemStatus[asProblem(error).code] >= 500;
