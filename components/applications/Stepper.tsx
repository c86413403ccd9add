import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';
import type { Application } from '@/domain/api/applications';
import { type Status, STATUSES, hasFallenThrough, isFinal } from '@/domain/statuses';
import { useT } from '@/lib/i18n';

/** The steps taken, then those still possible. A skipped one is left out. */
function stepsOf({ history, status }: Application): Status[] {
  const taken = history.map((entry) => entry.status);
  if (isFinal(status)) return taken;
  return [
    ...taken,
    ...STATUSES.slice(STATUSES.indexOf(status) + 1).filter((next) => !hasFallenThrough(next)),
  ];
}

const WIDTH_FOR_FIVE_NAMES = 360;

/** A picture of the timeline, which says the same in words. It gives way on a narrow screen or to large text. */
export function Stepper({ application }: { application: Application }) {
  const t = useT();
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < WIDTH_FOR_FIVE_NAMES) return null;
  const steps = stepsOf(application);
  const reached = application.history.length;
  const hue = (index: number) => (index < reached ? colors.brand : colors.faint);
  return (
    <View aria-hidden style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.track}>
            <View style={[styles.link, index > 0 && { backgroundColor: hue(index) }]} />
            <View style={[styles.dot, { backgroundColor: hue(index) }]}>
              {index < reached && (
                <Icon name={hasFallenThrough(step) ? 'close' : 'checkmark'} size={13} color={colors.onDark} />
              )}
            </View>
            <View style={[styles.link, index < steps.length - 1 && { backgroundColor: hue(index + 1) }]} />
          </View>
          <Txt
            kind="tiny"
            center
            numberOfLines={1}
            color={index < reached ? colors.brand : colors.muted}
            style={styles.name}
          >
            {t(`common.status.${step}`)}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', marginHorizontal: -space.sm },
  step: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  track: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, height: 2 },
  dot: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  name: { letterSpacing: 0 },
});
