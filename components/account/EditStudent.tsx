import { REVIEWED_STUDENT_FIELDS, studentDetailRules } from '@/domain/accountRules';
import type { StudentProfile } from '@/domain/api/accounts';
import { updateMe } from '@/hooks/updateMe';
import { useEdits } from '@/hooks/useEdits';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { amendStudent } from '@/services/account';

import { EditFrame } from './EditFrame';
import {
  fileKeys,
  StudentDetailFields,
  type StudentDetails,
  StudentFileFields,
  type StudentFiles,
} from './StudentFields';

export function EditStudent({ student }: { student: StudentProfile }) {
  const t = useT();
  const { name, university, course, neighbourhood, verification } = student;
  const { fields, state, touches, markSaved } = useEdits<StudentDetails & StudentFiles>({
    name,
    university,
    course,
    neighbourhood,
  });
  const write = useWrite(amendStudent, {
    form: fields.form,
    onDone: (amended) => {
      updateMe({ student: amended });
      markSaved();
    },
  });
  const onFile = student.documentsOnFile ? t('account.onFile') : undefined;

  function save() {
    const details = fields.form.check(studentDetailRules, fields.values);
    if (details) write.run({ ...details, ...fileKeys(fields.values) });
  }

  return (
    <EditFrame
      {...state}
      title={t('account.editProfile')}
      rejectReason={verification === 'rejected' ? student.rejectReason : null}
      recheckWarning={
        verification === 'verified' && touches(REVIEWED_STUDENT_FIELDS)
          ? t('account.studentRecheck')
          : undefined
      }
      write={write}
      onSave={save}
    >
      <StudentDetailFields {...fields} />
      <StudentFileFields {...fields} saved={{ cv: student.cvName, studyProof: onFile, idDoc: onFile }} />
    </EditFrame>
  );
}
