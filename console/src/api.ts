import type { SignedIn } from '../../domain/api/accounts';
import { Problem, type ProblemBody } from '../../domain/problem';
import { problemText } from '../../locales/problemText';
import { session } from './session';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

const TIMEOUT_MS = 60_000;

async function exchange(method: Method, path: string, body?: object): Promise<Response> {
  const token = session.read()?.accessToken;
  const response = await fetch(path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.ok) return response;
  const { code, field, params } = (await response.json()) as ProblemBody;
  throw new Problem(code, field, params);
}

export const refusedAs = (error: unknown, code: Problem['code']) =>
  error instanceof Problem && error.code === code;

export const explain = (error: unknown) =>
  problemText(error instanceof Problem && error.code ? error : { code: 'unavailable' });

let renewal: Promise<void> | undefined;

async function renewTokens() {
  const stale = session.read();
  try {
    const response = await exchange('POST', '/auth/refresh', { refreshToken: stale?.refreshToken });
    const renewed = (await response.json()) as SignedIn;
    if (session.read() === stale) session.write(renewed);
  } catch (error) {
    if (refusedAs(error, 'unauthenticated') && session.read() === stale)
      session.write(null, { byServer: true });
    throw error;
  } finally {
    renewal = undefined;
  }
}

export async function send(method: Method, path: string, body?: object): Promise<Response> {
  try {
    return await exchange(method, path, body);
  } catch (error) {
    if (!refusedAs(error, 'unauthenticated') || !session.read()) throw error;
    await (renewal ??= renewTokens());
    return exchange(method, path, body);
  }
}

export const call = async <T>(method: Method, path: string, body?: object) =>
  (await (await send(method, path, body)).json()) as T;

export async function signIn(credentials: object) {
  const signedIn = await call<SignedIn>('POST', '/auth/login', credentials);
  if (signedIn.user.role === 'reviewer') return session.write(signedIn);
  await send('POST', '/auth/logout', { refreshToken: signedIn.refreshToken });
  throw new Problem('forbidden');
}

export async function signOut() {
  const refreshToken = session.read()?.refreshToken;
  session.write(null);
  await send('POST', '/auth/logout', { refreshToken });
}
