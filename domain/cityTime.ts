import { DAY_MINUTES, inWeekOrder, toClock, toMinutes, twoDigits, type WeekRange } from './week';

/** What Barcelona's calendars and clocks show at an instant. `date` is `YYYY-MM-DD`; day 0 is Monday. */
export type CityTime = { date: string; time: string; day: number };

const MINUTE_MS = 60_000;
const DAY_MS = DAY_MINUTES * MINUTE_MS;

const cityClock = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Europe/Madrid',
  hour12: false,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
});

export const weekDayOf = (date: string) => (new Date(date).getUTCDay() + 6) % 7;

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const addDays = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export function toCityTime(instant: Date | string | number): CityTime {
  const digits = cityClock.format(new Date(instant)).match(/\d+/g) ?? [];
  const [month = 1, dayOfMonth = 1, year = 1970, hour = 0, minute = 0] = digits.map(Number);
  const date = `${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;
  // With hour12 off, en-US writes the first hour of the day as 24.
  return { date, time: toClock((hour % 24) * 60 + minute), day: weekDayOf(date) };
}

/** Null for a time that the spring clock change skips; the first of autumn's repeated hour. */
export function fromCityTime(date: string, time: string): Date | null {
  const asUtc = Date.parse(`${date}T${time}:00Z`);
  if (Number.isNaN(asUtc)) return null;
  const candidates = [120, 60].map((offset) => new Date(asUtc - offset * MINUTE_MS));
  return (
    candidates.find((instant) => {
      const shown = toCityTime(instant);
      return shown.date === date && shown.time === time;
    }) ?? null
  );
}

/** Each shift once, by its next start. One that has already started today is 7 days ahead. */
export function nextShifts(
  shifts: readonly WeekRange[],
  now: CityTime,
): (WeekRange & { daysAhead: number })[] {
  return shifts
    .map((shift) => {
      const daysAhead = (shift.day - now.day + 7) % 7;
      const started = daysAhead === 0 && toMinutes(shift.start) < toMinutes(now.time);
      return { ...shift, daysAhead: started ? 7 : daysAhead };
    })
    .sort((a, b) => a.daysAhead - b.daysAhead || inWeekOrder(a, b));
}
