import type { ReactNode } from 'react';

import type { BusinessCase, ReviewCase, StudentCase } from '../../../domain/api/review';
import { areaName } from '../../../domain/areas';
import { common } from '../../../locales/en/common';
import { inWords, moment } from '../format';
import { Facts } from '../ui/Facts';
import type { Announce } from '../ui/Workbench';
import { DocumentViewer } from './DocumentViewer';
import { Verdict } from './Verdict';

type SheetProps = { subject: ReviewCase; facts: Record<string, string>; children: ReactNode };

function TypedDetails({ subject, facts, children }: SheetProps) {
  return (
    <div className="card details">
      <div className="stack">
        <h2>
          {subject.name}{' '}
          <span className={`badge ${subject.verification}`}>{inWords(subject.verification)}</span>
        </h2>
        <Facts
          facts={{
            ...facts,
            Neighbourhood: areaName(subject.neighbourhood),
            Email: subject.email,
            Submitted: moment(subject.submittedAt),
            'Reason for rejection': subject.rejectReason,
          }}
        />
      </div>
      {children}
    </div>
  );
}

export function StudentSheet({ student, announce }: { student: StudentCase; announce: Announce }) {
  return (
    <div className="sheet">
      <TypedDetails subject={student} facts={{ University: student.university, Course: student.course }}>
        <Verdict path={`/review/students/${student.userId}`} subject={student} announce={announce} />
      </TypedDetails>
      <DocumentViewer label="ID document" fileKey={student.idDocKey} />
      <DocumentViewer label="Study proof" fileKey={student.studyProofKey} />
    </div>
  );
}

export function BusinessSheet({ business, announce }: { business: BusinessCase; announce: Announce }) {
  const { taxId, type, address, contactRole } = business;
  return (
    <div className="sheet">
      <TypedDetails
        subject={business}
        facts={{
          'Tax ID': taxId,
          Type: common.jobType[type],
          Address: address,
          'Contact’s role': contactRole,
        }}
      >
        <Verdict
          path={`/review/businesses/${business.id}`}
          subject={business}
          consequence="Rejecting closes its adverts and cancels its coming appointments."
          announce={announce}
        />
      </TypedDetails>
      {business.photoKey && <DocumentViewer label="Picture" fileKey={business.photoKey} />}
    </div>
  );
}
