import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import type { ClientEvents, ServerEvents } from '@/domain/api/chat';
import { API_URL } from '@/lib/apiUrl';
import { observable } from '@/lib/observable';
import { accessToken, refreshSession } from '@/lib/session';

export type ChatSocket = Socket<ServerEvents, ClientEvents>;

const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;

/** The signed-in account's socket while it is connected, and otherwise null. */
export const liveSocket = observable<ChatSocket | null>(null);

let current: ChatSocket | null = null;

/** Also while it is reconnecting, when it holds what is emitted until that times out. */
export const accountSocket = () => current;

/**
 * Keeps a socket connected until `close`. Socket.IO gives up after a refused handshake or a
 * disconnect by the server, so one backoff here covers those and network failures alike.
 */
export function openChatSocket() {
  let offered: string | null = null;
  let failures = 0;
  let refreshed = false;
  let closed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const socket: ChatSocket = io(API_URL, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: (send) => send({ token: (offered = accessToken()) }),
  });

  function connectNow() {
    clearTimeout(timer);
    timer = undefined;
    if (!closed) socket.connect();
  }

  function connectLater() {
    if (closed) return;
    refreshed = false;
    clearTimeout(timer);
    const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
    // The jitter spreads out the phones that a restart dropped together.
    timer = setTimeout(connectNow, wait * (0.5 + Math.random() / 2));
  }

  socket.on('connect', () => {
    failures = 0;
    refreshed = false;
    liveSocket.set(socket);
  });

  socket.on('disconnect', () => {
    liveSocket.set(null);
    connectLater();
  });

  socket.on('connect_error', ({ message }) => {
    socket.disconnect();
    if (message !== 'unauthenticated' || refreshed) return connectLater();
    refreshed = true;
    // A request may have refreshed the token during the handshake.
    if (offered === accessToken()) refreshSession().then(connectNow, connectLater);
    else connectNow();
  });

  const skipWait = (back: boolean) => back && timer !== undefined && connectNow();
  const subscriptions = [onlineManager.subscribe(skipWait), focusManager.subscribe(skipWait)];
  current = socket;

  function close() {
    closed = true;
    current = null;
    clearTimeout(timer);
    subscriptions.forEach((stop) => stop());
    socket.disconnect();
  }

  return { socket, close };
}
