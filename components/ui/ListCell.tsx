import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** A FlashList cell. On the web a layout event can come after its row has gone, and FlashList then throws. */
export function ListCell({ onLayout, ...cell }: ViewProps) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => {
      current.current = undefined;
    };
  }, [onLayout]);
  return <View {...cell} onLayout={(event) => current.current?.(event)} />;
}
