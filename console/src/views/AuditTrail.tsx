import type { AuditEntry } from '../../../domain/api/review';
import { inWords, moment } from '../format';
import { useList } from '../hooks';
import { Rows } from '../ui/Rows';

const DOCUMENTS: Record<string, string> = { idDoc: 'ID document', studyProof: 'Study proof' };

export function AuditTrail() {
  const entries = useList<AuditEntry>('/review/audit');
  return (
    <Rows list={entries} label="Audit log" empty="Decisions and document reads will be listed here.">
      {({ id, action, actorEmail, subjectEmail, details, createdAt }) => (
        <li key={id} className="card entry">
          <strong>
            {[inWords(action), DOCUMENTS[String(details.kind)], subjectEmail].filter(Boolean).join(' · ')}
          </strong>
          <small>
            {actorEmail ?? 'System'} · {moment(createdAt)}
          </small>
        </li>
      )}
    </Rows>
  );
}
