import type { ColumnType, Generated } from 'kysely';

import type { FileKind, User } from '../../../../domain/api/accounts';
import type { JobType } from '../../../../domain/jobTypes';
import type { Verification } from '../../../../domain/statuses';
import type { WeekRange } from '../../../../domain/week';

/** Written as `JSON.stringify(value)`: node-postgres would send an array as a PostgreSQL array. */
export type Json<T> = ColumnType<T, string, string>;

type ReviewColumns = {
  verification: Generated<Verification>;
  reject_reason: string | null;
  /** Rises with each edit that a reviewer would see, and with each decision. */
  revision: Generated<number>;
  submitted_at: Generated<Date>;
  decided_at: Date | null;
};

export type AccountTables = {
  wrong_guesses: { key: string; hits: number; expires_at: Date };
  users: {
    /** Also the subject of the user's access tokens. */
    id: Generated<string>;
    /** Null once the account is deleted, as is the hash. */
    email: string | null;
    password_hash: string | null;
    role: User['role'];
    push_token: string | null;
    created_at: Generated<Date>;
    suspended_at: Date | null;
    deleted_at: Date | null;
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    refresh_hash: string;
    previous_hash: string | null;
    expires_at: Date;
  };
  one_time_codes: {
    hash: string;
    user_id: string;
    purpose: 'sign_in' | 'password_reset';
    challenge: string | null;
    expires_at: Date;
  };
  files: {
    key: string;
    owner_id: string;
    kind: FileKind;
    name: string;
    content_type: string;
    size: number;
    in_use: Generated<boolean>;
    created_at: Generated<Date>;
  };
  student_profiles: ReviewColumns & {
    user_id: string;
    name: string;
    university: string;
    course: string;
    neighbourhood: string;
    availability: Json<WeekRange[]>;
    cv_key: string;
    study_proof_key: string | null;
    id_doc_key: string | null;
  };
  businesses: ReviewColumns & {
    id: Generated<string>;
    owner_user_id: string;
    name: string;
    tax_id: string;
    type: JobType;
    neighbourhood: string;
    address: string;
    contact_role: string;
    lat: number | null;
    lon: number | null;
    photo_key: string | null;
    /** From a rejection or suspension until the next approval. Resubmitting does not lift it. */
    restricted: Generated<boolean>;
  };
  audit_log: {
    id: Generated<number>;
    actor_id: string | null;
    action: string;
    subject_user_id: string | null;
    details: Json<Record<string, string | number | null>>;
    created_at: Generated<Date>;
  };
};
