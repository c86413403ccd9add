import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View, Pressable, StyleSheet, ScrollView, Modal, Platform } from 'react-native';

import { colors, corner, space } from '@/constants/theme';
import { useT } from '@/lib/i18n';

import { Toasts } from './Toasts';
import { Txt } from './Txt';
import { IconButton } from './IconButton';

type Props = { open: boolean; title: string; onClose: () => void; footer?: ReactNode; children?: ReactNode };

/** A modal panel that scrolls and stays above the keyboard. Escape and Android's back button close it. */
export function Sheet({ open, title, onClose, footer, children }: Props) {
  const t = useT();
  const insets = useSafeAreaInsets();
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
          style={{ flex: 1, minHeight: insets.top + space.xl }}
        />
        <View style={[styles.panel, { paddingBottom: insets.bottom + space.gutter }]}>
          <View style={styles.heading}>
            <Txt kind="section" role="heading" style={styles.title}>
              {title}
            </Txt>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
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
  title: { flex: 1 },
  body: { gap: space.md },
});
