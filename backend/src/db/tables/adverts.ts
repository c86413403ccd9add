import type { Generated } from 'kysely';

import type { JobType } from '../../../../domain/jobTypes';
import type { AdvertState } from '../../../../domain/statuses';
import type { WeekRange } from '../../../../domain/week';
import type { Json } from './accounts';

export type AdvertTables = {
  /** Only a draft has nulls. */
  adverts: {
    id: Generated<string>;
    business_id: string;
    /** Names the request that made it, so that a retry finds it. */
    client_id: string | null;
    title: string | null;
    type: JobType | null;
    description: string | null;
    pay_cents: number | null;
    neighbourhood: string | null;
    shifts: Json<WeekRange[]>;
    questions: Json<string[]>;
    state: Generated<AdvertState>;
    taken_down: Generated<boolean>;
    published_at: Date | null;
    created_at: Generated<Date>;
  };
  /** Written only by triggers. */
  advert_changes: { advert_id: string; revision: number };
};
