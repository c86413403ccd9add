export const JOB_TYPES = [
  'cafe',
  'bar_restaurant',
  'shop',
  'hostel',
  'event',
  'tutoring',
  'childcare',
  'other',
] as const;
export type JobType = (typeof JOB_TYPES)[number];
