import type { ReactNode } from 'react';

import type { List } from '../hooks';
import { Failure } from './Failure';

type Props<T> = { list: List<T>; label: string; empty: string; children: (item: T) => ReactNode };

/** A paged list with its loading, empty and error states. `children` gives an `<li>`. */
export function Rows<T>({ list: { query, items }, label, empty, children }: Props<T>) {
  return (
    <div className="stack">
      <Failure error={query.error} retry={query.refetch} />
      {query.isPending && <p className="quiet">Loading…</p>}
      {query.isSuccess && items.length === 0 && <p className="quiet">{empty}</p>}
      {items.length > 0 && (
        <ul className="rows" aria-label={label} tabIndex={0}>
          {items.map(children)}
        </ul>
      )}
      {query.hasNextPage && (
        <button disabled={query.isFetching} onClick={() => query.fetchNextPage()}>
          Show more
        </button>
      )}
    </div>
  );
}
