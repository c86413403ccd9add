import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import { JOB_SORTS } from '@/domain/api/adverts';
import { activeGroups, coversArea, toggleArea, withoutGroup } from '@/domain/jobFilters';
import { useT } from '@/lib/i18n';

import { AreaList } from './AreaList';
import { ChipRow } from './ChipRow';
import type { FilterProps } from './filterProps';
import { StartFilter } from './StartFilter';

type Props = FilterProps & { total?: number; home?: string };

export function FilterPanel({ filters, facets, onChange, total, home }: Props) {
  const t = useT();
  const [picking, setPicking] = useState(false);
  const areas = filters.neighbourhood ?? [];
  const pickArea = (code: string) => onChange({ ...filters, neighbourhood: toggleArea(areas, code) });
  const myArea = home && (
    <Chip
      label={t('jobs.areas.mine')}
      count={facets && (facets.neighbourhood[home] ?? 0)}
      chosen={coversArea(areas, home)}
      onPress={() => pickArea(home)}
      style={styles.option}
    />
  );
  const heading = (text: string) => (
    <Txt kind="label" color={colors.secondary}>
      {text}
    </Txt>
  );

  return (
    <Card style={styles.panel}>
      {heading(t('jobs.filters.start'))}
      <StartFilter filters={filters} facets={facets} onChange={onChange} />
      {heading(t('jobs.detail.where'))}
      <ChipRow>
        <Button
          size="small"
          kind="outlined"
          icon="search"
          label={t('jobs.filters.areas')}
          onPress={() => setPicking(true)}
          style={styles.option}
        />
        {myArea}
      </ChipRow>
      {heading(t('jobs.filters.sort'))}
      <ChipRow>
        {JOB_SORTS.map((sort) => (
          <Chip
            key={sort}
            role="radio"
            label={t(`jobs.filters.sorts.${sort}`)}
            chosen={sort === (filters.sort ?? 'fit')}
            onPress={() => onChange({ ...filters, sort })}
            style={styles.option}
          />
        ))}
      </ChipRow>
      {activeGroups(filters).length > 0 && (
        <Button
          size="small"
          kind="bare"
          hue={colors.error}
          label={t('jobs.filters.clear')}
          onPress={() => onChange(withoutGroup(filters, 'all'))}
          style={styles.clear}
        />
      )}
      <Sheet
        open={picking}
        title={t('jobs.filters.areas')}
        onClose={() => setPicking(false)}
        footer={
          <Button
            label={
              total ? t('jobs.filters.show', { jobs: t('jobs.count', { count: total }) }) : t('common.done')
            }
            onPress={() => setPicking(false)}
          />
        }
      >
        <AreaList
          multiple
          counts={facets?.neighbourhood}
          isChosen={(code) => coversArea(areas, code)}
          onPick={pickArea}
          shortcut={myArea && <ChipRow>{myArea}</ChipRow>}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.md },
  option: { flexGrow: 1, paddingHorizontal: space.sm },
  clear: { alignSelf: 'flex-end' },
});
