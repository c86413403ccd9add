import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { jobLooks } from '@/constants/jobLooks';
import { statusLooks } from '@/constants/statusLooks';
import { colors, space } from '@/constants/theme';
import type { Application } from '@/domain/api/applications';
import { areaName } from '@/domain/areas';
import { useFormat } from '@/hooks/useFormat';
import { useT } from '@/lib/i18n';

import { CvButton } from './CvButton';

type Props = { application: Application };

function Standing({ application: { status, overlapPct }, lead }: Props & { lead: string }) {
  const t = useT();
  return (
    <View testID="standing" style={styles.standing}>
      <Txt kind="strong" style={styles.lead}>
        {lead}
      </Txt>
      <View style={styles.badges}>
        {' '}
        <Badge label={t('desk.applicants.fit', { percent: overlapPct })} />
        <Badge label={t(`common.status.${status}`)} hue={statusLooks[status].text} />
      </View>
    </View>
  );
}

export function JobSummary({ application }: Props) {
  const t = useT();
  const format = useFormat();
  const { id, title, type, business, neighbourhood, payPerHour } = application.advert;
  return (
    <Card>
      <Txt kind="section">{`${jobLooks[type].emoji} ${title}`}</Txt>
      <Txt
        color={colors.secondary}
      >{`${business.name ?? t('common.deletedUser')} · ${areaName(neighbourhood)}`}</Txt>
      <Standing application={application} lead={format.pay(payPerHour)} />
      {business.ownerUserId && (
        <Button
          label={t('desk.detail.viewJob')}
          kind="outlined"
          size="small"
          onPress={() => router.navigate(`/job/${id}`)}
        />
      )}
    </Card>
  );
}

export function ApplicantSummary({ application }: Props) {
  const t = useT();
  const { student, advert } = application;
  const name = student?.name ?? t('common.deletedUser');
  const facts = [
    student?.university,
    student?.course,
    student?.neighbourhood && areaName(student.neighbourhood),
  ];
  return (
    <Card tinted>
      <View style={styles.person}>
        <View style={styles.centred}>
          <Avatar name={name} size={80} />
        </View>
        <Txt kind="hero" center>
          {name}
        </Txt>
        <Txt kind="small" color={colors.secondary} center>
          {facts.filter(Boolean).join(' · ')}
        </Txt>
      </View>
      <Standing application={application} lead={advert.title} />
      {student?.cvKey && <CvButton cvKey={student.cvKey} name={name} />}
      {student && !student.cvKey && <Notice text={t('desk.detail.restricted')} icon="lock-closed-outline" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { gap: space.sm },
  centred: { alignSelf: 'center' },
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: space.sm },
  lead: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
