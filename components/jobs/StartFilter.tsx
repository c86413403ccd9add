import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { TimeField } from '@/components/ui/TimeField';
import { space } from '@/constants/theme';
import { type JobFilters, START_PRESETS } from '@/domain/api/adverts';
import { chosenPreset, PRESET_NAMES, withoutGroup } from '@/domain/jobFilters';
import { useT } from '@/lib/i18n';

import { ChipRow } from './ChipRow';
import type { FilterProps } from './filterProps';

export function StartFilter({ filters, facets, onChange }: FilterProps) {
  const t = useT();
  // A backwards range stays in the fields with its error, until it is fixed or another filter changes.
  const [refused, setRefused] = useState<{ typed: JobFilters; over: JobFilters } | null>(null);
  const backwards = refused?.over === filters;
  const shown = backwards ? refused.typed : filters;

  const setBound = (bound: 'startFrom' | 'startTo', time: string) => {
    const typed = { ...shown, [bound]: time };
    const valid = !typed.startFrom || !typed.startTo || typed.startFrom <= typed.startTo;
    setRefused(valid ? null : { typed, over: filters });
    if (valid) onChange(typed);
  };

  return (
    <>
      <ChipRow>
        {PRESET_NAMES.map((name) => {
          const chosen = chosenPreset(filters) === name;
          return (
            <Chip
              key={name}
              label={t(`jobs.filters.${name}`)}
              count={facets && (facets.start[name] ?? 0)}
              chosen={chosen}
              onPress={() =>
                onChange(chosen ? withoutGroup(filters, 'start') : { ...filters, ...START_PRESETS[name] })
              }
              style={styles.preset}
            />
          );
        })}
      </ChipRow>
      <View style={styles.bounds}>
        {(['startFrom', 'startTo'] as const).map((bound) => (
          <View key={bound} style={styles.bound}>
            <TimeField
              label={t(`jobs.filters.${bound}`)}
              value={shown[bound] ?? ''}
              onChange={(time) => setBound(bound, time)}
              error={backwards && bound === 'startTo' ? t('jobs.filters.backwards') : undefined}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, paddingHorizontal: space.sm },
  bounds: { flexDirection: 'row', gap: space.sm },
  bound: { flex: 1 },
});
