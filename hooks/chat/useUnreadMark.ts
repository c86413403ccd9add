import { useEffect, useState } from 'react';

import type { MessagePage, Thread } from '@/domain/api/chat';
import { completeUpTo } from '@/domain/transcript';

import type { useEarlierMessages } from './useThreads';

/** With more unread than this, a thread opens at the oldest of them that it holds. */
const MOST_TO_LOAD = 500;

/**
 * The `seq` that the unread divider follows: null when nothing is unread, and undefined until that is known.
 * It is fixed on opening, so that the divider stays put as its messages become read.
 */
export function useUnreadMark(
  { readSeq, unread }: Thread,
  held: MessagePage,
  settled: boolean,
  { isPending, isError, mutate: loadEarlier }: ReturnType<typeof useEarlierMessages>,
) {
  const [mark, setMark] = useState<number | null>();
  const opening = settled && mark === undefined;
  const firstSeq = held.items[0]?.seq ?? 1;
  const furtherUp = unread > 0 && firstSeq > readSeq + 1 && held.items.length < MOST_TO_LOAD && !isError;
  // Never above what is held, or each earlier page would move the divider, and the list with it.
  const after = Math.max(readSeq, unread > 0 ? firstSeq - 1 : 0);
  if (opening && !furtherUp) setMark(completeUpTo(held) > readSeq ? after : null);
  useEffect(() => {
    if (opening && furtherUp && !isPending) loadEarlier();
  }, [opening, furtherUp, isPending, loadEarlier, firstSeq]);
  return mark;
}
