import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { jobLooks } from '@/constants/jobLooks';
import type { Job, JobDetail } from '@/domain/api/adverts';
import { answersTo } from '@/domain/hiringRules';
import type { TypedAnswer } from '@/domain/typedAnswers';
import { useApplicationChange } from '@/hooks/useApplications';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { useStored } from '@/hooks/useStored';
import { useT } from '@/lib/i18n';
import { showDone } from '@/lib/toast';
import { sendApplication } from '@/services/applications';

import { ApplySheet } from './ApplySheet';

const NOTHING_TYPED: TypedAnswer[] = [];

/** Takes a card's data at first, and waits for the detail to know whether there are questions. */
export function ApplyBar({ job }: { job: Job | JobDetail }) {
  const t = useT();
  const form = useForm();
  const verification = useMe()?.student?.verification ?? 'pending';
  const [typed, setTyped] = useStored(`answers:${job.id}`, NOTHING_TYPED);
  const [open, setOpen] = useState(false);
  // Only about this copy of the job: a newer one says for itself whether it is open or applied for.
  const [outcome, setOutcome] = useState<{ job: Job; reason: 'already' | 'closed' }>();
  const detail = 'questions' in job ? job : undefined;
  const questions = detail?.questions ?? [];

  const apply = useApplicationChange(sendApplication, {
    onDone: () => {
      setOpen(false);
      setOutcome({ job, reason: 'already' });
      setTyped(undefined);
      showDone(t('desk.apply.sent'));
    },
    onProblem: (problem) => {
      if (problem.code === 'advert_changed' || problem.field?.startsWith('answers')) {
        form.setProblems([problem]);
        setOpen(true);
        return true;
      }
      if (problem.code === 'advert_closed' || problem.code === 'already_applied') {
        setOpen(false);
        setOutcome({ job, reason: problem.code === 'advert_closed' ? 'closed' : 'already' });
      }
    },
  });

  function findReason() {
    if (job.applied) return 'already';
    if (outcome?.job === job) return outcome.reason;
    if (detail && detail.state !== 'live') return 'closed';
    if (verification !== 'verified') return verification;
    return apply.disabled ? 'offline' : undefined;
  }
  const reason = findReason();

  function send(answers: string[]) {
    const checked = form.check({ answers: answersTo(questions) }, { answers });
    if (checked) apply.run({ advertId: job.id, questions, ...checked });
  }

  const tones = {
    already: 'done',
    closed: 'closed',
    pending: 'waiting',
    rejected: 'problem',
    offline: 'info',
  } as const;
  return (
    <>
      {reason && <Notice tone={tones[reason]} text={t(`desk.apply.${reason}`)} />}
      {reason === 'already' && detail?.applicationId ? (
        <Button
          label={t('desk.apply.view')}
          kind="outlined"
          onPress={() => router.push(`/hiring/${detail.applicationId}`)}
        />
      ) : (
        <Button
          label={t('desk.apply.button')}
          icon="paper-plane-outline"
          size="large"
          hue={jobLooks[job.type].hue}
          disabled={!!reason || !detail}
          busy={apply.busy}
          onPress={() => (questions.length > 0 ? setOpen(true) : send([]))}
        />
      )}
      {open && detail ? (
        <ApplySheet
          job={detail}
          typed={typed}
          form={form}
          write={apply}
          onType={setTyped}
          onSend={send}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
}
