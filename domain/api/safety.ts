import type { ReportReason } from '../hiringRules';
import type { Instant } from './common';

export type Block = { blockedId: string; name: string | null; createdAt: Instant };

/** Whom a report is about, and the advert or chat that it keeps a copy of. */
export type ReportTarget = { targetUserId: string; advertId?: string; threadId?: string };

export type NewReport = ReportTarget & { reason: ReportReason; note?: string | null };
