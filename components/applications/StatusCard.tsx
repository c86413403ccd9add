import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { statusLooks } from '@/constants/statusLooks';
import { colors, corner, space } from '@/constants/theme';
import type { Application } from '@/domain/api/applications';

import { AppointmentNotice } from './AppointmentNotice';

type Props = {
  application: Application;
  title: string;
  subtitle?: string;
  figure: string;
  children: ReactNode;
};

export function StatusCard({ application, title, subtitle, figure, children }: Props) {
  const look = statusLooks[application.status];
  return (
    <Pressable
      role="button"
      testID="application-card"
      onPress={() => router.push(`/hiring/${application.id}`)}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: look.card, borderLeftColor: look.edge },
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.line}>
        <View style={[styles.tile, { backgroundColor: look.tile }]}>
          <Icon name={look.icon} color={look.text} />
        </View>
        <View style={styles.words}>
          <Txt kind="heading" numberOfLines={2}>
            {title}
          </Txt>
          <View style={[styles.line, styles.wrapping]}>
            <Txt kind="caption" color={colors.secondary} numberOfLines={2} style={styles.subtitle}>
              {subtitle}
            </Txt>
            <View style={styles.figure}>
              <Txt kind="label" color={colors.onDark}>
                {figure}
              </Txt>
            </View>
          </View>
        </View>
      </View>
      {children}
      <AppointmentNotice application={application} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.outline,
  },
  pressed: { opacity: 0.92, transform: [{ scale: 0.985 }] },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tile: { alignSelf: 'flex-start', padding: 9, borderRadius: 10 },
  words: { flex: 1, gap: 2 },
  wrapping: { flexWrap: 'wrap', rowGap: space.xs },
  subtitle: { flex: 1, minWidth: '50%' },
  figure: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.round,
    backgroundColor: colors.forest,
  },
});
