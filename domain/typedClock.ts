import { DAY_MINUTES, toClock } from './week';

/** `9`, `930`, `9.30`, `9h30` and ` 09:30 ` as `HH:mm`, up to 24:00. Null for anything else. */
export function readTypedClock(typed: string): string | null {
  const match = /^(\d{1,2}?)[:.,h ]?([0-5]\d)?\s*h?$/i.exec(typed.trim());
  if (!match) return null;
  const minutes = Number(match[1]) * 60 + Number(match[2] ?? 0);
  return minutes <= DAY_MINUTES ? toClock(minutes) : null;
}
