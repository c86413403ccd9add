import type { BusinessCase, Queue, StudentCase } from '../../../../domain/api/review';
import type { Verification } from '../../../../domain/statuses';
import type { Context } from '../../context';
import { type TimePage, toPage } from '../../db/paging';
import { oldestFirst, rowCount } from './oldestFirst';

type QueueQuery = TimePage & { verification?: Verification };

const caseColumns = [
  'name',
  'email',
  'neighbourhood',
  'verification',
  'reject_reason as rejectReason',
  'revision',
  'submitted_at as submittedAt',
] as const;

export const studentCases = ({ db }: Context) =>
  db
    .selectFrom('student_profiles')
    .innerJoin('users', 'users.id', 'user_id')
    .select(caseColumns)
    .select(['user_id as userId', 'university', 'course'])
    .select(['study_proof_key as studyProofKey', 'id_doc_key as idDocKey'])
    .$narrowType<{ email: string }>();

export const businessCases = ({ db }: Context) =>
  db
    .selectFrom('businesses')
    .innerJoin('users', 'users.id', 'owner_user_id')
    .select(caseColumns)
    .select(['businesses.id', 'owner_user_id as ownerUserId', 'tax_id as taxId', 'type', 'address'])
    .select(['contact_role as contactRole', 'photo_key as photoKey'])
    .where('users.deleted_at', 'is', null)
    .$narrowType<{ email: string }>();

export const toCase = <Row extends { submittedAt: Date }>(row: Row) => ({
  ...row,
  submittedAt: row.submittedAt.toISOString(),
});

export async function listStudentCases(
  context: Context,
  { verification = 'pending', ...page }: QueueQuery,
): Promise<Queue<StudentCase>> {
  const queue = studentCases(context).where('verification', '=', verification);
  const rows = await oldestFirst(queue, ['submitted_at', 'user_id'], page);
  const { total } = await context.db
    .selectFrom('student_profiles')
    .select(rowCount)
    .where('verification', '=', verification)
    .executeTakeFirstOrThrow();
  return { ...toPage(rows, page.limit, (row) => [row.submittedAt, row.userId], toCase), total };
}

export async function listBusinessCases(
  context: Context,
  { verification = 'pending', ...page }: QueueQuery,
): Promise<Queue<BusinessCase>> {
  const queue = businessCases(context).where('verification', '=', verification);
  const rows = await oldestFirst(queue, ['submitted_at', 'businesses.id'], page);
  const { total } = await queue.clearSelect().select(rowCount).executeTakeFirstOrThrow();
  return { ...toPage(rows, page.limit, (row) => [row.submittedAt, row.id], toCase), total };
}
