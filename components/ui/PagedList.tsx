import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useState } from 'react';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { View, StyleSheet, ActivityIndicator } from 'react-native';

import { colors, space } from '@/constants/theme';

import { Placeholders } from './Placeholders';
import { KeepMeasured } from './KeepMeasured';
import { ListCell } from './ListCell';
import { LoadFailure } from './LoadFailure';

type Props<T> = Omit<FlashListProps<T>, 'data'> & {
  query: PagedQuery;
  /** `query.items`, or rows made from them; undefined until the first page arrives. */
  rows: readonly T[] | undefined;
  empty: ReactElement;
  ref?: Ref<FlashListRef<T>>;
};

const Gap = () => <View style={styles.gap} />;

export function PagedList<T>({ query, rows, empty, ...list }: Props<T>) {
  const { error, isFetchingNextPage, isFetchNextPageError, fetchNextPage, refetch } = query;
  const [pulled, setPulled] = useState(false);
  const unloaded = error ? <LoadFailure error={error} onRetry={refetch} /> : <Placeholders />;
  return (
    <>
      <KeepMeasured />
      <FlashList
        CellRendererComponent={ListCell}
        data={rows}
        ListEmptyComponent={rows ? empty : unloaded}
        ListFooterComponent={
          isFetchNextPageError ? (
            <LoadFailure error={error} onRetry={fetchNextPage} />
          ) : isFetchingNextPage ? (
            <ActivityIndicator aria-hidden color={colors.brand} style={styles.more} />
          ) : null
        }
        ItemSeparatorComponent={Gap}
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        // About a card beyond each edge: every row that is drawn ahead delays a new list.
        drawDistance={200}
        onEndReachedThreshold={1}
        onEndReached={fetchNextPage}
        refreshing={pulled}
        onRefresh={() => {
          setPulled(true);
          void refetch().finally(() => setPulled(false));
        }}
        {...list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.end },
  gap: { height: space.md },
  more: { padding: space.lg },
});
