import { MemoryStore, type Options } from 'express-rate-limit';
import type { Socket } from 'socket.io';

import type { Ack, ClientEvents } from '../../../domain/api/chat';
import { messageText } from '../../../domain/hiringRules';
import { limits } from '../../../domain/limits';
import { Problem, problemStatus } from '../../../domain/problem';
import { nullable, objectOf, text } from '../../../domain/rules';
import type { Context } from '../context';
import { recordId } from '../db/ids';
import { problemBody, toProblem } from '../middleware/errors';
import { markThreadRead, messageSeq } from '../services/messages';
import { openSender } from '../services/sending';
import { channelOf, findMembership, signalTyping, threadIdOf } from '../services/threads';

const MESSAGES_A_MINUTE = 120;
const OTHER_EVENTS_A_MINUTE = 600;

type Handler = (payload: unknown, userId: string, socket: Socket) => Promise<object | void>;

const shortText = text(limits.shortText);
const joinPayload = objectOf({ channelName: shortText });
const sendPayload = objectOf({ threadId: recordId, text: messageText, clientId: nullable(shortText) });
const readPayload = objectOf({ threadId: recordId, seq: messageSeq });
const typingPayload = objectOf({ threadId: recordId });

/** Every event that a client can send. Each gets an acknowledgement, whatever it holds. */
export function openClientEvents(context: Context) {
  const sender = openSender(context);
  const counts = new MemoryStore();
  counts.init({ windowMs: 60_000 } as Options);
  let closing = false;

  const handlers = new Map<unknown, Handler>(
    Object.entries({
      async 'thread:join'(payload, userId, socket) {
        const threadId = recordId(threadIdOf(joinPayload(payload).channelName));
        await findMembership(context, userId, threadId);
        await socket.join(channelOf(threadId));
      },
      'message:send': async (payload, senderId) => ({
        message: await sender.send({ ...sendPayload(payload), senderId }),
      }),
      'thread:read': (payload, userId) => markThreadRead(context, userId, readPayload(payload)),
      'thread:typing': (payload, userId) => signalTyping(context, userId, typingPayload(payload).threadId),
    } satisfies Record<keyof ClientEvents, Handler>),
  );

  async function run(socket: Socket, userId: string, name: unknown, payload: unknown): Promise<Ack> {
    try {
      const isMessage = name === 'message:send';
      const { totalHits } = await counts.increment(isMessage ? userId : `${userId} other`);
      const allowed =
        (isMessage ? MESSAGES_A_MINUTE : OTHER_EVENTS_A_MINUTE) * context.config.rateLimitFactor;
      if (totalHits > Math.ceil(allowed)) throw new Problem('rate_limited');
      if (closing) throw new Problem('unavailable');
      const handler = handlers.get(name);
      if (!handler) throw new Problem('invalid');
      return { ok: true, ...(await handler(payload, userId, socket)) };
    } catch (error) {
      const problem = toProblem(error, context.log, handlers.has(name) ? String(name) : undefined);
      const body = problemBody(problem);
      return { ok: false, error: problemStatus[problem.code] === 400 ? { ...body, code: 'invalid' } : body };
    }
  }

  return {
    async answer(socket: Socket, userId: string, name: unknown, args: unknown[]) {
      const result = await run(socket, userId, name, args[0]);
      const acknowledge = args.at(-1);
      if (typeof acknowledge === 'function') acknowledge(result);
    },
    async close() {
      closing = true;
      await sender.drain();
      counts.shutdown();
    },
  };
}
