import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { searchJobs } from '@/services/jobs';

import { JobsScreen } from './JobsScreen';

jest.mock('@/services/jobs');
jest.mock('@/hooks/useMe');
jest.mock('@/components/ui/TimeField', () => ({}));
jest.mock('expo-router', () => ({}));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const patience = { timeout: 20_000 };

const pageOf = (...titles) => ({
  total: titles.length,
  nextCursor: null,
  items: titles.map((title) => ({
    id: title,
    title,
    type: 'cafe',
    neighbourhood: 'n31',
    payPerHour: 11,
    shifts: [{ day: 1, start: '09:00', end: '13:00' }],
    business: { name: 'Test Café' },
  })),
});

test('pulling the list down spins over the old jobs until the new ones arrive', async () => {
  searchJobs.mockResolvedValueOnce(pageOf('Barista'));
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}>
      <JobsScreen />
    </QueryClientProvider>,
  );
  await screen.findByText(/Barista/, {}, patience);
  const spinner = () => screen.UNSAFE_getByType(RefreshControl).props;
  expect(spinner().refreshing).toBe(false);

  let answer;
  searchJobs.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await act(async () => spinner().onRefresh());
  expect(spinner().refreshing).toBe(true);
  expect(screen.getByText(/Barista/)).toBeTruthy();

  await act(async () => answer(pageOf('Waiter', 'Barista')));
  await screen.findByText(/Waiter/, {}, patience);
  await waitFor(() => expect(spinner().refreshing).toBe(false), patience);
});
