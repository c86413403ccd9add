import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { completeUpTo, transcriptRows, withMessages } from './transcript';

const START = Date.parse('2027-03-27T21:30:00Z');
const settings = { seed: 4, numRuns: 300 };

const message = (seq: number, own: boolean, minutes = seq) => ({
  id: `m${seq}`,
  threadId: 't',
  seq,
  senderId: own ? 'me' : 'peer',
  text: `text ${seq}`,
  sentAt: new Date(START + minutes * 60_000).toISOString(),
  clientId: `c${seq}`,
});

const conversations = fc
  .array(fc.record({ own: fc.boolean(), wait: fc.nat(900) }), { maxLength: 25 })
  .map((turns) => {
    let minutes = 0;
    return turns.map(({ own, wait }, index) => message(index + 1, own, (minutes += wait)));
  });

const plain = { outbox: [], sending: [], userId: 'me', peerReadSeq: 0, unreadAfter: null };
const texts = (rows: ReturnType<typeof transcriptRows>) =>
  rows.flatMap((row) => (row.kind === 'message' ? [row.text] : []));

test('messages that arrive late, twice or shuffled never show doubled or past a gap', () => {
  fc.assert(
    fc.property(conversations, fc.array(fc.nat(24), { maxLength: 60 }), (all, arrivals) => {
      const arrived = arrivals.flatMap((index) => all[index] ?? []);
      let items = arrived.reduce((held, one) => withMessages(held, [one]), all.slice(0, 0));
      const firstMissing = all.find((one) => !arrived.includes(one))?.seq ?? Infinity;
      const outbox = all
        .filter((one) => one.senderId === 'me' && arrived.includes(one))
        .map(({ clientId, text, sentAt }) => ({ clientId, text, writtenAt: sentAt }));

      const rows = transcriptRows({ ...plain, outbox, held: { items, hasMore: false } });
      const visible = all.filter((m) => arrived.includes(m) && (m.senderId === 'me' || m.seq < firstMissing));
      assert.deepEqual(
        texts(rows),
        visible.map((m) => m.text),
      );
      assert.equal(new Set(rows.map((row) => row.key)).size, rows.length);

      items = withMessages(items, all.slice(completeUpTo({ items, hasMore: false })));
      assert.deepEqual(items, all);
    }),
    settings,
  );
});

test('each message sits under its Barcelona day, and one divider precedes the first unread', () => {
  const cityDate = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Madrid' });
  fc.assert(
    fc.property(conversations, fc.nat(25), fc.nat(25), (items, unreadAfter, peerReadSeq) => {
      const rows = transcriptRows({ ...plain, unreadAfter, peerReadSeq, held: { items, hasMore: false } });
      const firstUnread = items.find((m) => m.senderId === 'peer' && m.seq > unreadAfter);
      const dividers = rows.flatMap((row, index) => (row.kind === 'unread' ? [rows[index + 1]?.key] : []));
      assert.deepEqual(dividers, firstUnread ? [firstUnread.id] : []);

      let day = '';
      let next = 0;
      for (const row of rows) {
        if (row.kind === 'day') day = row.date;
        if (row.kind !== 'message') continue;
        const { sentAt, senderId, seq } = items[next++]!;
        assert.equal(day, cityDate.format(new Date(sentAt)));
        assert.equal(row.delivery, senderId === 'peer' ? null : seq > peerReadSeq ? 'sent' : 'read');
      }
    }),
    settings,
  );
});

test('a bubble keeps its key from sending or failed to sent', () => {
  const stored = message(1, true);
  const outbox = [{ clientId: 'c1', text: stored.text, writtenAt: stored.sentAt }];
  const last = (items: (typeof stored)[], sending: string[]) => {
    const row = transcriptRows({ ...plain, outbox, sending, held: { items, hasMore: false } }).at(-1);
    return row?.kind === 'message' && [row.key, row.delivery];
  };
  assert.deepEqual(last([], ['c1']), ['own:c1', 'sending']);
  assert.deepEqual(last([], []), ['own:c1', 'failed']);
  assert.deepEqual(last([stored], []), ['own:c1', 'sent']);
});

test('the latest page of a long thread counts as complete from its first message', () => {
  const items = [41, 42, 44].map((seq) => message(seq, false));
  assert.equal(completeUpTo({ items, hasMore: true }), 42);
});
