import type { Context } from '../context';

type AuditEntry = {
  /** Null for the operator's commands and the server's own jobs. */
  actorId: string | null;
  action: string;
  subjectUserId?: string | null;
  details?: Record<string, string | number | null>;
};

export async function recordAudit({ db }: Context, { actorId, action, subjectUserId, details }: AuditEntry) {
  await db
    .insertInto('audit_log')
    .values({
      actor_id: actorId,
      action,
      subject_user_id: subjectUserId,
      details: JSON.stringify(details ?? {}),
    })
    .execute();
}
