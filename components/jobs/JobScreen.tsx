import { ApplyBar } from '@/components/applications/ApplyBar';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { jobLooks } from '@/constants/jobLooks';
import { colors } from '@/constants/theme';
import { useJob } from '@/hooks/useJobs';
import { useMe } from '@/hooks/useMe';
import { goBack } from '@/lib/goBack';
import { asProblem } from '@/lib/http';
import { useT } from '@/lib/i18n';

import { Freshness } from './Freshness';
import { JobFacts } from './JobFacts';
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

  const { emoji, hue } = jobLooks[job.type];
  return (
    <Screen
      header={
        <TopBar
          fill={hue}
          title={t(`common.jobType.${job.type}`)}
          action={
            <SafetyMenu
              onDark
              name={job.business.name}
              target={{ targetUserId: job.business.ownerUserId, advertId: job.id }}
            />
          }
        >
          <Txt kind="hero" role="heading" color={colors.onDark} maxFontSizeMultiplier={1.3}>
            {emoji} {job.title}
          </Txt>
          <Txt kind="strong" color={colors.onDark} numberOfLines={1}>
            {job.business.name}
          </Txt>
        </TopBar>
      }
      footer={<ApplyBar job={job} />}
    >
      <Freshness query={detail} />
      <JobFacts job={job} availability={availability} />
      <ShiftsCard shifts={job.shifts} availability={availability} />
      {story}
    </Screen>
  );
}
