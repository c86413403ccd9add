import { sql } from 'kysely';

import { Problem } from '../../../domain/problem';

/** Lays the fields that were sent over the stored ones. With nothing stored, every field must have been sent. */
export function applyEdit<T extends object>(stored: T | undefined, edit: Partial<T>) {
  const sent = Object.entries(edit).filter(([, value]) => value !== undefined);
  const next = { ...stored, ...Object.fromEntries(sent) } as T;
  return { next, changed: (field: keyof T) => stored?.[field] !== next[field] };
}

export const noProfileYet = () => new Problem('not_found');

export const nextRevision = { revision: sql<number>`revision + 1` };

/** A profile that was already waiting keeps its place in the queue. */
export const backToReview = {
  ...nextRevision,
  verification: 'pending' as const,
  reject_reason: null,
  decided_at: null,
  submitted_at: sql<Date>`case when verification = 'pending' then submitted_at else now() end`,
};
