import { passwordChangeRules, signUpRules } from '../../../domain/accountRules';
import type { SignedIn } from '../../../domain/api/accounts';
import type { Reviewer } from '../../../domain/api/review';
import { call, send } from '../api';
import { moment } from '../format';
import { useChange, useList } from '../hooks';
import { session } from '../session';
import { Confirmed } from '../ui/Confirmed';
import { Failure } from '../ui/Failure';
import { Form } from '../ui/Form';
import { Rows } from '../ui/Rows';

export function Team() {
  const reviewers = useList<Reviewer>('/review/reviewers');
  const ownId = session.read()?.user.id;
  const removal = useChange((id: string) => send('DELETE', `/review/reviewers/${id}`));
  return (
    <div className="sheet">
      <div className="stack">
        <h2>Reviewers</h2>
        <Failure error={removal.error} />
        <Rows list={reviewers} label="Reviewers" empty="There are no reviewers.">
          {({ id, email, createdAt }) => (
            <li key={id} className="card stack">
              <strong>
                {email}
                {id === ownId && ' (you)'}
              </strong>
              <small>Since {moment(createdAt)}</small>
              <Confirmed
                label="Remove"
                warning={`${id === ownId ? 'Your own' : 'Their'} access ends at once.`}
                onConfirm={() => removal.mutate(id)}
              />
            </li>
          )}
        </Rows>
      </div>
      <div className="card stack">
        <h2>Add a reviewer</h2>
        <Form
          rules={signUpRules}
          fields={{
            email: { label: 'Their email', type: 'email', autoComplete: 'off' },
            password: { label: 'Their first password', type: 'password', autoComplete: 'new-password' },
          }}
          action="Add reviewer"
          done="Added. Ask them to change this password when they sign in."
          save={(values) => call('POST', '/review/reviewers', values)}
        />
      </div>
      <div className="card stack">
        <h2>Your password</h2>
        <Form
          rules={passwordChangeRules}
          fields={{
            password: { label: 'Current password', type: 'password', autoComplete: 'current-password' },
            newPassword: { label: 'New password', type: 'password', autoComplete: 'new-password' },
          }}
          action="Change password"
          done="Your password is changed."
          save={async (values) => session.write(await call<SignedIn>('PUT', '/me/password', values))}
        />
      </div>
    </div>
  );
}
