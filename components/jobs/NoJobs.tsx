import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { activeGroups, waysOut, withoutGroup } from '@/domain/jobFilters';
import { useT } from '@/lib/i18n';

import type { FilterProps } from './filterProps';

export function NoJobs({ filters, facets, onChange }: FilterProps) {
  const t = useT();
  if (activeGroups(filters).length === 0)
    return <EmptyView emoji="🌱" title={t('jobs.empty.noneTitle')} text={t('jobs.empty.noneText')} />;
  const ways = facets ? waysOut(filters, facets.without) : [];
  return (
    <EmptyView
      emoji="🍃"
      title={t('jobs.empty.title')}
      text={ways.length === 0 ? t('jobs.empty.noneText') : undefined}
    >
      {ways.map(({ group, count }) => (
        <Button
          key={group}
          kind="outlined"
          label={`${t(`jobs.empty.${group}`)}: ${t('jobs.count', { count })}`}
          onPress={() => onChange(withoutGroup(filters, group))}
        />
      ))}
    </EmptyView>
  );
}
