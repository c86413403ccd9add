import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, Pressable, StyleSheet, ScrollView, Modal, Platform } from 'react-native';

import { colors, corner, space } from '@/constants/theme';
import { useT } from '@/lib/i18n';

import { FormContent } from './FormContent';
import { Toasts } from './Toasts';
import { Txt } from './Txt';
import { IconButton } from './IconButton';

type Props = {
  open: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Fills the screen, for content that scrolls by itself. */
  tall?: boolean;
  children?: ReactNode;
};

/** A modal panel that scrolls and stays above the keyboard. Escape and Android's back button close it. */
export function Sheet({ open, title, onClose, footer, tall, children }: Props) {
  const t = useT();
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'slide'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: tall ? 0 : 1, minHeight: insets.top + space.xl }}
        />
        <View style={[styles.panel, tall && styles.grow, { paddingBottom: insets.bottom + space.gutter }]}>
          <View style={styles.heading}>
            <Txt
              kind="section"
              role="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={1.3}
              style={styles.grow}
            >
              {title}
            </Txt>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" tabIndex={0}>
              <FormContent scroller={scroller} followKeyboard style={styles.body}>
                {children}
              </FormContent>
            </ScrollView>
          )}
          {footer}
        </View>
      </KeyboardAvoidingView>
      <Toasts />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    gap: space.md,
    padding: space.gutter,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: colors.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1, minWidth: 0 },
  body: { gap: space.md },
});
