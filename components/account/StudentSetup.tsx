import { AvailabilityGrid } from '@/components/availability/AvailabilityGrid';
import { FieldError } from '@/components/ui/FieldError';
import { studentDetailRules, studentFileRules, studentRules } from '@/domain/accountRules';
import type { WeekRange } from '@/domain/week';
import { submitStudent } from '@/services/account';

import { bindFields, type FieldsProps } from './formParts';
import { SetupForm } from './SetupForm';
import {
  StudentDetailFields,
  type StudentDetails,
  StudentFileFields,
  type StudentFiles,
  withFileKeys,
} from './StudentFields';

type Values = StudentDetails & StudentFiles & { availability: WeekRange[] };

const blank: Values = { name: '', university: '', course: '', neighbourhood: null, availability: [] };

function WeekField(props: FieldsProps<Values>) {
  const { error, ...grid } = bindFields(props).choice('availability');
  return (
    <>
      <FieldError message={error} />
      <AvailabilityGrid {...grid} />
    </>
  );
}

export function StudentSetup() {
  return (
    <SetupForm<Values, typeof studentRules>
      blank={blank}
      rules={studentRules}
      steps={[
        { name: 'aboutYou', rules: studentDetailRules, Fields: StudentDetailFields },
        { name: 'yourWeek', rules: { availability: studentRules.availability }, Fields: WeekField },
        { name: 'documents', rules: studentFileRules, Fields: StudentFileFields },
      ]}
      toInput={withFileKeys}
      send={async (input) => ({ student: await submitStudent(input) })}
    />
  );
}
