import type { Message, MessagePage } from '@/domain/api/chat';
import { limits } from '@/domain/limits';
import { completeUpTo, withMessages } from '@/domain/transcript';
import { queryClient } from '@/lib/queryCache';
import { listMessages } from '@/services/chat';

const PAGE = 50;

export const messagesKey = (threadId: string) => ['messages', threadId];

const heldOf = (threadId: string) => queryClient.getQueryData<MessagePage>(messagesKey(threadId));

/** Catches up by `seq`. After a long absence it starts again from the latest page. */
export async function catchUp(threadId: string): Promise<MessagePage> {
  const before = heldOf(threadId);
  const missed =
    before && (await listMessages(threadId, { after: completeUpTo(before), limit: limits.pageSize }));
  if (missed && !missed.hasMore) {
    const held = heldOf(threadId) ?? before;
    return { ...held, items: withMessages(held.items, missed.items) };
  }
  const latest = await listMessages(threadId, { limit: PAGE });
  const lastSeq = latest.items.at(-1)?.seq ?? 0;
  const meanwhile = heldOf(threadId)?.items.filter(({ seq }) => seq > lastSeq) ?? [];
  return { ...latest, items: withMessages(latest.items, meanwhile) };
}

export async function loadEarlier(threadId: string) {
  const before = heldOf(threadId)?.items[0]?.seq;
  const { items, hasMore } = await listMessages(threadId, { before, limit: PAGE });
  queryClient.setQueryData<MessagePage>(messagesKey(threadId), (held) =>
    held && held.items[0]?.seq === before ? { hasMore, items: withMessages(items, held.items) } : held,
  );
}

/** Plain invalidation would join a first fetch that began before the news, and so miss it. */
export async function fetchAfresh(queryKey: unknown[]) {
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}

export function acceptMessage(message: Message) {
  const queryKey = messagesKey(message.threadId);
  const held = queryClient.setQueryData<MessagePage>(
    queryKey,
    (page) => page && { ...page, items: withMessages(page.items, [message]) },
  );
  if (!held || completeUpTo(held) < message.seq) void fetchAfresh(queryKey);
}

/** A closed thread keeps one page, which is what shows offline. */
export function forgetHistory(threadId: string) {
  const held = heldOf(threadId);
  if (!held || held.items.length <= PAGE) return;
  queryClient.setQueryData<MessagePage>(messagesKey(threadId), {
    hasMore: true,
    items: held.items.slice(-PAGE),
  });
}
