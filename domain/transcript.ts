import type { Message } from './api/chat';
import { toCityTime } from './cityTime';

/** A message that the server has not acknowledged. */
export type Outgoing = { clientId: string; text: string; writtenAt: string };

export type Delivery = 'sending' | 'failed' | 'sent' | 'read';

export type MessageRow = {
  kind: 'message';
  key: string;
  text: string;
  time: string;
  /** Null for the other party's messages. */
  delivery: Delivery | null;
  /** One of the two: the server has numbered it, or it is still in the outbox. */
  seq?: number;
  outgoing?: Outgoing;
};

export type TranscriptRow =
  MessageRow | { kind: 'day'; key: string; date: string } | { kind: 'unread'; key: string };

export function withMessages(held: readonly Message[], arrived: readonly Message[]): Message[] {
  const bySeq = new Map([...held, ...arrived].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** What a device holds of a thread. `hasMore` is true when older messages remain on the server. */
type Held = { items: readonly Message[]; hasMore: boolean };

/** The last `seq` with nothing missing before it: where catching up starts, and how far reading counts. */
export function completeUpTo({ items, hasMore }: Held): number {
  let last = hasMore ? (items[0]?.seq ?? 1) - 1 : 0;
  for (const { seq } of items) {
    if (seq !== last + 1) break;
    last = seq;
  }
  return last;
}

export function unacknowledged(outbox: readonly Outgoing[], messages: readonly Message[], userId: string) {
  const stored = new Set(messages.filter((m) => m.senderId === userId).map((m) => m.clientId));
  return outbox.filter(({ clientId }) => !stored.has(clientId));
}

// Converting to city time is the costly part of building rows, and a message never changes.
const cityTimes = new WeakMap<object, ReturnType<typeof toCityTime>>();

function timeOf(item: Message | Outgoing) {
  const time = cityTimes.get(item) ?? toCityTime('sentAt' in item ? item.sentAt : item.writtenAt);
  cityTimes.set(item, time);
  return time;
}

type Transcript = {
  held: Held;
  outbox: readonly Outgoing[];
  /** The `clientId`s still waiting for an answer. The rest of the outbox has failed. */
  sending: readonly string[];
  userId: string;
  peerReadSeq: number;
  /** The divider goes above the other party's first message after this `seq`. */
  unreadAfter: number | null;
};

export function transcriptRows({ held, outbox, sending, userId, peerReadSeq, unreadAfter }: Transcript) {
  const rows: TranscriptRow[] = [];
  const complete = completeUpTo(held);
  let lastDate = '';
  let divided = false;

  function markDay(date: string) {
    if (date <= lastDate) return;
    lastDate = date;
    rows.push({ kind: 'day', key: `day:${date}`, date });
  }

  for (const message of held.items) {
    const { id, seq, text, clientId } = message;
    const own = message.senderId === userId;
    // A reply waits for the messages missed before it, so that nothing is read out of order.
    if (!own && seq > complete) continue;
    const { date, time } = timeOf(message);
    // The oldest day may go on further up. A marker there would move, and the list with it.
    if (held.hasMore && !lastDate) lastDate = date;
    markDay(date);
    if (!own && !divided && unreadAfter !== null && seq > unreadAfter) {
      divided = true;
      rows.push({ kind: 'unread', key: 'unread' });
    }
    const delivery = own ? (seq <= peerReadSeq ? 'read' : 'sent') : null;
    rows.push({ kind: 'message', key: own && clientId ? `own:${clientId}` : id, text, time, delivery, seq });
  }

  for (const outgoing of unacknowledged(outbox, held.items, userId)) {
    const { clientId, text } = outgoing;
    const { date, time } = timeOf(outgoing);
    markDay(date);
    const delivery = sending.includes(clientId) ? 'sending' : 'failed';
    rows.push({ kind: 'message', key: `own:${clientId}`, text, time, delivery, outgoing });
  }
  return rows;
}
