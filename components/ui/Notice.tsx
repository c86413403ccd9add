import type { ReactNode } from 'react';
import { View, StyleSheet } from 'react-native';

import { colors, corner, space, wash } from '@/constants/theme';

import { Txt } from './Txt';
import { Icon, type IconName } from './Icon';

const tones = {
  info: { hue: colors.secondary, icon: 'information-circle-outline' },
  waiting: { hue: colors.amber, icon: 'time-outline' },
  done: { hue: colors.success, icon: 'checkmark-circle-outline' },
  closed: { hue: colors.grey, icon: 'lock-closed-outline' },
  problem: { hue: colors.error, icon: 'warning-outline' },
} as const;

type Props = { text: string; tone?: keyof typeof tones; icon?: IconName; children?: ReactNode };

export function Notice({ text, tone = 'info', icon, children }: Props) {
  const { hue } = tones[tone];
  return (
    <View style={styles.backing}>
      <View style={[styles.notice, { borderColor: wash(hue, 0.4), backgroundColor: wash(hue, 0.05) }]}>
        <Icon name={icon ?? tones[tone].icon} color={hue} />
        <View style={styles.words}>
          <Txt kind="label" color={hue}>
            {text}
          </Txt>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The wash needs white under it to keep its contrast on a tinted card.
  backing: { borderRadius: corner.control, backgroundColor: colors.card },
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  words: { flex: 1, gap: space.sm, justifyContent: 'center' },
});
