import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DehydrateOptions, type InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { asProblem } from './transport';

const KEY = 'queries';
const SAVE_DELAY_MS = 400;
const KEEP_MS = 21 * 24 * 60 * 60 * 1000;
// Android cannot read back a row of more than about 2 MB, and a character may take three bytes.
const MAX_CHARACTERS = 600_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      gcTime: KEEP_MS,
      retry: (failures, error) => failures < 1 && asProblem(error).code === 'internal',
    },
    // A paused write would fire by itself on reconnecting.
    mutations: { networkMode: 'always' },
  },
});

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

/** First pages only, the profile first and then the newest, with no trace of a failed refresh. */
function serialize(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const rank = ({ queryKey, state }: PersistedClient['clientState']['queries'][number]) =>
    queryKey[0] === 'me' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  const queries = [...client.clientState.queries]
    .sort((a, b) => rank(b) - rank(a))
    .map((query) => {
      const { data } = query.state;
      const kept = isPaged(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data;
      return {
        ...query,
        state: {
          ...query.state,
          data: kept,
          status: 'success',
          error: null,
          fetchFailureReason: null,
          fetchMeta: null,
        },
      };
    })
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const dehydrateOptions: DehydrateOptions = {
  shouldDehydrateMutation: () => false,
  shouldDehydrateQuery: ({ meta, state }) => meta?.persist === true && state.data !== undefined,
};

let stopSaving: (() => void) | undefined;

/** Restores this account's cache, then saves every query that has data and `meta: { persist: true }`. */
export async function openQueryCache(userId: string) {
  let open = true;
  const persister = createAsyncStoragePersister({
    key: KEY,
    serialize,
    throttleTime: 0,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: (key, value) => open && AsyncStorage.setItem(key, value),
    },
  });
  const options = { queryClient, persister, buster: userId };
  // An unreadable cache is discarded by the library, and the app loads afresh.
  await persistQueryClientRestore({ ...options, maxAge: KEEP_MS }).catch(() => undefined);
  // The app may have been killed before its last change was saved.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  let waiting: ReturnType<typeof setTimeout> | undefined;
  function save() {
    waiting = undefined;
    void persistQueryClientSave({ ...options, dehydrateOptions });
  }
  // The library's own subscription saves at once, ahead of drawing the change.
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated' || type === 'removed') waiting ??= setTimeout(save, SAVE_DELAY_MS);
  });
  stopSaving = () => {
    open = false;
    clearTimeout(waiting);
    unsubscribe();
  };
}

export async function eraseQueryCache() {
  stopSaving?.();
  queryClient.clear();
  await AsyncStorage.removeItem(KEY);
}
