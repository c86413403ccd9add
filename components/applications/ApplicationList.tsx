import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { GroupedList } from '@/components/ui/GroupedList';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { STATUS_GROUPS } from '@/domain/statuses';
import { useOwnApplications } from '@/hooks/useApplications';
import { useFormat } from '@/hooks/useFormat';
import { useT } from '@/lib/i18n';

import { StatusCard } from './StatusCard';
import { StatusCounts } from './StatusCounts';
import { Timeline } from './Timeline';

export function ApplicationList() {
  const t = useT();
  const format = useFormat();
  const applications = useOwnApplications();
  const counts = applications.firstPage?.counts;
  return (
    <Screen
      scroll={false}
      header={
        <PageTitle dark title={t('desk.applications.title')}>
          <StatusCounts stages={['open', 'meeting', 'won']} counts={counts} />
        </PageTitle>
      }
    >
      <GroupedList
        query={applications}
        groups={STATUS_GROUPS}
        groupOf={({ status }) => status}
        labelOf={(status) => `${t(`common.status.${status}`)} · ${counts?.[status] ?? 0}`}
        renderCard={(application) => (
          <StatusCard
            application={application}
            title={application.advert.title}
            subtitle={application.advert.business.name ?? t('common.deletedUser')}
            figure={format.pay(application.advert.payPerHour)}
          >
            <Timeline history={application.history} />
          </StatusCard>
        )}
        empty={
          <EmptyView
            emoji="🌱"
            title={t('desk.applications.emptyTitle')}
            text={t('desk.applications.emptyText')}
          >
            <Button label={t('desk.applications.browse')} onPress={() => router.navigate('/jobs')} />
          </EmptyView>
        }
      />
    </Screen>
  );
}
