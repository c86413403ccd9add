import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { jobLooks } from '@/constants/jobLooks';
import { space } from '@/constants/theme';
import { activeGroups, toggled, withoutGroup } from '@/domain/jobFilters';
import { JOB_TYPES, type JobType } from '@/domain/jobTypes';
import { WEEK_DAYS } from '@/domain/week';
import { useFormat } from '@/hooks/useFormat';
import type { FilterEdit } from '@/hooks/useJobs';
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

type Editing = { onEdit: (change: FilterEdit) => void };
// Each chip gets only its own values, so a tap draws again only those that change.
type ChipProps = Editing & { count: number | undefined; chosen: boolean };

function DayChip({ day, count, chosen, onEdit }: ChipProps & { day: number }) {
  const format = useFormat();
  return (
    <Chip
      column
      label={format.dayShort(day)}
      spokenLabel={count === undefined ? format.day(day) : `${format.day(day)}, ${count}`}
      count={count}
      chosen={chosen}
      onPress={() => onEdit((filters) => ({ ...filters, day: toggled(filters.day, day) }))}
    />
  );
}

function TypeChip({ type, count, chosen, onEdit }: ChipProps & { type: JobType }) {
  const t = useT();
  return (
    <Chip
      pill
      emoji={jobLooks[type].emoji}
      label={t(`common.jobType.${type}`)}
      count={count}
      chosen={chosen}
      onPress={() => onEdit((filters) => ({ ...filters, type: toggled(filters.type, type) }))}
    />
  );
}

type Props = Editing & Omit<FilterProps, 'onChange'> & { panelOpen: boolean; onTogglePanel: () => void };

/** The filters that stay in sight above the list. */
export function FilterBar({ filters, facets, onEdit, panelOpen, onTogglePanel }: Props) {
  const t = useT();
  const active = activeGroups(filters).length;
  return (
    <View style={styles.bar}>
      <View style={styles.days}>
        {WEEK_DAYS.map((day) => (
          <DayChip
            key={day}
            day={day}
            count={facets && (facets.day[day] ?? 0)}
            chosen={!!filters.day?.includes(day)}
            onEdit={onEdit}
          />
        ))}
      </View>
      <Sideways>
        <Chip
          pill
          label={t('jobs.filters.allTypes')}
          count={facets?.without.type}
          chosen={!filters.type}
          onPress={() => onEdit((current) => withoutGroup(current, 'type'))}
        />
        {JOB_TYPES.map((type) => (
          <TypeChip
            key={type}
            type={type}
            count={facets && (facets.type[type] ?? 0)}
            chosen={!!filters.type?.includes(type)}
            onEdit={onEdit}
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
          onPress={() => onEdit((current) => ({ ...current, fitsMe: !current.fitsMe }))}
          style={styles.fits}
        />
      </View>
      <Sideways>
        <ActiveFilters filters={filters} onChange={(next) => onEdit(() => next)} />
      </Sideways>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  days: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.gutter },
  sideways: { flexGrow: 0 },
  pills: { gap: space.sm, paddingHorizontal: space.gutter },
  controls: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter },
  fits: { flex: 1, paddingHorizontal: space.sm },
});
