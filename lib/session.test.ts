import { server } from '@/tests/stand-ins/acceptAnythingServer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import BlobUtil from 'react-native-blob-util';

import { storedValue } from './accountStorage';
import { markReachable } from './connectivity';
import { http } from './http';
import { queryClient } from './queryCache';
import { beginSession, restoreSession, session, signOut } from './session';
import { tokenStore } from './tokenStore';

const signIn = async (email) =>
  beginSession((await http.post('/auth/login', { email, password: 'anything' })).data);
const deviceContents = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function leaveTraces() {
  storedValue('draft').set('private draft');
  await queryClient.fetchQuery({
    queryKey: ['jobs'],
    queryFn: () => 'private list',
    meta: { persist: true },
  });
  await jest.advanceTimersByTimeAsync(1000);
  expect(await deviceContents()).toMatch(/private list/);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await signOut();
  server.reset();
  markReachable();
  await signIn('a@example.com');
});

test('Scenario 8: three requests that get 401 together share one refresh', async () => {
  server.token = 'rotated';
  const answers = await Promise.all([http.get('/me'), http.get('/adverts'), http.get('/applications')]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(server.calls.filter((url) => url === '/auth/refresh')).toHaveLength(1);
});

test.each([['timeout'], [503]])(
  'Scenario 9: a refresh that ends in %s keeps the session and the cache',
  async (failure) => {
    await leaveTraces();
    Object.assign(server, { token: 'rotated', refreshFails: [failure] });
    await expect(http.get('/me')).rejects.toThrow();
    expect(session.get().userId).toBe('a@example.com');
    expect(onlineManager.isOnline()).toBe(false);
    expect(queryClient.getQueryData(['jobs'])).toBe('private list');
  },
);

test('a refused refresh signs out, and keeps the drafts for that account only', async () => {
  await leaveTraces();
  Object.assign(server, { token: 'rotated', refreshFails: [401, { code: 'unauthenticated' }] });
  await expect(http.get('/me')).rejects.toThrow();
  expect(session.get().userId).toBeNull();
  expect(await deviceContents()).not.toMatch(/private list/);
  await signIn('a@example.com');
  expect(storedValue('draft').get()).toBe('private draft');
});

test('Scenario 11: killed in the middle of signing out, nothing of A reaches B', async () => {
  await leaveTraces();
  await tokenStore.clear();
  await restoreSession();
  await signIn('b@example.com');
  await jest.advanceTimersByTimeAsync(1000);
  expect(storedValue('draft').get()).toBeUndefined();
  expect(queryClient.getQueryData(['jobs'])).toBeUndefined();
  expect(await deviceContents()).not.toMatch(/private|a@example/);
});

test('signing out wipes the tokens, the cache, the drafts and picked photos', async () => {
  await leaveTraces();
  BlobUtil.fs.unlink.mockClear();
  await signOut();
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/ImagePicker');
  await jest.advanceTimersByTimeAsync(1000);
  expect(await tokenStore.read()).toBeNull();
  expect(await deviceContents()).not.toMatch(/private/);
});

test('a fresh install ignores tokens left in the keychain', async () => {
  await AsyncStorage.clear();
  await restoreSession();
  expect(session.get().userId).toBeNull();
});
