import Toast from 'react-native-toast-message';

import { currentT } from './i18n';
import { asProblem, isWorthRetrying } from './transport';

export const showDone = (text: string) =>
  Toast.show({ type: 'success', text1: text, visibilityTime: 3000, props: {} });

/** Offers `retry` after a 5xx or a timeout. */
export function showProblem(error: unknown, retry?: () => void) {
  const props = { retry: isWorthRetrying(error) ? retry : undefined };
  Toast.show({
    type: 'error',
    text1: currentT().problem(asProblem(error)),
    visibilityTime: props.retry ? 12_000 : 6000,
    props,
  });
}
