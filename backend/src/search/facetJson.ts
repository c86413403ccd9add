import { DISTRICTS, NEIGHBOURHOODS } from '../../../domain/barcelona';
import { PRESET_NAMES } from '../../../domain/jobFilters';
import { JOB_TYPES } from '../../../domain/jobTypes';
import { WEEK_DAYS } from '../../../domain/week';

const AREAS = [...NEIGHBOURHOODS, ...DISTRICTS].map(({ code }) => code);
const DISTRICT_PLACES = NEIGHBOURHOODS.map(({ district }) => AREAS.indexOf(district));

/** Writes counts as a JSON object with these keys. Building objects to serialise takes longer than counting. */
function countWriter(keys: readonly (string | number)[]) {
  const labels = keys.map((key) => `,"${key}":`);
  return (counts: readonly number[]) =>
    `{${counts.reduce((json, count, at) => (count > 0 ? json + labels[at] + count : json), '').slice(1)}}`;
}

export const byDay = countWriter(WEEK_DAYS);
export const byType = countWriter(JOB_TYPES);
export const byPreset = countWriter(PRESET_NAMES);
const writeAreas = countWriter(AREAS);

/** Takes a count for each neighbourhood, and adds those of the districts. */
export function byArea(byNeighbourhood: readonly number[]): string {
  const counts = byNeighbourhood.concat(DISTRICTS.map(() => 0));
  DISTRICT_PLACES.forEach((place, at) => (counts[place]! += counts[at]!));
  return writeAreas(counts);
}
