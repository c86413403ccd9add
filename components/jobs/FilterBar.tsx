import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { jobLooks } from '@/constants/jobLooks';
import { corner, space, TOUCH_TARGET } from '@/constants/theme';
import { activeGroups, toggled, withoutGroup } from '@/domain/jobFilters';
import { JOB_TYPES } from '@/domain/jobTypes';
import { WEEK_DAYS } from '@/domain/week';
import { useWeekWords } from '@/hooks/useWeekWords';
import { useT } from '@/lib/i18n';

import { ActiveFilters } from './ActiveFilters';
import type { FilterProps } from './filterProps';

function Sideways({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.sideways}
      contentContainerStyle={styles.pills}
    >
      {children}
    </ScrollView>
  );
}

type Props = FilterProps & { panelOpen: boolean; onTogglePanel: () => void };

/** The filters that stay in sight above the list. */
export function FilterBar({ filters, facets, onChange, panelOpen, onTogglePanel }: Props) {
  const t = useT();
  const words = useWeekWords();
  const active = activeGroups(filters).length;
  return (
    <View style={styles.bar}>
      <View style={styles.days}>
        {WEEK_DAYS.map((day) => {
          const count = facets && (facets.day[day] ?? 0);
          return (
            <Chip
              key={day}
              label={words.dayShort(day)}
              spokenLabel={count === undefined ? words.day(day) : `${words.day(day)}, ${count}`}
              count={count}
              chosen={!!filters.day?.includes(day)}
              onPress={() => onChange({ ...filters, day: toggled(filters.day, day) })}
              style={styles.day}
            />
          );
        })}
      </View>
      <Sideways>
        <Chip
          pill
          label={t('jobs.filters.allTypes')}
          count={facets?.without.type}
          chosen={!filters.type}
          onPress={() => onChange(withoutGroup(filters, 'type'))}
        />
        {JOB_TYPES.map((type) => (
          <Chip
            pill
            key={type}
            emoji={jobLooks[type].emoji}
            label={t(`common.jobType.${type}`)}
            count={facets && (facets.type[type] ?? 0)}
            chosen={!!filters.type?.includes(type)}
            onPress={() => onChange({ ...filters, type: toggled(filters.type, type) })}
          />
        ))}
      </Sideways>
      <View style={styles.controls}>
        <Button
          size="small"
          icon="options-outline"
          kind={panelOpen ? 'filled' : 'outlined'}
          label={t('jobs.filters.open') + (active > 0 ? ` (${active})` : '')}
          onPress={onTogglePanel}
        />
        <Chip
          label={t('jobs.filters.fitsMe')}
          count={facets?.fitsMe}
          chosen={!!filters.fitsMe}
          onPress={() => onChange({ ...filters, fitsMe: !filters.fitsMe })}
          style={styles.fits}
        />
      </View>
      <Sideways>
        <ActiveFilters filters={filters} onChange={onChange} />
      </Sideways>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  days: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.gutter },
  day: {
    flex: 1,
    flexDirection: 'column',
    gap: 0,
    minWidth: 0,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: 0,
    borderRadius: corner.control,
  },
  sideways: { flexGrow: 0 },
  pills: { gap: space.sm, paddingHorizontal: space.gutter },
  controls: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter },
  fits: { flex: 1, paddingHorizontal: space.sm },
});
