import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import type { Cell } from '@/domain/slots';
import { SLOTS_PER_DAY, WEEK_DAYS } from '@/domain/week';

import { dragScrolls } from './dragScrolling';
import { SLOT_HEIGHT } from './SlotCell';
import type { GridScroll } from './useGridScroll';

type Position = { x: number; y: number };

const HOLD_MS = 180;
const SLOP = 8;
const FRAME_MS = 16;

const indexAt = (offset: number, size: number, count: number) =>
  Math.max(0, Math.min(count - 1, Math.floor(offset / size)));

/** A tap, a sideways drag, or a drag after a short hold paints. A plain swipe is left to scroll the page. */
export function usePainting(width: number, scroll: GridScroll, onStroke: (from: Cell, to: Cell) => void) {
  const [stroke, setStroke] = useState<{ from: Cell; to: Cell; nearTop: boolean } | null>(null);
  const touch = useRef<{ from: Cell; to?: Cell }>({ from: { day: 0, slot: 0 } });
  // Within the visible part of the grid, so it stays true while the grid scrolls under a still finger.
  const finger = useRef<Position>({ x: 0, y: 0 });

  const cellAt = ({ x, y }: Position): Cell => ({
    day: indexAt(x, width / WEEK_DAYS.length, WEEK_DAYS.length),
    slot: indexAt(y, SLOT_HEIGHT, SLOTS_PER_DAY),
  });

  const begin = (position: Position) => {
    touch.current = { from: cellAt(position) };
  };

  const reachFinger = () => {
    const { from, to: last } = touch.current;
    const { x, y } = finger.current;
    const to = cellAt({ x, y: y + scroll.top() });
    if (last?.day === to.day && last.slot === to.slot) return;
    touch.current = { from, to };
    setStroke({ from, to, nearTop: y < 4 * SLOT_HEIGHT });
    void selectionAsync();
  };

  const reach = ({ x, y }: Position) => {
    finger.current = { x, y: y - scroll.top() };
    reachFinger();
  };

  const finish = (_position: Position, completed: boolean) => {
    const { from, to = from } = touch.current;
    if (completed) onStroke(from, to);
    setStroke(null);
  };

  // A stroke that is still in its first row stays put, even at an edge.
  useEffect(() => {
    if (!stroke || stroke.from.slot === stroke.to.slot) return;
    const timer = setInterval(() => {
      scroll.follow(finger.current.y);
      reachFinger();
    }, FRAME_MS);
    return () => clearInterval(timer);
  });

  const painting = (pan: PanGesture) =>
    pan.runOnJS(true).maxPointers(1).onBegin(begin).onStart(reach).onUpdate(reach).onEnd(finish);

  const drags = dragScrolls
    ? [
        Gesture.Pan().withTestId('hold-and-drag').activateAfterLongPress(HOLD_MS),
        Gesture.Pan().activeOffsetX([-SLOP, SLOP]).failOffsetY([-SLOP, SLOP]),
      ]
    : [Gesture.Pan().minDistance(SLOP / 2)];
  const tap = Gesture.Tap()
    .withTestId('tap')
    .runOnJS(true)
    .maxDistance(SLOP)
    .onBegin(begin)
    .onStart(reach)
    .onEnd(finish);

  return { stroke, gesture: Gesture.Race(...drags.map(painting), tap) };
}
