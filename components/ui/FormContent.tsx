import { createContext, type RefObject, useEffect, useRef, useState } from 'react';
import { type ScrollView, TextInput, View, type ViewProps } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { refusals } from '@/hooks/useForm';
import { useObservable } from '@/lib/observable';

export const ShownErrors = createContext<Set<View> | null>(null);

// Room for the field above an error, and for the label above a field.
const ABOVE_ERROR = 150;
const ABOVE_FIELD = 44;

type Scroller = RefObject<Pick<ScrollView, 'scrollTo'> | null>;

async function scrollToFirst(
  views: Pick<View, 'measureLayout'>[],
  content: View | null,
  scroller: Scroller,
  margin: number,
) {
  if (!content || views.length === 0) return;
  const tops = await Promise.all(
    views.map((view) => new Promise<number>((found) => view.measureLayout(content, (_, y) => found(y)))),
  );
  scroller.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - margin) });
}

type Props = ViewProps & {
  scroller: Scroller;
  /** For a scroll view that the keyboard shrinks, which iOS does not scroll by itself. */
  followKeyboard?: boolean;
};

/** A scroll view's content, which brings the first error into sight when a form is refused. */
export function FormContent({ scroller, followKeyboard, ...view }: Props) {
  const content = useRef<View>(null);
  const [errors] = useState(() => new Set<View>());
  const refusal = useObservable(refusals);
  useEffect(() => {
    void scrollToFirst([...errors], content.current, scroller, ABOVE_ERROR);
  }, [refusal, errors, scroller]);
  useEffect(() => {
    if (!followKeyboard) return;
    const listener = KeyboardEvents.addListener('keyboardDidShow', () => {
      const typing = TextInput.State.currentlyFocusedInput();
      if (typing) void scrollToFirst([typing], content.current, scroller, ABOVE_FIELD);
    });
    return () => listener.remove();
  }, [followKeyboard, scroller]);
  return (
    <ShownErrors value={errors}>
      <View {...view} ref={content} collapsable={false} />
    </ShownErrors>
  );
}
