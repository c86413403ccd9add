import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';

import { Server, type Socket } from 'socket.io';

import type { Context } from '../context';
import { toProblem } from '../middleware/errors';
import { type Claims, loadAccount, readAccessToken } from '../services/sessions';
import { openClientEvents } from './clientEvents';
import type { Signal, SocketOwner } from './events';
import { openRelay } from './relay';

const GOODBYE_MS = 1000;

const claimsOn = (socket: Socket): Claims => socket.data;

/** Closing the transport makes the client reconnect by itself, show a current token, and catch up. */
const drop = (socket: Socket) => socket.conn.close();

export async function attachRealtime(httpServer: HttpServer, context: Context) {
  const io = new Server(httpServer, { serveClient: false, cors: { origin: context.config.corsOrigins } });
  const { sockets } = io.of('/');
  const clientEvents = openClientEvents(context);
  // A sign-out may commit while a handshake is still reading the session.
  const handshaking = new Set<Socket>();

  function closeSocketsOf({ userId, sessionId }: SocketOwner) {
    const connected = [...(io.of('/').adapter.rooms.get(userId) ?? [])].flatMap(
      (id) => sockets.get(id) ?? [],
    );
    for (const socket of [...connected, ...handshaking]) {
      const claims = claimsOn(socket);
      if (claims.userId === userId && (!sessionId || claims.sessionId === sessionId)) drop(socket);
    }
  }

  function deliver(signal: Signal) {
    if ('close' in signal) return closeSocketsOf(signal.close);
    const { rooms } = io.of('/').adapter;
    if (!signal.to.some((room) => rooms.has(room))) return;
    const audience = io.local.to(signal.to);
    (signal.except ? audience.except(signal.except) : audience).emit(signal.name, signal.payload);
  }

  const relay = context.sharedPool
    ? openRelay(io, context, { onSignal: deliver, onMissed: () => sockets.forEach(drop) })
    : null;
  let closed = false;
  context.events.listen((signal) => {
    deliver(signal);
    if (!closed) relay?.pass(signal);
  });

  io.use(async (socket, next) => {
    try {
      socket.data = readAccessToken(context, socket.handshake.auth.token);
      handshaking.add(socket);
      await loadAccount(context, claimsOn(socket));
      next();
    } catch (error) {
      const { code } = toProblem(error, context.log);
      const reason = code === 'unauthenticated' ? code : 'unavailable';
      next(Object.assign(new Error(reason), { data: { code: reason } }));
    } finally {
      setImmediate(() => handshaking.delete(socket));
    }
  });

  io.on('connection', (socket) => {
    const { userId, expiresAt } = claimsOn(socket);
    void socket.join(userId);
    const expiry = setTimeout(drop, expiresAt - Date.now(), socket);
    socket.on('disconnect', () => clearTimeout(expiry));
    socket.onAny((name: unknown, ...args: unknown[]) => void clientEvents.answer(socket, userId, name, args));
  });

  const webSockets = new Set<Duplex>();
  httpServer.on('upgrade', (_req, connection) => {
    webSockets.add(connection.once('close', () => webSockets.delete(connection)));
  });

  return {
    async close() {
      await clientEvents.close();
      io.engine.close();
      // A phone that has lost its signal never answers, and would hold up the shutdown for 30 seconds.
      setTimeout(() => webSockets.forEach((connection) => connection.destroy()), GOODBYE_MS).unref();
      closed = true;
      await relay?.close();
    },
  };
}
