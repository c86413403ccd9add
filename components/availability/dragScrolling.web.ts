import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';

export const dragScrolls = !matchMedia('(pointer: fine)').matches;

/** A browser lets a touch be kept from scrolling only by a listener that was there when it began. */
export function useScrollLock(surface: RefObject<View | null>, locked: boolean) {
  const holdPage = useEffectEvent((event: TouchEvent) => {
    if (locked && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const listener = (event: TouchEvent) => holdPage(event);
    element.addEventListener('touchmove', listener, { passive: false });
    return () => element.removeEventListener('touchmove', listener);
  }, [surface]);
}
