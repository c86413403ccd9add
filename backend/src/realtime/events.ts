import type { ServerEvents } from '../../../domain/api/chat';

type Payload<Name extends keyof ServerEvents> = Parameters<ServerEvents[Name]>[0];

/** A user's id is the room of all of that user's sockets. */
type Audience = { to: string[]; except?: string };
export type SocketOwner = { userId: string; sessionId?: string };

export type Signal = (Audience & { name: keyof ServerEvents; payload: object }) | { close: SocketOwner };

export type Events = ReturnType<typeof createEvents>;

/** What services tell connected clients, once their change is committed. */
export function createEvents() {
  const listeners: ((signal: Signal) => void)[] = [];
  const send = (signal: Signal) => listeners.forEach((listener) => listener(signal));
  return {
    listen: (listener: (signal: Signal) => void) => void listeners.push(listener),

    emit<Name extends keyof ServerEvents>(
      rooms: (string | null)[],
      name: Name,
      payload: Payload<Name>,
      except?: string,
    ) {
      const to = rooms.filter((room) => room !== null);
      // To Socket.IO, no room at all means everyone.
      if (to.length > 0) send({ to, except, name, payload });
    },

    closeSockets: (close: SocketOwner) => send({ close }),
  };
}
