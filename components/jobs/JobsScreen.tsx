import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/ui/PagedList';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import type { Job, JobFilters } from '@/domain/api/adverts';
import { useCityNow } from '@/hooks/useCityNow';
import { type FilterEdit, useJobFilters, useJobSearch } from '@/hooks/useJobs';
import { useMe } from '@/hooks/useMe';
import { useT } from '@/lib/i18n';

import { FilterBar } from './FilterBar';
import { FilterPanel } from './FilterPanel';
import { Freshness } from './Freshness';
import { JobCard } from './JobCard';
import { JobTotal } from './JobTotal';
import { NoJobs } from './NoJobs';

export function JobsScreen() {
  const t = useT();
  const student = useMe()?.student;
  const now = useCityNow();
  const [filters, editFilters] = useJobFilters();
  const search = useJobSearch(filters);
  const [panelOpen, setPanelOpen] = useState(false);
  const list = useRef<FlashListRef<Job>>(null);
  const total = search.firstPage?.total;

  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const edit = (change: FilterEdit) => {
    editFilters(change);
    toTop();
  };
  const facets = search.firstPage?.facets;
  // A new list is drawn first, and the counts on the chips above it straight after.
  const barFacets = useDeferredValue(facets);
  const filtering = { filters, facets, onChange: (next: JobFilters) => edit(() => next) };
  const togglePanel = () => {
    setPanelOpen(!panelOpen);
    toTop();
  };

  const tally = total !== undefined && <JobTotal total={total} searching={search.isPlaceholderData} />;

  return (
    <Screen scroll={false} header={<PageTitle title={t('common.tab.jobs')} action={tally} />}>
      <FilterBar
        filters={filters}
        facets={barFacets}
        onEdit={edit}
        panelOpen={panelOpen}
        onTogglePanel={togglePanel}
      />
      <PagedList
        ref={list}
        testID="job-list"
        query={search}
        // An empty list from the last filters would offer ways out with the wrong counts.
        rows={search.isPlaceholderData && total === 0 ? undefined : search.items}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <JobCard job={item} availability={student?.availability ?? []} now={now} />}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            {panelOpen && <FilterPanel {...filtering} total={total} home={student?.neighbourhood} />}
            <Freshness query={search} />
            <View />
          </View>
        }
        empty={<NoJobs {...filtering} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
