import type { Generated } from 'kysely';

import type { Evidence } from '../../../../domain/api/review';
import type { ReportReason } from '../../../../domain/hiringRules';
import type { ReportAction, ReportState } from '../../../../domain/reviewRules';
import type { Json } from './accounts';

export type ReportTables = {
  reports: {
    id: Generated<string>;
    reporter_id: string;
    target_user_id: string;
    advert_id: string | null;
    reason: ReportReason;
    note: string | null;
    evidence: Json<Evidence>;
    state: Generated<ReportState>;
    action: ReportAction | null;
    created_at: Generated<Date>;
  };
  former_reviewers: { user_id: string; email: string };
};
