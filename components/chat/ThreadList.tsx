import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/ui/PagedList';
import { space } from '@/constants/theme';
import { toCityTime } from '@/domain/cityTime';
import { useThreads } from '@/hooks/chat/useThreads';
import type { ThreadShelf } from '@/services/chat';

import { ThreadRow } from './ThreadRow';

const cityToday = () => toCityTime(Date.now()).date;

export function ThreadList({ shelf, empty }: { shelf: ThreadShelf; empty: ReactElement }) {
  const query = useThreads(shelf);
  const today = cityToday();
  return (
    <PagedList
      query={query}
      rows={query.items}
      empty={empty}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ThreadRow thread={item} today={today} />}
      ItemSeparatorComponent={null}
      contentContainerStyle={query.items ? styles.rows : styles.waiting}
    />
  );
}

const styles = StyleSheet.create({ rows: { paddingBottom: space.end }, waiting: { padding: space.gutter } });
