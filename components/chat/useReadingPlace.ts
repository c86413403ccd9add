import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { TranscriptRow } from '@/domain/transcript';

/** How far from the end the reader still counts as following the chat. */
const NEAR_END = 120;
/** After its rows change, FlashList corrects the offset for 100 ms, which can undo a scroll to the end. */
const LIST_SETTLES_MS = 150;

type List = FlashListRef<TranscriptRow>;

const scrollToEnd = (list: List | null) => list?.getNativeScrollRef()?.scrollToEnd({ animated: false });

function lastSeqInSight(list: List) {
  const upToFoot = list.props.data?.slice(0, list.computeVisibleIndices().endIndex + 1) ?? [];
  return upToFoot.reduce((last, row) => (row.kind === 'message' ? (row.seq ?? last) : last), 0);
}

const distanceFromEnd = (list: List) =>
  list.getChildContainerDimensions().height -
  list.getWindowSize().height -
  list.getAbsoluteLastScrollOffset();

type Options = {
  list: RefObject<List | null>;
  /** The last `seq` on the list. */
  latest: number;
  /** The `clientId` of the user's own newest unsent message. */
  justWritten: string | undefined;
  startsAtDivider: boolean;
};

/** Keeps the end of a chat in sight unless the reader is further up, and knows how far she has read. */
export function useReadingPlace({ list, latest, justWritten, startsAtDivider }: Options) {
  const following = useRef(!startsAtDivider);
  const lastOffset = useRef(0);
  const writtenBefore = useRef(justWritten);
  const [placed, setPlaced] = useState(false);
  /** The last `seq` that has been in sight; null while following. */
  const [readTo, setReadTo] = useState(startsAtDivider ? 0 : null);

  const keepAtEnd = () => following.current && scrollToEnd(list.current);

  function goToEnd() {
    following.current = true;
    setReadTo(null);
    keepAtEnd();
  }

  useEffect(() => {
    if (!justWritten || justWritten === writtenBefore.current) return;
    following.current = true;
    scrollToEnd(list.current);
  }, [list, justWritten]);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (!following.current) return;
      setReadTo(null);
      scrollToEnd(list.current);
    }, LIST_SETTLES_MS);
    return () => clearTimeout(timer);
  }, [list, latest, justWritten, placed]);

  // A list that opens at its top or fits on the screen sends no scroll event.
  const onLoad = () =>
    setTimeout(() => {
      if (!list.current) return;
      if (distanceFromEnd(list.current) < 1) following.current = true;
      setReadTo(following.current ? null : lastSeqInSight(list.current));
      setPlaced(true);
    }, LIST_SETTLES_MS);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const movedUp = contentOffset.y < lastOffset.current;
    lastOffset.current = contentOffset.y;
    if (!placed || !list.current) return;
    // A new message or the keyboard moves the end away too. Only scrolling up stops following it.
    if (contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END) following.current = true;
    else if (movedUp) following.current = false;
    setReadTo(following.current ? null : Math.max(readTo ?? latest, lastSeqInSight(list.current)));
  }

  return { placed, readTo, keepAtEnd, goToEnd, onLoad, onScroll };
}
