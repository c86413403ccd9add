import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { jobLooks } from '@/constants/jobLooks';
import { colors, space } from '@/constants/theme';
import type { OwnAdvert } from '@/domain/api/adverts';
import { toShiftRows } from '@/domain/shiftRows';
import { totalMinutes } from '@/domain/week';
import { useFormat } from '@/hooks/useFormat';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { changeAdvert } from '@/services/ownAdverts';

const hues = { draft: colors.amber, live: colors.success, closed: colors.grey };

type Props = { advert: OwnAdvert; verified: boolean; onEnd: () => void };

export function AdvertCard({ advert, verified, onEnd }: Props) {
  const t = useT();
  const format = useFormat();
  const { id, state, shifts, applicantCount, newApplicantCount } = advert;
  const reopen = useWrite((advertId: string) => changeAdvert(advertId, { state: 'live' }), {
    refresh: ['ownAdverts'],
  });
  const shiftLines = toShiftRows(shifts).map(
    ({ days, start, end }) => `${days.map(format.dayShort).join(', ')} ${start}–${end}`,
  );
  const applicants = t('desk.adverts.applicants', { count: applicantCount });
  return (
    <Card tinted testID="own-advert" style={styles.card}>
      <View style={styles.line}>
        <Txt kind="cardTitle" numberOfLines={2} style={styles.grow}>
          {advert.type && `${jobLooks[advert.type].emoji} `}
          {advert.title ?? t('desk.adverts.untitled')}
        </Txt>
        <Badge label={t(`desk.adverts.state.${state}`)} hue={hues[state]} />
      </View>
      <Txt kind="small" color={colors.secondary} numberOfLines={2}>
        {shiftLines.join(' · ') || t('desk.adverts.noShifts')}
      </Txt>
      <View style={styles.line}>
        <Txt kind="caption" color={colors.muted} style={styles.grow}>
          {shifts.length > 0 && t('desk.adverts.hoursAWeek', { hours: format.hours(totalMinutes(shifts)) })}
        </Txt>
        {advert.payPerHour !== null && (
          <Txt kind="label" color={colors.brand}>
            {format.pay(advert.payPerHour)}
          </Txt>
        )}
      </View>
      {advert.takenDown && <Notice tone="problem" text={t('desk.adverts.takenDown')} />}
      {state === 'live' && !verified && <Notice tone="waiting" text={t('desk.adverts.paused')} />}
      <View style={styles.actions}>
        {state !== 'draft' && (
          <Button
            label={
              newApplicantCount > 0
                ? `${applicants} · ${t('desk.adverts.newApplicants', { count: newApplicantCount })}`
                : applicants
            }
            icon="people-outline"
            size="small"
            kind={newApplicantCount > 0 ? 'filled' : 'outlined'}
            style={styles.wide}
            // Without the group, the web router takes the start of "/applicants" for its base path, "/app".
            onPress={() =>
              router.navigate({ pathname: '/(business)/applicants', params: { advertId: id, show: 'all' } })
            }
          />
        )}
        <Button
          label={t('desk.adverts.edit')}
          icon="create-outline"
          size="small"
          kind="outlined"
          style={styles.half}
          onPress={() => router.push(`/advert/${id}`)}
        />
        {state !== 'closed' && (
          <Button
            label={t(state === 'draft' ? 'desk.adverts.delete' : 'desk.adverts.close')}
            size="small"
            kind="outlined"
            style={styles.half}
            disabled={reopen.disabled}
            onPress={onEnd}
          />
        )}
        {state === 'closed' && !advert.takenDown && (
          <Button
            label={t('desk.adverts.reopen')}
            size="small"
            kind="outlined"
            style={styles.half}
            busy={reopen.busy}
            disabled={reopen.disabled || !verified}
            onPress={() => reopen.run(id)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  wide: { width: '100%' },
  half: { flexGrow: 1 },
});
