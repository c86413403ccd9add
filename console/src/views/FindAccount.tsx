import { useState } from 'react';

import type { FoundAccount } from '../../../domain/api/review';
import { limits } from '../../../domain/limits';
import { call } from '../api';
import { BusinessSheet, StudentSheet } from '../cases/ProfileCases';
import { SUSPENSION_WARNING } from '../cases/ReportSheet';
import { useChange } from '../hooks';
import { Confirmed } from '../ui/Confirmed';
import { Failure } from '../ui/Failure';
import { type Announce, Workbench } from '../ui/Workbench';

function wordsForLifting({ business }: FoundAccount) {
  if (business?.verification === 'verified') {
    return {
      label: 'Lift suspension and approve',
      warning: 'This approves the business again: it can read applicants and CVs, write to them and publish.',
    };
  }
  const warning = business
    ? 'They can sign in again, but not see applicants until you approve the business.'
    : 'They can sign in again, and their applications and chats come back.';
  return { label: 'Lift suspension', warning };
}

function AccountSheet({ account, announce }: { account: FoundAccount; announce: Announce }) {
  // Looking someone up is no reason to read their passport.
  const [opened, setOpened] = useState(false);
  const suspension = useChange((suspended: boolean) =>
    call('POST', `/review/users/${account.id}`, { suspended }),
  );
  return (
    <>
      <div className="card stack">
        <h2>
          {account.email} {account.suspended && <span className="badge rejected">Suspended</span>}
        </h2>
        <Failure error={suspension.error} />
        <div className="actions compact">
          {account.student && !opened && (
            <button onClick={() => setOpened(true)}>Open details and documents</button>
          )}
          {account.suspended ? (
            <Confirmed {...wordsForLifting(account)} onConfirm={() => suspension.mutate(false)} />
          ) : (
            <Confirmed
              label="Suspend user"
              warning={SUSPENSION_WARNING}
              onConfirm={() => suspension.mutate(true)}
            />
          )}
        </div>
      </div>
      {account.student && opened && <StudentSheet student={account.student} announce={announce} />}
      {account.business && <BusinessSheet business={account.business} announce={announce} />}
    </>
  );
}

function summarise({ id, email, role, student, business, suspended }: FoundAccount) {
  const profile = student ?? business;
  const standing = suspended ? 'suspended' : (profile?.verification ?? 'no profile yet');
  return { id, title: profile?.name ?? email, meta: `${role ?? 'no role'} · ${standing}` };
}

export function FindAccount() {
  const [q, setQ] = useState('');
  return (
    <>
      <form
        className="search"
        role="search"
        onSubmit={(event) => {
          event.preventDefault();
          setQ(String(new FormData(event.currentTarget).get('q')).trim());
        }}
      >
        <label>
          Name, email or tax ID
          <input name="q" type="search" maxLength={limits.email} autoFocus />
        </label>
        <button className="primary">Search</button>
      </form>
      {q ? (
        <Workbench<FoundAccount>
          key={q}
          path={`/review/users?${new URLSearchParams({ q })}`}
          label="Accounts"
          empty="Nobody matches. Try fewer words, or only their first letters."
          summarise={summarise}
        >
          {(account, announce) => <AccountSheet account={account} announce={announce} />}
        </Workbench>
      ) : (
        <p className="quiet">Find a student or a business to change a decision or lift a suspension.</p>
      )}
    </>
  );
}
