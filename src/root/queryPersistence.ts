import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import { type PersistedClient, type Persister, persistQueryClient } from '@tanstack/react-query-persist-client';

import { saveSnapshot } from '@/redux/slices/offlineCache';
import type { AppStore } from '@/redux/store';

type StoredQuery = DehydratedState['queries'][number];

/** As long as an unused session lasts. */
const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;
/** Under 1 MB even when all of it is Arabic text, which takes 2 bytes a character. */
const MAX_SNAPSHOT_LENGTH = 400_000;
const MAX_PAGE_COUNT = 2;
const SAVE_DELAY_MS = 500;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Keeps the first pages, and the data of a query whose latest refetch failed. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const trimmedData = isPaged(data)
    ? { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;
  return {
    ...query,
    state: { ...query.state, data: trimmedData, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Essential queries, then lists, then details; the most recently fetched first within each. */
function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  const getRank = (query: StoredQuery) =>
    query.meta?.persistence === 'essential' ? 0 : isPaged(query.state.data) ? 1 : 2;
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

export function serializeWithinLimit(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let length = 0;
  for (const query of client.clientState.queries.map(trimQuery).sort(compareByPriority)) {
    length += JSON.stringify(query).length;
    if (length > MAX_SNAPSHOT_LENGTH) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function createStorePersister(store: AppStore): Persister {
  let latestClient: PersistedClient;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    persistClient(client) {
      latestClient = client;
      timer ??= setTimeout(() => {
        timer = undefined;
        if (store.getState().session.isSignedIn) store.dispatch(saveSnapshot(serializeWithinLimit(latestClient)));
      }, SAVE_DELAY_MS);
    },
    restoreClient() {
      const { snapshot } = store.getState().offlineCache;
      return snapshot ? (JSON.parse(snapshot) as PersistedClient) : undefined;
    },
    removeClient() {
      store.dispatch(saveSnapshot(null));
    },
  };
}

/** Restores the cache from the store and keeps saving it there. Resolves to the function that stops saving. */
export async function persistQueries(queryClient: QueryClient, store: AppStore): Promise<() => void> {
  const [stopPersisting, restoration] = persistQueryClient({
    queryClient,
    persister: createStorePersister(store),
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.persistence !== undefined && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
  await restoration;
  // Restored data is drawn at once, but anything can have changed while the app was closed.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  return stopPersisting;
}
