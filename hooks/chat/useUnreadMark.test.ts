import { renderHook } from '@testing-library/react-native';

import { useUnreadMark } from './useUnreadMark';

const holding = (first, last) => ({
  items: Array.from({ length: last - first + 1 }, (_, index) => ({ seq: first + index })),
  hasMore: first > 1,
});

async function open(thread, held) {
  const earlier = { isPending: false, isError: false, mutate: jest.fn() };
  const { result } = await renderHook(() => useUnreadMark(thread, held, true, earlier as never));
  return { mark: result.current, pagesAskedFor: earlier.mutate.mock.calls.length };
}

test('the divider follows the last message read, once the messages after it are held', async () => {
  const thread = { readSeq: 60, unread: 70 };
  expect(await open(thread, holding(81, 130))).toEqual({ mark: undefined, pagesAskedFor: 1 });
  expect(await open(thread, holding(31, 130))).toEqual({ mark: 60, pagesAskedFor: 0 });
  expect(await open({ readSeq: 130, unread: 0 }, holding(81, 130))).toEqual({ mark: null, pagesAskedFor: 0 });
});

test('with too many unread to load, the divider is fixed above the oldest one held', async () => {
  expect(await open({ readSeq: 0, unread: 620 }, holding(121, 620))).toEqual({ mark: 120, pagesAskedFor: 0 });
});
