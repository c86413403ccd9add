import fc from 'fast-check';
import { JOB_SORTS, START_PRESETS } from '../../domain/api/adverts';
import { NEIGHBOURHOODS } from '../../domain/barcelona';
import { JOB_TYPES } from '../../domain/jobTypes';
import { mergeRanges, toClock, toMinutes, WEEK_DAYS } from '../../domain/week';

const SOME_NEIGHBOURHOODS = ['n01', 'n04', 'n31', 'n32', 'n73'];

const anyMinute = (last) =>
  fc.oneof(
    fc.integer({ min: 0, max: last }),
    fc.integer({ min: 0, max: Math.floor(last / 30) }).map((half) => half * 30),
    // A minute either side of the grid's lines is where rounding to 100% happens.
    fc.tuple(fc.integer({ min: 14, max: 47 }), fc.constantFrom(-1, 1)).map(([half, off]) => half * 30 + off),
  );

const rangeOf = (edge) =>
  fc
    .tuple(fc.constantFrom(...WEEK_DAYS), fc.uniqueArray(edge, { minLength: 2, maxLength: 2 }))
    .map(([day, edges]) => ({ day, start: toClock(Math.min(...edges)), end: toClock(Math.max(...edges)) }));

const apart = (shifts) =>
  shifts.filter(
    (a, at) => !shifts.slice(0, at).some((b) => a.day === b.day && a.start < b.end && b.start < a.end),
  );

export const anyOffer = fc.record({
  type: fc.constantFrom(...JOB_TYPES.slice(0, 3), 'other'),
  neighbourhood: fc.constantFrom(...SOME_NEIGHBOURHOODS),
  payPerHour: fc.constantFrom(1, 9.95, 10.2, 100),
  shifts: fc.array(rangeOf(anyMinute(1440)), { minLength: 1, maxLength: 4 }).map(apart),
});

export const anyGrid = fc
  .array(
    fc.oneof(
      rangeOf(fc.integer({ min: 14, max: 48 }).map((half) => half * 30)),
      fc.constantFrom(...WEEK_DAYS).map((day) => ({ day, start: '07:00', end: '24:00' })),
    ),
    { minLength: 1, maxLength: 20, size: 'max' },
  )
  .map(mergeRanges);

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const some = (values) => maybe(fc.array(fc.constantFrom(...values), { minLength: 1, maxLength: 4 }));

export const anyQuery = fc
  .record({
    day: some(WEEK_DAYS),
    type: some(JOB_TYPES.slice(0, 4)),
    neighbourhood: some([...SOME_NEIGHBOURHOODS, 'd01', 'd06', 'n50']),
    startFrom: maybe(anyMinute(1439).map(toClock)),
    startTo: maybe(anyMinute(1439).map(toClock)),
    fitsMe: maybe(fc.boolean()),
    sort: fc.constantFrom(...JOB_SORTS),
    limit: fc.integer({ min: 1, max: 12 }),
  })
  .map((query) =>
    query.startFrom > query.startTo
      ? { ...query, startFrom: query.startTo, startTo: query.startFrom }
      : query,
  );

const minutesOf = (ranges) =>
  ranges.flatMap(({ day, start, end }) =>
    Array.from({ length: toMinutes(end) - toMinutes(start) }, (_, at) => day * 1440 + toMinutes(start) + at),
  );

const districtOf = Object.fromEntries(NEIGHBOURHOODS.map(({ code, district }) => [code, district]));

const passes = (job, { day, type, neighbourhood, startFrom = '00:00', startTo = '23:59', fitsMe }) =>
  (!type || type.includes(job.type)) &&
  (!neighbourhood ||
    neighbourhood.some((area) => [job.neighbourhood, districtOf[job.neighbourhood]].includes(area))) &&
  (!fitsMe || job.overlapPct === 100) &&
  job.shifts.some(
    (shift) => (!day || day.includes(shift.day)) && startFrom <= shift.start && shift.start <= startTo,
  );

const withoutZeros = (counts) => Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0));

export const tidyFacets = ({ day, type, neighbourhood, start, fitsMe, without }) => ({
  day: withoutZeros(day),
  type: withoutZeros(type),
  neighbourhood: withoutZeros(neighbourhood),
  start: withoutZeros(start),
  fitsMe,
  without,
});

/** The whole answer to a search, worked out minute by minute and one advert at a time. */
export function bruteForce(jobs, query, { availability, hiddenOwners, appliedTo }) {
  const free = new Set(minutesOf(availability ?? []));
  const visible = jobs
    .filter((job) => !hiddenOwners.includes(job.business.ownerUserId))
    .map((job) => {
      const minutes = minutesOf(job.shifts);
      const covered = minutes.filter((minute) => free.has(minute)).length;
      const overlapPct = availability && Math.round((covered * 100) / minutes.length);
      return { ...job, overlapPct, applied: appliedTo.includes(job.id) };
    });
  const rank = (job) => ({ fit: job.overlapPct ?? 0, pay: job.payPerHour, newest: 0 })[query.sort];
  const count = (change) => visible.filter((job) => passes(job, { ...query, ...change })).length;
  const countEach = (name, values) =>
    Object.fromEntries(values.map((value) => [value, count({ [name]: [value] })]));
  return {
    items: visible
      .filter((job) => passes(job, query))
      .sort(
        (a, b) =>
          rank(b) - rank(a) ||
          Date.parse(b.publishedAt) - Date.parse(a.publishedAt) ||
          (a.id < b.id ? 1 : -1),
      ),
    facets: tidyFacets({
      day: countEach('day', WEEK_DAYS),
      type: countEach('type', JOB_TYPES),
      neighbourhood: countEach('neighbourhood', [...new Set(Object.entries(districtOf).flat())]),
      start: Object.fromEntries(Object.entries(START_PRESETS).map(([name, bounds]) => [name, count(bounds)])),
      fitsMe: count({ fitsMe: true }),
      without: {
        day: count({ day: undefined }),
        start: count({ startFrom: undefined, startTo: undefined }),
        neighbourhood: count({ neighbourhood: undefined }),
        type: count({ type: undefined }),
        fitsMe: count({ fitsMe: undefined }),
        all: visible.length,
      },
    }),
  };
}
