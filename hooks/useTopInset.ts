import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from './useOnline';

/** While offline, the banner has already cleared the status bar. */
export function useTopInset() {
  const { top } = useSafeAreaInsets();
  return useOnline() ? top : 0;
}
