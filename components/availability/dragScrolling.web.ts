import { type RefObject, useEffect, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';

export const dragScrolls = !matchMedia('(pointer: fine)').matches;

/** A browser lets a touch be kept from scrolling only by a listener that was there when it began. */
export function useScrollLock(surface: RefObject<View | null>, locked: boolean) {
  const isLocked = useRef(locked);
  useLayoutEffect(() => {
    isLocked.current = locked;
  }, [locked]);
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const holdPage = (event: TouchEvent) => {
      if (isLocked.current && event.cancelable) event.preventDefault();
    };
    element.addEventListener('touchmove', holdPage, { passive: false });
    return () => element.removeEventListener('touchmove', holdPage);
  }, [surface]);
}
