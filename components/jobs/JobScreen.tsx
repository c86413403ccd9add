import { ApplyBar } from '@/components/applications/ApplyBar';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { jobLooks } from '@/constants/jobLooks';
import { useJob } from '@/hooks/useJobs';
import { useMe } from '@/hooks/useMe';
import { goBack } from '@/lib/goBack';
import { asProblem } from '@/lib/http';
import { useT } from '@/lib/i18n';

import { Freshness } from './Freshness';
import { JobFacts } from './JobFacts';
import { JobHero } from './JobHero';
import { JobStory } from './JobStory';
import { ShiftsCard } from './ShiftsCard';

export function JobScreen({ id }: { id: string }) {
  const t = useT();
  const availability = useMe()?.student?.availability ?? [];
  const { detail, card } = useJob(id);
  const job = detail.data ?? card;
  const story = <QueryView query={detail}>{(loaded) => <JobStory job={loaded} />}</QueryView>;

  if (detail.error && asProblem(detail.error).code === 'not_found') {
    return (
      <Screen header={<TopBar />}>
        <EmptyView emoji="🍂" title={t('jobs.detail.gone')}>
          <Button label={t('jobs.detail.toJobs')} onPress={goBack} />
        </EmptyView>
      </Screen>
    );
  }
  if (!job) return <Screen header={<TopBar />}>{story}</Screen>;

  const { name, ownerUserId } = job.business;
  // A deleted business has no name, and nobody left to report or block.
  const safety = name ? (
    <SafetyMenu onDark name={name} target={{ targetUserId: ownerUserId, advertId: job.id }} />
  ) : undefined;
  return (
    <Screen
      header={
        <TopBar fill={jobLooks[job.type].hue} title={t(`common.jobType.${job.type}`)} action={safety} />
      }
      footer={<ApplyBar job={job} />}
    >
      <JobHero job={job} />
      <Freshness query={detail} />
      <JobFacts job={job} availability={availability} />
      <ShiftsCard shifts={job.shifts} availability={availability} />
      {story}
    </Screen>
  );
}
