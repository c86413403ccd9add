import { router } from 'expo-router';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { statusLooks } from '@/constants/statusLooks';
import { colors, space, TOUCH_TARGET } from '@/constants/theme';
import type { Thread } from '@/domain/api/chat';
import { useFormat } from '@/hooks/useFormat';
import { useT } from '@/lib/i18n';

export function ApplicationStrip({ thread: { applicationId, status, appointment } }: { thread: Thread }) {
  const t = useT();
  const format = useFormat();
  const [openedAt] = useState(Date.now);
  const look = statusLooks[status];
  const coming = appointment?.kind === status && Date.parse(appointment.at) > openedAt;
  return (
    <Pressable
      role="button"
      testID="application-strip"
      onPress={() => router.navigate(`/hiring/${applicationId}`)}
      style={({ pressed }) => [styles.strip, { backgroundColor: pressed ? look.tile : look.card }]}
    >
      <Icon name={look.icon} color={look.text} />
      <View style={styles.words}>
        <Txt kind="label" color={look.text} numberOfLines={1}>
          {t(`common.status.${status}`)} · {t('chat.openApplication')}
        </Txt>
        {coming && (
          <Txt kind="caption" color={colors.secondary} numberOfLines={2}>
            {format.dateTime(appointment.at)} · {appointment.place}
          </Txt>
        )}
      </View>
      <Icon name="chevron-forward" size={16} color={look.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: 2 },
});
