import { AvailabilityGrid } from '@/components/availability/AvailabilityGrid';
import { FieldError } from '@/components/ui/FieldError';
import { studentDetailRules, studentFileRules, studentRules } from '@/domain/accountRules';
import type { WeekRange } from '@/domain/week';
import { updateMe } from '@/hooks/updateMe';
import { useSetupDraft } from '@/hooks/useSetupDraft';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { submitStudent } from '@/services/account';

import { bindFields } from './formParts';
import { SetupStep } from './SetupStep';
import {
  fileKeys,
  StudentDetailFields,
  type StudentDetails,
  StudentFileFields,
  type StudentFiles,
} from './StudentFields';

const blank: StudentDetails & StudentFiles & { availability: WeekRange[] } = {
  name: '',
  university: '',
  course: '',
  neighbourhood: null,
  availability: [],
};
const steps = [studentDetailRules, { availability: studentRules.availability }, studentFileRules];
const headings = ['aboutYou', 'yourWeek', 'documents'] as const;

export function StudentSetup() {
  const t = useT();
  const { fields, progress, advance, reveal, discard } = useSetupDraft(blank, steps);
  const submit = useWrite(submitStudent, {
    form: fields.form,
    onProblem: (problem) => {
      if (problem.field && problem.field in studentFileRules) fields.onChange({ [problem.field]: undefined });
      reveal(problem);
    },
    onDone: (student) => {
      updateMe({ student });
      discard();
    },
  });
  const heading = headings[progress.step] ?? 'aboutYou';
  const { error, ...grid } = bindFields(fields).choice('availability');

  function next() {
    const profile = advance(studentRules, { ...fields.values, ...fileKeys(fields.values) });
    if (profile) submit.run(profile);
  }

  return (
    <SetupStep
      {...progress}
      title={t(`account.${heading}`)}
      text={t(`account.${heading}Text`)}
      busy={submit.busy}
      onNext={next}
    >
      {heading === 'aboutYou' && <StudentDetailFields {...fields} />}
      {heading === 'yourWeek' && (
        <>
          <AvailabilityGrid {...grid} />
          <FieldError message={error} />
        </>
      )}
      {heading === 'documents' && <StudentFileFields {...fields} />}
    </SetupStep>
  );
}
