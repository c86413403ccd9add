import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { usePagedQuery } from './usePagedQuery';

test('reaching the end during a refresh keeps the refresh, adds one page, and stops at the last', async () => {
  let edition = 'old';
  const fetchPage = jest.fn(async (cursor) => ({
    items: [{ id: `${edition} ${cursor ?? 'first'}` }],
    nextCursor: cursor ? null : 'second',
  }));
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const { result } = renderHook(() => usePagedQuery({ queryKey: ['jobs'], fetchPage }), {
    wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>,
  });
  await waitFor(() => expect(result.current.items).toEqual([{ id: 'old first' }]));

  edition = 'new';
  await act(() => Promise.all([result.current.refetch(), result.current.fetchNextPage()]));
  await waitFor(() => expect(result.current.items).toEqual([{ id: 'new first' }, { id: 'new second' }]));

  await act(() => result.current.fetchNextPage());
  expect(fetchPage).toHaveBeenCalledTimes(3);
});
