import { useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { space } from '@/constants/theme';
import { SLOTS_PER_DAY } from '@/domain/week';

import { SLOT_HEIGHT } from './SlotCell';

/** The room above the first cell and below the last. */
export const GRID_MARGIN = space.lg;

const STEP = 6;

export type GridScroll = {
  /** How far down the grid its visible part starts. */
  top: () => number;
  /** Scrolls a step when a finger, `y` down the visible part, is at one of its edges. */
  follow: (y: number) => void;
};

/** For a scroll view that holds an intro, a pinned bar and then the grid. */
export function useGridScroll() {
  const scroller = useRef<ScrollView>(null);
  const frame = useRef({ offset: 0, window: 0, intro: 0, pinned: 0 });

  const top = () => frame.current.offset - frame.current.intro - GRID_MARGIN;
  const follow = (y: number) => {
    const { offset, window, intro, pinned } = frame.current;
    const visible = window - pinned;
    const last = intro + SLOTS_PER_DAY * SLOT_HEIGHT + 2 * GRID_MARGIN - visible;
    if (y < SLOT_HEIGHT && offset > intro) frame.current.offset -= STEP;
    else if (y > visible - SLOT_HEIGHT && offset < last) frame.current.offset += STEP;
    else return;
    scroller.current?.scrollTo({ y: frame.current.offset, animated: false });
  };

  return {
    scroller,
    scroll: { top, follow } satisfies GridScroll,
    measure: (part: 'window' | 'intro' | 'pinned', { nativeEvent }: LayoutChangeEvent) => {
      frame.current[part] = nativeEvent.layout.height;
    },
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      frame.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
