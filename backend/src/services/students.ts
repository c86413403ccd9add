import { REVIEWED_STUDENT_FIELDS, type studentRules } from '../../../domain/accountRules';
import type { StudentProfile } from '../../../domain/api/accounts';
import { Problem } from '../../../domain/problem';
import type { Checked } from '../../../domain/rules';
import type { Context } from '../context';
import { inTransaction, type Tx } from '../db/transaction';
import { lockAccount } from './accounts';
import { claimFile, eraseFiles } from './files';
import { refreshOpenOverlaps } from './overlaps';
import { applyEdit, backToReview, nextRevision, noProfileYet } from './profileEdits';

type StudentForm = Checked<typeof studentRules>;

export async function findStudent({ db }: Context, userId: string): Promise<StudentProfile | null> {
  const student = await db
    .selectFrom('student_profiles as s')
    .innerJoin('files as cv', 'cv.key', 's.cv_key')
    .select(['user_id as userId', 's.name', 'university', 'course', 'neighbourhood', 'availability'])
    .select(['cv_key as cvKey', 'cv.name as cvName', 'verification', 'reject_reason as rejectReason'])
    .select((eb) =>
      eb('id_doc_key', 'is not', null)
        .and('study_proof_key', 'is not', null)
        .$castTo<boolean>()
        .as('documentsOnFile'),
    )
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return student ?? null;
}

const lockStudent = ({ db }: Tx, userId: string) =>
  db
    .selectFrom('student_profiles')
    .select(['name', 'university', 'course', 'neighbourhood', 'availability', 'verification'])
    .select(['cv_key as cvKey', 'study_proof_key as studyProofKey', 'id_doc_key as idDocKey'])
    .where('user_id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();

/** The grid has its own editor, and nothing in it answers a rejection. */
const isGridAlone = ({ availability, ...rest }: Partial<StudentForm>) =>
  availability !== undefined && Object.values<unknown>(rest).every((value) => value === undefined);

export const saveStudent = (context: Context, userId: string, edit: Partial<StudentForm>) =>
  inTransaction(context, async (tx) => {
    await lockAccount(tx, userId);
    const stored = await lockStudent(tx, userId);
    if (!stored && Object.values<unknown>(edit).includes(undefined)) throw noProfileYet();
    const { next, changed } = applyEdit(stored, edit);

    const replaced = [];
    for (const kind of ['cv', 'studyProof', 'idDoc'] as const) {
      const key = edit[`${kind}Key`];
      if (!key || !changed(`${kind}Key`)) continue;
      await claimFile(tx, userId, kind, key);
      replaced.push(stored?.[`${kind}Key`]);
    }

    const resubmits = stored?.verification === 'rejected' && !isGridAlone(edit);
    const needsCheck = resubmits || REVIEWED_STUDENT_FIELDS.some(changed);
    const missing = (['studyProofKey', 'idDocKey'] as const).find((field) => !next[field]);
    if (needsCheck && missing) throw new Problem('documents_needed', missing);

    const columns = {
      name: next.name,
      university: next.university,
      course: next.course,
      neighbourhood: next.neighbourhood,
      availability: JSON.stringify(next.availability),
      cv_key: next.cvKey,
      study_proof_key: next.studyProofKey,
      id_doc_key: next.idDocKey,
    };
    if (stored) {
      const seenByReviewer = changed('course') || changed('neighbourhood');
      await tx.db
        .updateTable('student_profiles')
        .set({ ...columns, ...(seenByReviewer && nextRevision), ...(needsCheck && backToReview) })
        .where('user_id', '=', userId)
        .execute();
      if (edit.availability) await refreshOpenOverlaps(tx, { studentId: userId });
    } else {
      await tx.db
        .insertInto('student_profiles')
        .values({ ...columns, user_id: userId })
        .execute();
    }
    await eraseFiles(tx, replaced);
    return findStudent(tx, userId);
  });
