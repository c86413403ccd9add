import { limits } from './limits';
import { integer, nullable, oneOf, text, withoutInvisibles } from './rules';

export const REPORT_STATES = ['open', 'actioned', 'dismissed'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

export const REPORT_ACTIONS = ['take_down', 'suspend'] as const;
export type ReportAction = (typeof REPORT_ACTIONS)[number];

export const EVIDENCE_MESSAGES = 20;

export const rejectionReason = text(limits.note);

export const decisionRules = {
  verification: oneOf(['verified', 'rejected'] as const),
  rejectReason: nullable(rejectionReason),
  revision: integer(0, 2 ** 31 - 1),
};

export const resolutionRules = {
  state: oneOf(['actioned', 'dismissed'] as const),
  action: nullable(oneOf(REPORT_ACTIONS)),
};

export const accountSearchRules = {
  // A mail program copies an address with angle brackets around it.
  q: (input: unknown) => withoutInvisibles(text(limits.email)(input)).replace(/^<(.+)>$/, '$1'),
};
