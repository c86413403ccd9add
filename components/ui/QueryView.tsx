import type { ReactNode } from 'react';

import { Placeholders } from './Placeholders';
import { LoadFailure } from './LoadFailure';

type Props<T> = {
  query: { data: T | undefined; error: unknown; refetch: () => unknown };
  children: (data: T) => ReactNode;
};

/** Saved data wins over a failed refresh, so that screens stay readable offline. */
export function QueryView<T>({ query, children }: Props<T>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <LoadFailure error={query.error} onRetry={query.refetch} /> : <Placeholders />;
}
