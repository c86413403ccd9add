import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import { ShownErrors } from './FormContent';
import { Txt } from './Txt';

export function FieldError({ message }: { message?: string }) {
  const shownErrors = useContext(ShownErrors);
  const place = useRef<View>(null);
  useEffect(() => {
    const view = place.current;
    if (!view) return;
    shownErrors?.add(view);
    return () => void shownErrors?.delete(view);
  }, [shownErrors, message]);
  if (!message) return null;
  return (
    <View ref={place} collapsable={false}>
      <Txt kind="caption" color={colors.error} role="alert">
        {message}
      </Txt>
    </View>
  );
}
