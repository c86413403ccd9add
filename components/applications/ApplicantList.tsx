import { router, useLocalSearchParams } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyView } from '@/components/ui/EmptyView';
import { PagedList } from '@/components/ui/PagedList';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import { useApplicants } from '@/hooks/useApplications';
import { useOwnAdverts } from '@/hooks/useOwnAdverts';
import { asProblem } from '@/lib/http';
import { useT } from '@/lib/i18n';

import { StatusCard } from './StatusCard';
import { StatusCounts } from './StatusCounts';

function AdvertChoice({ advertId }: { advertId?: string }) {
  const t = useT();
  const adverts = useOwnAdverts();
  const choices = adverts.items?.filter(
    ({ id, state, applicantCount }) => state === 'live' || applicantCount > 0 || id === advertId,
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.pills}
    >
      <Chip
        pill
        role="radio"
        label={t('desk.applicants.all')}
        chosen={!advertId}
        onPress={() => router.setParams({ advertId: undefined })}
      />
      {choices?.map(({ id, title, applicantCount }) => (
        <Chip
          key={id}
          pill
          role="radio"
          label={title ?? ''}
          count={applicantCount}
          chosen={id === advertId}
          onPress={() => router.setParams({ advertId: id })}
        />
      ))}
      {adverts.hasNextPage && (
        <Button
          label={t('desk.applicants.more')}
          kind="bare"
          size="small"
          busy={adverts.isFetchingNextPage}
          onPress={adverts.fetchNextPage}
        />
      )}
    </ScrollView>
  );
}

export function ApplicantList() {
  const t = useT();
  const { advertId } = useLocalSearchParams<{ advertId?: string }>();
  const applicants = useApplicants(advertId);
  const barred = !!applicants.error && asProblem(applicants.error).code === 'not_verified';
  return (
    <Screen
      scroll={false}
      header={
        <PageTitle dark title={t('desk.applicants.title')}>
          <StatusCounts counts={barred ? undefined : applicants.firstPage?.counts} />
        </PageTitle>
      }
    >
      <AdvertChoice advertId={advertId} />
      <PagedList
        query={applicants}
        rows={barred ? [] : applicants.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <StatusCard
            application={item}
            title={item.student?.name ?? t('common.deletedUser')}
            subtitle={item.student?.university}
            figure={t('desk.applicants.fit', { percent: item.overlapPct })}
          >
            <Txt kind="label" color={colors.secondary} numberOfLines={1}>
              {item.advert.title}
            </Txt>
          </StatusCard>
        )}
        empty={
          barred ? (
            <EmptyView emoji="🔒" title={t('desk.applicants.suspended')} />
          ) : (
            <EmptyView
              emoji="🌱"
              title={t('desk.applicants.emptyTitle')}
              text={t('desk.applicants.emptyText')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
});
