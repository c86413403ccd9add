import type { ReportReason } from '../hiringRules';
import type { JobType } from '../jobTypes';
import type { ReportAction, ReportState } from '../reviewRules';
import type { Verification } from '../statuses';
import type { WeekRange } from '../week';
import type { User } from './accounts';
import type { Instant, Page } from './common';

export type Queue<T> = Page<T> & { total: number };

export type ReviewCase = {
  name: string;
  email: string;
  neighbourhood: string;
  verification: Verification;
  rejectReason: string | null;
  /** A decision names the revision that the reviewer saw. */
  revision: number;
  submittedAt: Instant;
};

/** The keys are null once the documents are erased. */
export type StudentCase = ReviewCase & {
  userId: string;
  university: string;
  course: string;
  studyProofKey: string | null;
  idDocKey: string | null;
};

export type BusinessCase = ReviewCase & {
  id: string;
  ownerUserId: string;
  taxId: string;
  type: JobType;
  address: string;
  contactRole: string;
  photoKey: string | null;
};

export type Decision = {
  verification: 'verified' | 'rejected';
  rejectReason?: string | null;
  revision: number;
};

export type AdvertCopy = {
  title: string | null;
  description: string | null;
  payPerHour: number | null;
  neighbourhood: string | null;
  shifts: WeekRange[];
  questions: string[];
};

export type MessageCopy = { from: 'reporter' | 'target'; text: string; sentAt: Instant };

export type Evidence = { advert: AdvertCopy | null; messages: MessageCopy[] | null };

/** What `POST /reports` answers to the reporter. */
export type FiledReport = {
  id: string;
  reporterId: string | null;
  targetUserId: string | null;
  advertId: string | null;
  reason: ReportReason;
  note: string | null;
  state: ReportState;
  createdAt: Instant;
};

/** Never says who reported. The target's id and name are null once that account is deleted. */
export type ReportCase = Omit<FiledReport, 'reporterId'> & {
  targetName: string | null;
  evidence: Evidence;
  action: ReportAction | null;
};

export type Resolution = { state: 'actioned' | 'dismissed'; action?: ReportAction | null };

export type FoundAccount = User & {
  suspended: boolean;
  student: StudentCase | null;
  business: BusinessCase | null;
};

export type Reviewer = { id: string; email: string; createdAt: Instant };

export type AuditEntry = {
  id: string;
  action: string;
  actorEmail: string | null;
  subjectEmail: string | null;
  details: Record<string, string | number | null>;
  createdAt: Instant;
};
