import { AvailabilityGrid } from '@/components/availability/AvailabilityGrid';
import { studentDetailRules, studentFileRules, studentRules } from '@/domain/accountRules';
import type { WeekRange } from '@/domain/week';
import { submitStudent } from '@/services/account';

import { bindFields } from './formParts';
import { type PageProps, SetupForm } from './SetupForm';
import {
  StudentDetailFields,
  type StudentDetails,
  StudentFileFields,
  type StudentFiles,
  withFileKeys,
} from './StudentFields';

type Values = StudentDetails & StudentFiles & { availability: WeekRange[] };

const blank: Values = { name: '', university: '', course: '', neighbourhood: null, availability: [] };

const WeekPage = ({ heading, ...fields }: PageProps<Values>) => (
  <AvailabilityGrid {...bindFields(fields).choice('availability')} heading={heading} />
);

export function StudentSetup() {
  return (
    <SetupForm<Values, typeof studentRules>
      blank={blank}
      rules={studentRules}
      steps={[
        { name: 'aboutYou', rules: studentDetailRules, Fields: StudentDetailFields },
        { name: 'yourWeek', rules: { availability: studentRules.availability }, Page: WeekPage },
        { name: 'documents', rules: studentFileRules, Fields: StudentFileFields },
      ]}
      toInput={withFileKeys}
      send={async (input) => ({ student: await submitStudent(input) })}
    />
  );
}
