import { useState } from 'react';

import type { Decision, ReviewCase } from '../../../domain/api/review';
import { rejectionReason } from '../../../domain/reviewRules';
import { call, refusedAs } from '../api';
import { useChange } from '../hooks';
import { Failure } from '../ui/Failure';
import { Form } from '../ui/Form';
import type { Announce } from '../ui/Workbench';
import { WriteButton } from '../ui/WriteButton';

/** Posts a decision. One that came too late is news and not an error: the lists reload either way. */
export async function submitDecision(path: string, body: object, done: string, announce: Announce) {
  try {
    await call('POST', path, body);
    announce({ text: done, saved: true });
  } catch (error) {
    if (!refusedAs(error, 'stale_review') && !refusedAs(error, 'not_found')) throw error;
    announce({
      text: 'Not saved: that case changed or was decided since you opened it. If a colleague is in this list, pick a case further down.',
      saved: false,
    });
  }
}

type Props = { path: string; subject: ReviewCase; consequence?: string; announce: Announce };

export function Verdict({ path, subject, consequence, announce }: Props) {
  const [rejecting, setRejecting] = useState(false);
  const decide = (decision: Omit<Decision, 'revision'>) =>
    submitDecision(
      path,
      { ...decision, revision: subject.revision },
      `${decision.verification === 'verified' ? 'Approved' : 'Rejected'} ${subject.name}.`,
      announce,
    );
  const approval = useChange<void>(() => decide({ verification: 'verified' }));

  if (rejecting) {
    return (
      <div className="stack">
        {consequence && <p>{consequence}</p>}
        <Form
          rules={{ rejectReason: rejectionReason }}
          fields={{
            rejectReason: { label: 'Reason, which they will read', autoFocus: true, multiline: true },
          }}
          action="Reject with this reason"
          danger
          save={async ({ rejectReason }) => {
            await decide({ verification: 'rejected', rejectReason });
            setRejecting(false);
          }}
        />
        <button onClick={() => setRejecting(false)}>Cancel</button>
      </div>
    );
  }
  return (
    <div className="stack">
      <Failure error={approval.error} retry={approval.mutate} />
      <div className="actions">
        {subject.verification !== 'verified' && (
          <WriteButton className="approve" onClick={() => approval.mutate()}>
            Approve
          </WriteButton>
        )}
        {subject.verification !== 'rejected' && (
          <WriteButton className="danger" onClick={() => setRejecting(true)}>
            Reject
          </WriteButton>
        )}
      </div>
    </div>
  );
}
