import { type ComponentRef, type ReactNode, useRef } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, StyleSheet } from 'react-native';

import { colors, space } from '@/constants/theme';
import { useTopInset } from '@/hooks/useTopInset';

import { FormContent } from './FormContent';

type Props = {
  /** A `TopBar`, `PageTitle` or other header, which handles the top inset itself. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Off for a screen that brings its own list. */
  scroll?: boolean;
  children: ReactNode;
};

export function Screen({ header, footer, scroll = true, children }: Props) {
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const top = useTopInset();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !header && { paddingTop: top }]}>
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scroller}
          keyboardDismissMode="interactive"
          bottomOffset={space.end}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          tabIndex={0}
          contentContainerStyle={styles.grow}
        >
          <FormContent scroller={scroller} style={[styles.content, { paddingBottom: space.end + bottom }]}>
            {children}
          </FormContent>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer ? <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.gutter },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
});
