import type { Message } from '../../../domain/api/chat';
import { Problem } from '../../../domain/problem';
import type { Context } from '../context';
import { sqlState } from '../db/transaction';

const LARGEST_BATCH = 250;
const SERVER_LANES = 4;
const DEADLOCK = '40P01';

type Draft = { threadId: string; senderId: string; text: string; clientId: string | null };
type Queued = { draft: Draft; resolve(message: Message): void; reject(error: unknown): void };

/** What `send_messages` says of one draft. A repeated `clientId` has the stored `text`, and no `fresh`. */
type Outcome =
  | { refusal: 'not_found' | 'thread_readonly' }
  | {
      id: string;
      seq: number;
      sentAt: string;
      text?: string;
      fresh?: {
        recipientId: string;
        notificationId: string;
        applicationId: string;
        advertTitle: string;
        peerName: string;
      };
    };

const sendStatement = {
  name: 'send_messages',
  text: 'select place, outcome from send_messages($1::text::jsonb)',
};

/** Whatever arrives while one commit is under way shares the next, in the order of arrival. */
function openLane({ runPrepared, events }: Context) {
  const queue: Queued[] = [];
  let working: Promise<void> | null = null;

  function settle({ draft, resolve, reject }: Queued, outcome: Outcome) {
    if ('refusal' in outcome) return reject(new Problem(outcome.refusal));
    const { id, seq, text = draft.text, fresh } = outcome;
    const sentAt = new Date(outcome.sentAt).toISOString();
    const message: Message = { id, ...draft, seq, text, sentAt };
    resolve(message);
    if (!fresh) return;
    const { recipientId, notificationId, ...about } = fresh;
    events.emit([recipientId, draft.senderId], 'message:new', { message });
    events.emit([recipientId], 'notification:new', {
      notification: {
        id: notificationId,
        kind: 'message',
        threadId: draft.threadId,
        ...about,
        createdAt: sentAt,
        readAt: null,
      },
    });
  }

  async function commit(batch: Queued[]) {
    const drafts = JSON.stringify(batch.map(({ draft }, place) => ({ ...draft, place })));
    try {
      const rows = await runPrepared<{ place: number; outcome: string }>(sendStatement, [drafts]);
      for (const { place, outcome } of rows) {
        const queued = batch[place];
        if (queued) settle(queued, JSON.parse(outcome));
      }
    } catch (error) {
      if (sqlState(error) === DEADLOCK) queue.unshift(...batch);
      else for (const { reject } of batch) reject(error);
    }
  }

  async function work() {
    while (queue.length > 0) {
      // The embedded database answers without yielding, so sockets get their turn here.
      await new Promise(setImmediate);
      await commit(queue.splice(0, LARGEST_BATCH));
    }
    working = null;
  }

  return {
    send: (draft: Draft) =>
      new Promise<Message>((resolve, reject) => {
        queue.push({ draft, resolve, reject });
        working ??= work();
      }),
    drain: () => working,
  };
}

/** A PostgreSQL server works on several commits at once. A thread keeps to one lane, and so to its order. */
export function openSender(context: Context) {
  const first = openLane(context);
  const others = Array.from({ length: context.sharedPool ? SERVER_LANES - 1 : 0 }, () => openLane(context));
  const lanes = [first, ...others];
  return {
    send: (draft: Draft) =>
      (lanes[parseInt(draft.threadId.slice(-2), 16) % lanes.length] ?? first).send(draft),
    drain: () => Promise.all(lanes.map((lane) => lane.drain())),
  };
}
