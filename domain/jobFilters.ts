import {
  type Facets,
  type FilterGroup,
  type JobFilters,
  START_PRESETS,
  type StartPreset,
} from './api/adverts';
import { findNeighbourhood, neighbourhoodsIn } from './areas';
import { DISTRICTS } from './barcelona';

const FIELDS: Record<FilterGroup, (keyof JobFilters)[]> = {
  day: ['day'],
  start: ['startFrom', 'startTo'],
  neighbourhood: ['neighbourhood'],
  type: ['type'],
  fitsMe: ['fitsMe'],
};
const GROUPS = Object.keys(FIELDS) as FilterGroup[];
export const PRESET_NAMES = Object.keys(START_PRESETS) as StartPreset[];

export const toggled = <T>(list: readonly T[] | undefined, value: T): T[] =>
  list?.includes(value) ? list.filter((other) => other !== value) : [...(list ?? []), value].sort();

/** Drops what filters nothing, so that one search has one cache entry however it was reached. */
export const tidyFilters = (filters: JobFilters): JobFilters =>
  Object.fromEntries(
    Object.entries(filters).filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : value && value !== 'fit',
    ),
  );

export const activeGroups = (filters: JobFilters) =>
  GROUPS.filter((group) => FIELDS[group].some((field) => field in tidyFilters(filters)));

export function withoutGroup(filters: JobFilters, group: FilterGroup | 'all'): JobFilters {
  const kept = { ...filters };
  for (const field of group === 'all' ? Object.values(FIELDS).flat() : FIELDS[group]) delete kept[field];
  return kept;
}

export const chosenPreset = ({ startFrom, startTo }: JobFilters) =>
  PRESET_NAMES.find(
    (name) => START_PRESETS[name].startFrom === startFrom && START_PRESETS[name].startTo === startTo,
  );

/** The single filters whose removal gives jobs, most jobs first; then removing them all, if that gives more. */
export function waysOut(filters: JobFilters, without: Facets['without']) {
  const ways: { group: FilterGroup | 'all'; count: number }[] = activeGroups(filters)
    .map((group) => ({ group, count: without[group] }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
  return without.all > (ways[0]?.count ?? 0)
    ? [...ways, { group: 'all' as const, count: without.all }]
    : ways;
}

const membersOf = (area: string) => neighbourhoodsIn(area).map(({ code }) => code);

export const coversArea = (chosen: readonly string[], area: string) =>
  chosen.includes(area) || chosen.includes(findNeighbourhood(area)?.district ?? area);

/** A district whose neighbourhoods are all chosen is kept as the district, and splits when one is removed. */
export function toggleArea(chosen: readonly string[], area: string): string[] {
  const picked = new Set(chosen.flatMap(membersOf));
  const removing = coversArea(chosen, area);
  for (const code of membersOf(area)) {
    if (removing) picked.delete(code);
    else picked.add(code);
  }
  return DISTRICTS.flatMap(({ code }) => {
    const members = membersOf(code);
    const kept = members.filter((member) => picked.has(member));
    return kept.length === members.length ? [code] : kept;
  });
}
