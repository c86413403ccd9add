import type { JobType } from '../jobTypes';
import type { AdvertState, AppointmentKind, Status } from '../statuses';
import type { WeekRange } from '../week';
import type { Instant, Page } from './common';

export type Appointment = { kind: AppointmentKind; at: Instant; place: string };

/** After a rejection or withdrawal only the name and university remain. */
export type Applicant = {
  name: string;
  university: string;
  course: string | null;
  neighbourhood: string | null;
  availability: WeekRange[] | null;
  cvKey: string | null;
};

export type Application = {
  id: string;
  advertId: string;
  /** The student's user id; null once she has deleted her account. */
  studentId: string | null;
  status: Status;
  questions: string[];
  answers: string[];
  history: { status: Status; at: Instant }[];
  appointment: Appointment | null;
  overlapPct: number;
  threadId: string | null;
  /** Under a block, or while the student is suspended: in no list, and it can only be withdrawn. */
  onHold: boolean;
  advert: {
    id: string;
    title: string;
    type: JobType;
    neighbourhood: string;
    payPerHour: number;
    shifts: WeekRange[];
    state: AdvertState;
    /** `ownerUserId` and `name` are null once the business has deleted its account. */
    business: { id: string; ownerUserId: string | null; name: string | null };
  };
  /** Only for the business; null once she has deleted her account. */
  student?: Applicant | null;
};

/** `GET /applications`, newest first or with `sort=status`. `counts` follows `advertId`, but not `status`. */
export type ApplicationPage = Page<Application> & { counts: Partial<Record<Status, number>> };
