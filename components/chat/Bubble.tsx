import { setStringAsync } from 'expo-clipboard';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';
import type { MessageRow, Outgoing } from '@/domain/transcript';
import { useT } from '@/lib/i18n';
import { showDone } from '@/lib/toast';

import { LinkedText } from './LinkedText';

const ticks = {
  sending: { name: 'time-outline', color: colors.chat.tick },
  failed: { name: 'alert-circle', color: colors.error },
  sent: { name: 'checkmark', color: colors.chat.tick },
  read: { name: 'checkmark-done', color: colors.chat.tickRead },
} as const;

type Props = {
  row: MessageRow;
  online: boolean;
  onRetry: (outgoing: Outgoing) => void;
  onDiscard: (outgoing: Outgoing) => void;
};

export function Bubble({ row: { text, time, delivery, outgoing }, online, onRetry, onDiscard }: Props) {
  const t = useT();
  const own = delivery !== null;

  async function copy() {
    if (await setStringAsync(text)) showDone(t('chat.copied'));
  }

  return (
    <View testID="bubble" style={[styles.line, own && styles.ownLine]}>
      <Pressable
        onLongPress={copy}
        accessibilityActions={[{ name: 'longpress', label: t('chat.copy') }]}
        onAccessibilityAction={copy}
        style={[styles.bubble, own ? styles.own : styles.theirs]}
      >
        <LinkedText text={text} />
        <View style={styles.foot}>
          <Txt kind="caption" color={own ? colors.chat.ownTime : colors.chat.time} style={styles.time}>
            {time}
          </Txt>
          {own && (
            <View role="img" aria-label={t(`chat.${delivery}`)}>
              <Icon size={15} {...ticks[delivery]} />
            </View>
          )}
        </View>
      </Pressable>
      {delivery === 'failed' && outgoing && (
        <View style={styles.failure}>
          <Txt kind="label" color={colors.error} style={styles.unsent}>
            {t('chat.failed')}
          </Txt>
          <View style={styles.choices}>
            <Button label={t('chat.discard')} kind="bare" size="small" onPress={() => onDiscard(outgoing)} />
            <Button
              label={t('chat.sendAgain')}
              kind="bare"
              size="small"
              disabled={!online}
              onPress={() => onRetry(outgoing)}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', paddingHorizontal: space.sm, paddingVertical: 2 },
  ownLine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    borderRadius: corner.control,
    paddingHorizontal: 11,
    paddingTop: 7,
    paddingBottom: 5,
  },
  own: { backgroundColor: colors.chat.own, borderBottomRightRadius: 3 },
  theirs: { backgroundColor: colors.chat.theirs, borderBottomLeftRadius: 3 },
  foot: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: space.xs },
  time: { fontSize: 11 },
  unsent: { paddingHorizontal: space.md, paddingVertical: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', flexShrink: 1 },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    alignItems: 'center',
    marginTop: 2,
    borderRadius: corner.control,
    backgroundColor: colors.card,
  },
});
