import type { ColumnType, Generated } from 'kysely';

import type { Application, Appointment } from '../../../../domain/api/applications';
import type { NotificationKind } from '../../../../domain/api/notifications';
import type { Status, Verification } from '../../../../domain/statuses';
import type { Json } from './accounts';

/** User ids of the student and the business's owner; null once that account is deleted. */
export type Parties = { student_id: string | null; owner_id: string | null };

export type HiringTables = {
  applications: Parties & {
    id: Generated<string>;
    position: Generated<number>;
    advert_id: string;
    business_id: string;
    status: Status;
    questions: Json<string[]>;
    answers: Json<string[]>;
    history: Json<Application['history']>;
    appointment: ColumnType<Appointment | null, string | null, string | null>;
    overlap_pct: number;
    /** The advert's `published_at` when this was rejected: she may apply again once it differs. */
    rejected_publication: Date | null;
    created_at: Generated<Date>;
  };
  blocks: {
    blocker_id: string;
    blocked_id: string;
    position: Generated<number>;
    created_at: Generated<Date>;
  };
  threads: Parties & {
    id: Generated<string>;
    application_id: string;
    /** Its application was rejected or withdrawn. */
    closed: Generated<boolean>;
    blocked: Generated<boolean>;
    /** The business is restricted, or the student suspended. */
    owner_frozen: Generated<boolean>;
    last_seq: Generated<number>;
    last_message_at: Generated<Date>;
    student_read_seq: Generated<number>;
    owner_read_seq: Generated<number>;
    student_unread: Generated<number>;
    owner_unread: Generated<number>;
  };
  messages: {
    id: Generated<string>;
    thread_id: string;
    seq: number;
    from_student: boolean;
    text: string;
    client_id: string | null;
    sent_at: Date;
  };
  notifications: {
    id: Generated<string>;
    user_id: string;
    kind: NotificationKind;
    application_id: string | null;
    thread_id: string | null;
    status: Status | null;
    verification: Verification | null;
    cancelled: boolean | null;
    created_at: Generated<Date>;
    read_at: Date | null;
  };
};
