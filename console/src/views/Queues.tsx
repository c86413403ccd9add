import { useState } from 'react';

import type { BusinessCase, ReportCase, StudentCase } from '../../../domain/api/review';
import { REPORT_STATES, type ReportState } from '../../../domain/reviewRules';
import { BusinessSheet, StudentSheet } from '../cases/ProfileCases';
import { ReportSheet } from '../cases/ReportSheet';
import { inWords, moment, nameOrDeleted } from '../format';
import { Workbench } from '../ui/Workbench';

const reportsPath = (state: ReportState) => `/review/reports?state=${state}`;

export const QUEUE_PATHS = {
  students: '/review/students',
  businesses: '/review/businesses',
  reports: reportsPath('open'),
};

export function StudentQueue() {
  return (
    <Workbench<StudentCase>
      path={QUEUE_PATHS.students}
      label="Waiting students"
      empty="No student is waiting. Refresh to look for new ones."
      summarise={({ userId, name, submittedAt }) => ({ id: userId, title: name, meta: moment(submittedAt) })}
    >
      {(student, announce) => <StudentSheet student={student} announce={announce} />}
    </Workbench>
  );
}

export function BusinessQueue() {
  return (
    <Workbench<BusinessCase>
      path={QUEUE_PATHS.businesses}
      label="Waiting businesses"
      empty="No business is waiting. Refresh to look for new ones."
      summarise={({ id, name, submittedAt }) => ({ id, title: name, meta: moment(submittedAt) })}
    >
      {(business, announce) => <BusinessSheet business={business} announce={announce} />}
    </Workbench>
  );
}

export function ReportQueue() {
  const [state, setState] = useState<ReportState>('open');
  return (
    <>
      <div className="pills" role="group" aria-label="Report state">
        {REPORT_STATES.map((choice) => (
          <button key={choice} aria-pressed={choice === state} onClick={() => setState(choice)}>
            {inWords(choice)}
          </button>
        ))}
      </div>
      <Workbench<ReportCase>
        key={state}
        path={reportsPath(state)}
        label="Reports"
        empty={`There are no ${state} reports.`}
        summarise={({ id, targetName, reason, createdAt }) => ({
          id,
          title: nameOrDeleted(targetName),
          meta: `${inWords(reason)} · ${moment(createdAt)}`,
        })}
      >
        {(report, announce) => <ReportSheet report={report} announce={announce} />}
      </Workbench>
    </>
  );
}
