import { Notice } from '@/components/ui/Notice';
import { REVIEWED_STUDENT_FIELDS, studentRules } from '@/domain/accountRules';
import type { StudentProfile } from '@/domain/api/accounts';
import { useT } from '@/lib/i18n';
import { amendStudent } from '@/services/account';

import { EditForm } from './EditForm';
import {
  StudentDetailFields,
  type StudentDetails,
  StudentFileFields,
  type StudentFiles,
  withFileKeys,
} from './StudentFields';

export function EditStudent({ student, fileOnly }: { student: StudentProfile; fileOnly: boolean }) {
  const t = useT();
  const { name, university, course, neighbourhood } = student;
  const onFile = student.documentsOnFile ? t('account.onFile') : undefined;
  return (
    <EditForm<StudentDetails & StudentFiles, typeof studentRules>
      title={t(fileOnly ? 'account.replaceCv' : 'account.editProfile')}
      profile={student}
      original={{ name, university, course, neighbourhood }}
      rules={studentRules}
      toInput={withFileKeys}
      recheck={{ fields: REVIEWED_STUDENT_FIELDS, warning: t('account.studentRecheck') }}
      send={async (changes) => ({ student: await amendStudent(changes) })}
    >
      {(fields) => (
        <>
          {!fileOnly && <StudentDetailFields {...fields} />}
          <StudentFileFields
            {...fields}
            kinds={fileOnly ? ['cv'] : undefined}
            saved={{ cv: student.cvName, studyProof: onFile, idDoc: onFile }}
          />
          {!fileOnly && !student.documentsOnFile && <Notice text={t('account.documentsErased')} />}
        </>
      )}
    </EditForm>
  );
}
