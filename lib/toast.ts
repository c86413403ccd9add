import Toast from 'react-native-toast-message';

import { currentT } from './i18n';
import { asProblem, isWorthRetrying } from './transport';

type Note = { type: 'success' | 'error'; text: string; ms: number; retry?: () => void };

let onShow: Note | undefined;

function show(note: Note) {
  onShow = note;
  Toast.show({
    type: note.type,
    text1: note.text,
    visibilityTime: note.ms,
    props: { retry: note.retry },
    onHide: () => {
      if (onShow === note) onShow = undefined;
    },
  });
}

export const showDone = (text: string) => show({ type: 'success', text, ms: 3000 });

/** Offers `retry` after a 5xx or a timeout. */
export function showProblem(error: unknown, retry?: () => void) {
  const text = currentT().problem(asProblem(error));
  show(
    retry && isWorthRetrying(error)
      ? { type: 'error', text, ms: 12_000, retry }
      : { type: 'error', text, ms: 6000 },
  );
}

/** For when the write on offer is out of date, or no longer wanted. */
export function withdrawRetry() {
  if (!onShow?.retry) return;
  onShow = undefined;
  Toast.hide();
}

/** A sheet draws its own toasts, so the news that it closes with moves to the screen behind. */
export function passToastOn() {
  withdrawRetry();
  if (onShow) show(onShow);
}
