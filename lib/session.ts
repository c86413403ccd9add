import type { SignedIn, Tokens } from '@/domain/api/accounts';
import { Problem } from '@/domain/problem';

import { closeAccountStorage, openAccountStorage } from './accountStorage';
import { markUnreachable } from './connectivity';
import { observable } from './observable';
import { erasePickedFiles } from './pickerCache';
import { eraseQueryCache, openQueryCache } from './queryCache';
import { showProblem } from './toast';
import { tokenStore } from './tokenStore';
import { asProblem, createTransport, isWorthRetrying } from './transport';

type Credentials = Tokens & { userId: string };

export const session = observable<{ ready: boolean; userId: string | null }>({ ready: false, userId: null });

const authApi = createTransport();
let credentials: Credentials | null = null;
let refreshing: Promise<void> | undefined;

export const accessToken = () => credentials?.accessToken ?? null;

const readStored = async () => JSON.parse((await tokenStore.read()) ?? 'null') as Credentials | null;

async function keep({ accessToken, refreshToken }: Tokens, userId: string) {
  credentials = { accessToken, refreshToken, userId };
  await tokenStore.write(JSON.stringify(credentials));
}

async function open(userId: string) {
  await Promise.all([openAccountStorage(userId), openQueryCache(userId)]);
  session.set({ ready: true, userId });
}

async function close({ eraseDrafts }: { eraseDrafts: boolean }) {
  credentials = null;
  await tokenStore.clear();
  session.set({ ready: true, userId: null });
  await Promise.all([eraseQueryCache(), erasePickedFiles(), closeAccountStorage({ erase: eraseDrafts })]);
}

export async function restoreSession() {
  void erasePickedFiles();
  credentials = await readStored().catch(() => null);
  if (credentials) return open(credentials.userId);
  await eraseQueryCache();
  session.set({ ready: true, userId: null });
}

/** Also takes the new tokens after a password change. */
export async function beginSession(signedIn: SignedIn) {
  await keep(signedIn, signedIn.user.id);
  if (session.get().userId === signedIn.user.id) return;
  await eraseQueryCache();
  await open(signedIn.user.id);
}

/** Wipes the device first, so that it works offline. The server's logout clears the push token. */
export async function signOut() {
  const refreshToken = credentials?.refreshToken;
  await close({ eraseDrafts: true });
  if (refreshToken) await authApi.post('/auth/logout', { refreshToken }).catch(() => undefined);
}

async function rotateTokens() {
  const held = credentials;
  if (!held) throw new Problem('unauthenticated');
  // Another browser tab may have rotated them since.
  const stored = await readStored();
  const { refreshToken } = stored?.userId === held.userId ? stored : held;
  try {
    const { data } = await authApi.post<Tokens>('/auth/refresh', { refreshToken });
    if (credentials === held) await keep(data, held.userId);
  } catch (error) {
    const refused = ['unauthenticated', 'suspended'].includes(asProblem(error).code);
    if (refused && credentials === held) {
      await close({ eraseDrafts: false });
      showProblem(error);
    }
    if (isWorthRetrying(error)) markUnreachable();
    throw error;
  }
  if (credentials?.userId !== held.userId) throw new Problem('unauthenticated');
}

/** One refresh serves every caller that is waiting. Only a refusal signs out, and it keeps the drafts. */
export const refreshSession = () => (refreshing ??= rotateTokens().finally(() => (refreshing = undefined)));
