import { signInRules } from '../../../domain/accountRules';
import { signIn } from '../api';
import { session } from '../session';
import { Banner } from '../ui/Banner';
import { Form } from '../ui/Form';

export function SignIn() {
  return (
    <>
      <Banner subtitle="Student Part Time Job" />
      <main>
        <div className="card stack narrow">
          <h2>Sign in</h2>
          <p>
            For the review team. Students and businesses use <a href="/app/">the app</a>.
          </p>
          {session.wasEndedByServer() && (
            <p className="failure" role="alert">
              Your session has ended. Sign in again.
            </p>
          )}
          <Form
            rules={signInRules}
            fields={{
              email: { label: 'Email', type: 'email', autoComplete: 'username', autoFocus: true },
              password: { label: 'Password', type: 'password', autoComplete: 'current-password' },
            }}
            action="Sign in"
            save={signIn}
          />
        </div>
      </main>
    </>
  );
}
