import type { ReactElement } from 'react';

import type { PagedQuery } from '@/hooks/usePagedQuery';

import { GroupLabel } from './GroupLabel';
import { PagedList } from './PagedList';

type Props<T, Group> = {
  query: PagedQuery & { items: T[] | undefined };
  groups: readonly Group[];
  groupOf: (item: T) => Group;
  labelOf: (group: Group) => string;
  renderCard: (item: T) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
};

/** Items under their groups' labels. The server must page them in the order of `groups`. */
export function GroupedList<T extends { id: string }, Group extends string>({
  query,
  groups,
  groupOf,
  labelOf,
  renderCard,
  header,
  empty,
}: Props<T, Group>) {
  const { items } = query;
  const rows =
    items &&
    groups.flatMap((group): (T | Group)[] => {
      const members = items.filter((item) => groupOf(item) === group);
      return members.length > 0 ? [group, ...members] : [];
    });
  return (
    <PagedList
      query={query}
      rows={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? <GroupLabel label={labelOf(row)} /> : renderCard(row)
      }
      ListHeaderComponent={header}
      empty={empty}
    />
  );
}
