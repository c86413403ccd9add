import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import type { Job } from '@/domain/api/adverts';
import { overlapPct } from '@/domain/fit';
import { weeklyPay } from '@/domain/pay';
import { totalMinutes, type WeekRange } from '@/domain/week';
import { useFormat } from '@/hooks/useFormat';
import { useWeekWords } from '@/hooks/useWeekWords';
import { useT } from '@/lib/i18n';

export function JobFacts({ job, availability }: { job: Job; availability: readonly WeekRange[] }) {
  const t = useT();
  const format = useFormat();
  const words = useWeekWords();
  const percent = overlapPct(job.shifts, availability);
  const fits = percent === 100;
  const facts: { icon: IconName; text: string; hue?: string }[] = [
    { icon: 'cash-outline', text: format.pay(job.payPerHour) },
    { icon: 'time-outline', text: t('jobs.hoursAWeek', { hours: words.hours(job.shifts) }) },
    {
      icon: fits ? 'checkmark-circle-outline' : 'alert-circle-outline',
      text: words.fit(percent),
      hue: fits ? colors.success : colors.amber,
    },
  ];
  return (
    <Card>
      <View style={styles.facts}>
        {facts.map(({ icon, text, hue }, index) => (
          <View key={icon} style={[styles.fact, index > 0 && styles.ruled]}>
            <Icon name={icon} size={18} color={hue ?? colors.brand} />
            <Txt kind="label" center color={hue ?? colors.secondary}>
              {text}
            </Txt>
          </View>
        ))}
      </View>
      <Txt kind="small" center color={colors.muted}>
        {t('jobs.detail.aWeek', { pay: format.euros(weeklyPay(job.payPerHour, totalMinutes(job.shifts))) })}
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row' },
  fact: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  ruled: { borderLeftWidth: 1, borderColor: colors.outline },
});
