import { useState } from 'react';

import type { Decision, ReviewCase } from '../../../domain/api/review';
import { rejectionReason } from '../../../domain/reviewRules';
import { useChange } from '../hooks';
import { Failure } from '../ui/Failure';
import { Form } from '../ui/Form';
import type { Announce } from '../ui/Workbench';
import { WriteButton } from '../ui/WriteButton';
import { submitDecision } from './submitDecision';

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
          keepsText
          save={async ({ rejectReason }) => {
            if (await decide({ verification: 'rejected', rejectReason })) setRejecting(false);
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
