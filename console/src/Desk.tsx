import { useMutation } from '@tanstack/react-query';

import type { User } from '../../domain/api/accounts';
import { signOut } from './api';
import { useHash, useList, useReloadLists } from './hooks';
import { Banner } from './ui/Banner';
import { AuditTrail } from './views/AuditTrail';
import { FindAccount } from './views/FindAccount';
import { BusinessQueue, QUEUE_PATHS, ReportQueue, StudentQueue } from './views/Queues';
import { Team } from './views/Team';

const TABS = [
  { hash: 'students', label: 'Students', View: StudentQueue, queue: QUEUE_PATHS.students },
  { hash: 'businesses', label: 'Businesses', View: BusinessQueue, queue: QUEUE_PATHS.businesses },
  { hash: 'reports', label: 'Reports', View: ReportQueue, queue: QUEUE_PATHS.reports },
  { hash: 'find', label: 'Find', View: FindAccount, queue: null },
  { hash: 'team', label: 'Team', View: Team, queue: null },
  { hash: 'audit', label: 'Audit log', View: AuditTrail, queue: null },
] as const;

function Waiting({ path }: { path: string }) {
  const { total } = useList(path);
  return total === undefined ? null : <span className="count">{total}</span>;
}

export function Desk({ reviewer }: { reviewer: User }) {
  const hash = useHash();
  const reload = useReloadLists();
  const leave = useMutation({ mutationFn: signOut });
  const current = TABS.find((tab) => tab.hash === hash) ?? TABS[0];
  return (
    <>
      <Banner subtitle={reviewer.email}>
        <button onClick={reload}>Refresh</button>
        <button onClick={() => leave.mutate()}>Sign out</button>
      </Banner>
      <nav aria-label="Sections">
        {TABS.map((tab) => (
          <a key={tab.hash} href={`#${tab.hash}`} aria-current={tab === current ? 'page' : undefined}>
            {tab.label} {tab.queue && <Waiting path={tab.queue} />}
          </a>
        ))}
      </nav>
      <main>
        <current.View />
      </main>
    </>
  );
}
