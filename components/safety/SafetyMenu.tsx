import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { colors } from '@/constants/theme';
import type { ReportTarget } from '@/domain/api/safety';
import { reportRules } from '@/domain/hiringRules';
import { useBlock } from '@/hooks/useBlocks';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { goBack } from '@/lib/goBack';
import { useT } from '@/lib/i18n';
import { showDone } from '@/lib/toast';
import { sendReport } from '@/services/safety';

import { EMPTY_REPORT, ReportFields } from './ReportFields';

type Props = { target: ReportTarget; name: string; onDark?: boolean };

/** One sheet changes its content, because iOS cannot present a modal while another is closing. */
export function SafetyMenu({ target, name, onDark }: Props) {
  const t = useT();
  const form = useForm();
  const [step, setStep] = useState<'menu' | 'report' | 'block'>();
  const [typed, setTyped] = useState(EMPTY_REPORT);
  const close = () => setStep(undefined);
  const report = useWrite(sendReport, {
    onDone: () => {
      close();
      setTyped(EMPTY_REPORT);
      showDone(t('desk.safety.sent'));
    },
  });
  const block = useBlock(() => {
    close();
    showDone(t('desk.safety.blocked'));
    // A chat stays, read-only; a job or an application is now hidden.
    if (!target.threadId) goBack();
  });
  const submitReport = () => {
    const checked = form.check(reportRules, typed);
    if (checked) report.run({ ...target, ...checked });
  };

  const steps = {
    menu: {
      title: name,
      children: (
        <>
          <Button
            label={t('desk.safety.report')}
            icon="flag-outline"
            kind="outlined"
            onPress={() => setStep('report')}
          />
          <Button
            label={t('desk.safety.block')}
            icon="ban-outline"
            kind="dangerOutlined"
            onPress={() => setStep('block')}
          />
        </>
      ),
    },
    report: {
      title: t('desk.safety.reportTitle', { name }),
      children: <ReportFields value={typed} onChange={setTyped} form={form} withChat={!!target.threadId} />,
      footer: (
        <Button
          label={t('desk.safety.send')}
          kind="danger"
          busy={report.busy}
          disabled={report.disabled}
          onPress={submitReport}
        />
      ),
    },
    block: {
      title: t('desk.safety.blockTitle', { name }),
      children: <Txt color={colors.secondary}>{t('desk.safety.blockText')}</Txt>,
      footer: (
        <Button
          label={t('desk.safety.block')}
          kind="danger"
          busy={block.busy}
          disabled={block.disabled}
          onPress={() => block.run(target.targetUserId)}
        />
      ),
    },
  };
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('desk.safety.menu')}
        onDark={onDark}
        onPress={() => setStep('menu')}
      />
      {step && (
        <Sheet open onClose={close} {...steps[step]}>
          {block.disabled && <Notice text={t('desk.offline')} />}
          {steps[step].children}
        </Sheet>
      )}
    </>
  );
}
