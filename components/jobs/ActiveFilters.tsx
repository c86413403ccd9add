import { Pressable, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space, TOUCH_TARGET } from '@/constants/theme';
import type { JobFilters } from '@/domain/api/adverts';
import { areaName } from '@/domain/areas';
import { chosenPreset, toggled, withoutGroup } from '@/domain/jobFilters';
import { useT } from '@/lib/i18n';

import type { FilterProps } from './filterProps';

/** A removable chip for each choice that would otherwise be out of sight. */
export function ActiveFilters({ filters, onChange }: FilterProps) {
  const t = useT();
  const { startFrom, startTo, neighbourhood = [], type = [], sort } = filters;
  const preset = chosenPreset(filters);
  const chips: [name: string, removal: JobFilters][] = [];
  if (preset) chips.push([t(`jobs.filters.${preset}`), withoutGroup(filters, 'start')]);
  if (!preset && startFrom)
    chips.push([t('jobs.filters.fromTime', { time: startFrom }), { ...filters, startFrom: undefined }]);
  if (!preset && startTo)
    chips.push([t('jobs.filters.toTime', { time: startTo }), { ...filters, startTo: undefined }]);
  for (const code of neighbourhood)
    chips.push([areaName(code), { ...filters, neighbourhood: toggled(neighbourhood, code) }]);
  for (const kind of type)
    chips.push([t(`common.jobType.${kind}`), { ...filters, type: toggled(type, kind) }]);
  if (sort) chips.push([t(`jobs.filters.sorts.${sort}`), { ...filters, sort: undefined }]);

  // A district and one of its neighbourhoods can share a name, but are never chosen together.
  return chips.map(([name, removal]) => (
    <Pressable
      key={name}
      role="button"
      aria-label={t('jobs.remove', { name })}
      onPress={() => onChange(removal)}
      style={({ pressed }) => [styles.chip, pressed && { opacity: 0.85 }]}
    >
      <Txt kind="label" color={colors.forest}>
        {name}
      </Txt>
      <Icon name="close-circle" size={16} color={colors.forest} />
    </Pressable>
  ));
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: corner.round,
    backgroundColor: colors.tinted,
  },
});
