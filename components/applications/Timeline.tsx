import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { statusLooks } from '@/constants/statusLooks';
import { colors, corner, space } from '@/constants/theme';
import type { Application } from '@/domain/api/applications';
import { useFormat } from '@/hooks/useFormat';
import { useT } from '@/lib/i18n';

export function Timeline({ history }: Pick<Application, 'history'>) {
  const t = useT();
  const format = useFormat();
  return (
    <View style={styles.steps}>
      {history.map(({ status, at }) => (
        <View key={status} testID="timeline-step" style={styles.step}>
          <View style={[styles.dot, { backgroundColor: statusLooks[status].edge }]} />
          <Txt kind="label">{t(`common.status.${status}`)}</Txt>
          <Txt kind="caption" color={colors.secondary}>
            {format.dateTime(at)}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 6 },
  step: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  dot: { width: 8, height: 8, borderRadius: corner.round },
});
