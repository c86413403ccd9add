import './styles.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';

import { colors } from '../../constants/palette';
import { Desk } from './Desk';
import { session } from './session';
import { SignIn } from './views/SignIn';

for (const [name, value] of Object.entries(colors)) {
  if (typeof value === 'string') document.documentElement.style.setProperty(`--${name}`, value);
}

// Nothing reloads by itself: a case must not change under the eyes of whoever is deciding it.
const queries = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false, gcTime: 0 },
    mutations: { networkMode: 'always' },
  },
});

window.addEventListener('online', () => {
  void queries.refetchQueries({ predicate: (query) => query.state.status === 'error' });
});

function Console() {
  const signedIn = useSyncExternalStore(session.subscribe, session.read);
  return signedIn ? <Desk reviewer={signedIn.user} /> : <SignIn />;
}

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={queries}>
    <Console />
  </QueryClientProvider>,
);
