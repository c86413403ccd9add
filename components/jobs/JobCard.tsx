import { router } from 'expo-router';
import { Pressable, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Txt } from '@/components/ui/Txt';
import { jobLooks } from '@/constants/jobLooks';
import { colors, corner, shadow, space } from '@/constants/theme';
import type { Job } from '@/domain/api/adverts';
import { areaName } from '@/domain/areas';
import { type CityTime, nextShifts } from '@/domain/cityTime';
import { fitByDay, overlapPct } from '@/domain/fit';
import type { WeekRange } from '@/domain/week';
import { useFormat } from '@/hooks/useFormat';
import { useWeekWords } from '@/hooks/useWeekWords';
import { useT } from '@/lib/i18n';

import { WeekStrip } from './WeekStrip';

type Props = { job: Job; availability: readonly WeekRange[]; now: CityTime };

const SHIFTS_SHOWN = 2;

export function JobCard({ job, availability, now }: Props) {
  const t = useT();
  const format = useFormat();
  const words = useWeekWords();
  const { emoji, hue } = jobLooks[job.type];
  const percent = overlapPct(job.shifts, availability);
  const days = fitByDay(job.shifts, availability);
  const hidden = job.shifts.length - SHIFTS_SHOWN;
  const shifts = [
    ...nextShifts(job.shifts, now).slice(0, SHIFTS_SHOWN).map(words.upcoming),
    ...(hidden > 0 ? [t('jobs.moreShifts', { count: hidden })] : []),
  ].join(' · ');
  const pay = format.pay(job.payPerHour);
  const kind = t(`common.jobType.${job.type}`);
  const hours = t('jobs.hoursAWeek', { hours: words.hours(job.shifts) });
  const spoken = [
    job.title,
    job.business.name,
    ...(job.applied ? [t('common.status.applied')] : []),
    pay,
    words.fit(percent),
    ...days.flatMap((fit, day) => (fit === 'none' ? [] : [t(`jobs.fit.${fit}`, { day: words.day(day) })])),
    areaName(job.neighbourhood),
    kind,
    hours,
    shifts,
  ];

  return (
    <Pressable
      role="button"
      aria-label={spoken.join(', ')}
      testID="job-card"
      onPress={() => router.push(`/job/${job.id}`)}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <View style={[styles.stripe, { backgroundColor: hue }]} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Avatar name={job.business.name} size={36} />
          <View style={styles.grow}>
            <Txt kind="strong" color={colors.secondary} numberOfLines={1}>
              {job.business.name}
            </Txt>
            <Txt kind="caption" color={colors.muted} numberOfLines={1}>
              {areaName(job.neighbourhood)}
            </Txt>
          </View>
          <Txt kind="strong" color={colors.brand} style={styles.pay}>
            {pay}
          </Txt>
        </View>
        <View style={styles.words}>
          <Txt kind="cardTitle" numberOfLines={2}>
            {emoji} {job.title}
          </Txt>
          <Txt kind="small" color={colors.secondary}>
            {shifts}
          </Txt>
        </View>
        <WeekStrip days={days} />
        <View style={[styles.line, styles.wrap]}>
          <Badge label={kind} hue={hue} />
          {job.applied && <Badge label={t('common.status.applied')} hue={colors.info} />}
          <Txt kind="caption" color={colors.muted}>
            {hours}
          </Txt>
          <Txt kind="label" color={percent === 100 ? colors.success : colors.amber} style={styles.fit}>
            {words.fit(percent)}
          </Txt>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    ...shadow.medium,
  },
  pressed: { opacity: 0.92, transform: [{ scale: 0.985 }] },
  stripe: { height: 4 },
  body: { gap: 10, paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  words: { gap: 2 },
  pay: {
    fontWeight: '800',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  fit: { marginLeft: 'auto', fontWeight: '800' },
});
