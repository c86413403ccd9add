import type { Instant } from '../../domain/api/common';
import { toCityTime } from '../../domain/cityTime';

export function moment(instant: Instant) {
  const { date, time } = toCityTime(instant);
  return `${date} ${time}`;
}

/** `bar_restaurant` → `Bar restaurant`. */
export const inWords = (code: string) => code.charAt(0).toUpperCase() + code.slice(1).replace(/[_.]/g, ' ');

export const nameOrDeleted = (name: string | null) => name ?? 'Deleted user';
