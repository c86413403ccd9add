import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { VerificationNotice } from '@/components/account/VerificationNotice';
import { Badge } from '@/components/ui/Badge';
import { EmptyView } from '@/components/ui/EmptyView';
import { PagedList } from '@/components/ui/PagedList';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { statusLooks } from '@/constants/statusLooks';
import { colors, space } from '@/constants/theme';
import type { Application } from '@/domain/api/applications';
import { useApplicants } from '@/hooks/useApplications';
import { asProblem } from '@/lib/http';
import { useT } from '@/lib/i18n';

import { AdvertChoice } from './AdvertChoice';
import { StatusCard } from './StatusCard';
import { type Stage, STAGES, StatusCounts } from './StatusCounts';

const CHOICES: Stage[] = ['all', 'fresh', 'talking', 'hired'];

function ApplicantCard({ application }: { application: Application }) {
  const t = useT();
  const { student, advert, status, overlapPct } = application;
  return (
    <StatusCard
      application={application}
      title={student?.name ?? t('common.deletedUser')}
      subtitle={student?.university}
      figure={t('desk.applicants.fit', { percent: overlapPct })}
    >
      <View style={styles.line}>
        <Txt kind="label" color={colors.secondary} numberOfLines={1} style={styles.advert}>
          {advert.title}
        </Txt>
        <Badge label={t(`common.status.${status}`)} hue={statusLooks[status].text} />
      </View>
    </StatusCard>
  );
}

export function ApplicantList() {
  const t = useT();
  const { advertId, show } = useLocalSearchParams<{ advertId?: string; show?: string }>();
  const stage = CHOICES.find((choice) => choice === show) ?? 'all';
  const applicants = useApplicants(advertId, stage === 'all' ? undefined : STAGES[stage]);
  const title = t('desk.applicants.title');
  if (applicants.error && asProblem(applicants.error).code === 'not_verified') {
    return (
      <Screen header={<PageTitle dark title={title} />}>
        <EmptyView emoji="🔒" title={t('desk.applicants.suspended')} />
        <VerificationNotice />
      </Screen>
    );
  }
  const counts = (
    <StatusCounts
      stages={CHOICES}
      counts={applicants.firstPage?.counts}
      choice={{ stage, onChoose: (chosen) => router.setParams({ show: chosen }) }}
    />
  );
  return (
    <Screen
      scroll={false}
      header={
        <PageTitle dark title={title}>
          {counts}
        </PageTitle>
      }
    >
      <PagedList
        // Another choice starts at the top.
        key={`${advertId} ${stage}`}
        query={applicants}
        rows={applicants.isPlaceholderData ? undefined : applicants.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ApplicantCard application={item} />}
        ListHeaderComponent={
          <AdvertChoice advertId={advertId} onChoose={(id) => router.setParams({ advertId: id })} />
        }
        empty={
          stage === 'all' ? (
            <EmptyView
              emoji="🌱"
              title={t('desk.applicants.emptyTitle')}
              text={t('desk.applicants.emptyText')}
            />
          ) : (
            <EmptyView emoji="🌱" title={t('desk.applicants.emptyStage')} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  advert: { flex: 1 },
});
