import type { Point } from '../barcelona';
import type { JobType } from '../jobTypes';
import type { AdvertState } from '../statuses';
import type { WeekRange } from '../week';
import type { Instant, Page } from './common';

export const JOB_SORTS = ['fit', 'pay', 'newest'] as const;
export type JobSort = (typeof JOB_SORTS)[number];

export type JobFilters = {
  day?: number[];
  neighbourhood?: string[];
  type?: JobType[];
  startFrom?: string;
  startTo?: string;
  fitsMe?: boolean;
  sort?: JobSort;
};

export type Job = {
  id: string;
  title: string;
  type: JobType;
  neighbourhood: string;
  payPerHour: number;
  shifts: WeekRange[];
  publishedAt: Instant;
  overlapPct: number | null;
  applied: boolean;
  business: { id: string; ownerUserId: string; name: string };
};

export type JobDetail = Job & {
  description: string;
  questions: string[];
  state: AdvertState;
  /** The caller's latest application to this advert. */
  applicationId: string | null;
  business: { address: string; neighbourhood: string; location: Point | null; photoKey: string | null };
};

/** Morning, afternoon and evening, as inclusive bounds on a shift's start. */
export const START_PRESETS = {
  morning: { startFrom: '00:00', startTo: '11:59' },
  afternoon: { startFrom: '12:00', startTo: '17:59' },
  evening: { startFrom: '18:00', startTo: '23:59' },
} as const;
export type StartPreset = keyof typeof START_PRESETS;

export type FilterGroup = 'day' | 'start' | 'neighbourhood' | 'type' | 'fitsMe';

/** Each count is the total with only that value chosen and the other filters kept. Zeros may be left out. */
export type Facets = {
  day: Partial<Record<string, number>>;
  type: Partial<Record<JobType, number>>;
  neighbourhood: Partial<Record<string, number>>;
  start: Partial<Record<StartPreset, number>>;
  fitsMe: number;
  /** The total with that one filter removed, and with all of them removed. */
  without: Record<FilterGroup | 'all', number>;
};

/** Only the first page has `facets`. */
export type JobPage = Page<Job> & { total: number; facets?: Facets };

/** An advert as its business sees it. A draft's missing values are null. */
export type OwnAdvert = {
  id: string;
  title: string | null;
  type: JobType | null;
  description: string | null;
  payPerHour: number | null;
  neighbourhood: string | null;
  shifts: WeekRange[];
  questions: string[];
  state: AdvertState;
  publishedAt: Instant | null;
  createdAt: Instant;
  /** Taken down by a reviewer, so it cannot be reopened. */
  takenDown: boolean;
  applicantCount: number;
  /** Those still at `applied`. */
  newApplicantCount: number;
};

/** `GET /me/adverts`, newest first or with `sort=state`; it takes `state`, repeatable. */
export type OwnAdvertPage = Page<OwnAdvert> & { counts: Record<AdvertState, number> };
