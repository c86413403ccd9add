export const STATUSES = [
  'applied',
  'shortlisted',
  'interview',
  'trial',
  'hired',
  'rejected',
  'withdrawn',
] as const;
export type Status = (typeof STATUSES)[number];

/** The order of a list that is grouped by status: what is nearest to a hire first, and what is over last. */
export const STATUS_GROUPS: readonly Status[] = [
  'trial',
  'interview',
  'shortlisted',
  'applied',
  'hired',
  'rejected',
  'withdrawn',
];

export const ROLES = ['student', 'business'] as const;
export type Role = (typeof ROLES)[number];

const businessMoves: Record<Status, readonly Status[]> = {
  applied: ['shortlisted', 'rejected'],
  shortlisted: ['interview', 'trial', 'hired', 'rejected'],
  interview: ['trial', 'hired', 'rejected'],
  trial: ['hired', 'rejected'],
  hired: [],
  rejected: [],
  withdrawn: [],
};

export const isFinal = (status: Status) => businessMoves[status].length === 0;

export const OPEN_STATUSES = STATUSES.filter((status) => !isFinal(status));

/** Over without a hire: the chat is read-only, and the business loses sight of the CV and the grid. */
export const hasFallenThrough = (status: Status) => status === 'rejected' || status === 'withdrawn';

export type AppointmentKind = 'interview' | 'trial';

export const needsAppointment = (status: Status): status is AppointmentKind =>
  status === 'interview' || status === 'trial';

export function legalMoves(from: Status, role: Role): readonly Status[] {
  if (role === 'business') return businessMoves[from];
  return isFinal(from) ? [] : ['withdrawn'];
}

export const ADVERT_STATES = ['draft', 'live', 'closed'] as const;
export type AdvertState = (typeof ADVERT_STATES)[number];

export const nextAdvertState = { draft: 'live', live: 'closed', closed: 'live' } as const;

export const VERIFICATIONS = ['pending', 'verified', 'rejected'] as const;
export type Verification = (typeof VERIFICATIONS)[number];
