import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import type { JobDetail } from '@/domain/api/adverts';
import { limits } from '@/domain/limits';
import { textLength } from '@/domain/rules';
import { matchAnswers, type TypedAnswer } from '@/domain/typedAnswers';
import type { Form } from '@/hooks/useForm';
import { useT } from '@/lib/i18n';

type Props = {
  job: JobDetail;
  typed: TypedAnswer[];
  form: Form;
  write: { busy: boolean; disabled: boolean };
  onType: (typed: TypedAnswer[]) => void;
  onSend: (answers: string[]) => void;
  onClose: () => void;
};

export function ApplySheet({ job, typed, form, write, onType, onSend, onClose }: Props) {
  const t = useT();
  const { answers, unasked, withAnswer } = matchAnswers(job.questions, typed);
  const changed = form.problems.find(({ code }) => code === 'advert_changed');
  return (
    <ConfirmSheet
      open
      title={t('desk.apply.title')}
      text={t('desk.apply.intro', { business: job.business.name })}
      confirmLabel={t('desk.apply.send')}
      busy={write.busy}
      disabled={write.disabled}
      onConfirm={() => onSend(answers)}
      onClose={onClose}
    >
      {changed && <Notice tone="waiting" text={t.problem(changed)} />}
      {write.disabled && <Notice text={t('desk.apply.offline')} />}
      {job.questions.map((question, index) => (
        <Input
          key={index}
          label={question}
          multiline
          value={answers[index]}
          hint={t('desk.apply.counter', { length: textLength(answers[index] ?? ''), max: limits.answer })}
          error={form.error(`answers[${index}]`)}
          onChangeText={(text) => {
            onType(withAnswer(index, text));
            form.clear(`answers[${index}]`);
          }}
        />
      ))}
      {unasked.map(({ question, position, text }) => (
        <Notice key={`${position} ${question}`} text={t('desk.apply.earlier', { question })}>
          <Txt selectable>{text}</Txt>
        </Notice>
      ))}
    </ConfirmSheet>
  );
}
