import { storedValue, openAccountStorage } from '@/lib/accountStorage';
import { liveSocket, openChatSocket } from '@/lib/chat/socket';
import { queryClient } from '@/lib/queryCache';
import { refreshSession } from '@/lib/session';
import { chatServer } from '@/tests/stand-ins/inProcessSocket';

import { followEvents } from './liveCache';
import { messagesKey } from './messageCache';
import { awaitingAck, postMessage, transmit } from './outbox';

let mockToken;
jest.mock('socket.io-client', () => jest.requireActual('@/tests/stand-ins/inProcessSocket'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/lib/session', () => ({
  session: { get: () => ({ userId: 'me' }) },
  accessToken: () => mockToken,
  refreshSession: jest.fn(async () => void (mockToken = 'fresh')),
}));

let close;

async function connect() {
  const opened = openChatSocket();
  close = opened.close;
  followEvents(opened.socket, 'me');
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  chatServer.reset();
  mockToken = 'old';
  await openAccountStorage('me');
});

afterEach(() => {
  close();
  queryClient.clear();
});

test('an expired token is refreshed once and offered again', async () => {
  chatServer.refuse = (token) => (token === 'old' ? 'unauthenticated' : undefined);
  await connect();
  expect(chatServer.offeredTokens).toEqual(['old', 'fresh']);
  expect(refreshSession).toHaveBeenCalledTimes(1);
  expect(liveSocket.get()).not.toBeNull();
});

test('an unavailable server is retried ever more slowly, with no refresh, until it answers', async () => {
  chatServer.refuse = () => 'unavailable';
  await connect();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(chatServer.offeredTokens.length).toBeGreaterThan(5);
  expect(chatServer.offeredTokens.length).toBeLessThan(14);
  expect(refreshSession).not.toHaveBeenCalled();

  chatServer.refuse = () => undefined;
  await jest.advanceTimersByTimeAsync(15_000);
  expect(liveSocket.get()).not.toBeNull();
});

test('it reconnects after the server disconnects it, but not after signing out', async () => {
  await connect();
  chatServer.socket.disconnect();
  await jest.advanceTimersByTimeAsync(500);
  expect(liveSocket.get()).not.toBeNull();

  close();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(liveSocket.get()).toBeNull();
});

test('an unacknowledged message survives a restart, and its retry shows once', async () => {
  await connect();
  queryClient.setQueryData(messagesKey('t'), { items: [], hasMore: false });
  chatServer.losesAcks = true;
  await postMessage('t', 'Hola');
  expect(awaitingAck.get()).toEqual([]);

  await openAccountStorage('me');
  const [failed] = storedValue('outbox:t').get();
  expect(failed.text).toBe('Hola');

  chatServer.losesAcks = false;
  await jest.advanceTimersByTimeAsync(500);
  await transmit('t', failed);
  expect(chatServer.messages).toHaveLength(1);
  expect(queryClient.getQueryData(messagesKey('t')).items).toEqual(chatServer.messages);
  expect(storedValue('outbox:t').get()).toBeUndefined();
});

test('a thread turns read-only at once', async () => {
  await connect();
  queryClient.setQueryData(['thread', 't'], { readOnly: false });
  chatServer.push('thread:readonly', { threadId: 't' });
  expect(queryClient.getQueryData(['thread', 't'])).toEqual({ readOnly: true });
});
