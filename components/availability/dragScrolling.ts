import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Whether an up-or-down drag is how the page scrolls. */
export const dragScrolls = true;

/** On a phone, an active gesture already takes the touch from the scroll view. */
export function useScrollLock(_surface: RefObject<View | null>, _locked: boolean) {}
