/**
 * A query key starts with the first segment of its route, such as 'passes'. One invalidation by that
 * resource name, after a write or a live update, then refreshes all of the resource's lists and details.
 */
import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { ApiError } from '@/api/errors';
import type { Page } from '@/api/types';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** The allowlist of the offline cache. 'essential' queries are kept first when space runs out. */
    queryMeta: { persistence?: 'essential' | 'recent' };
    /** `hasOwnErrorUi` suppresses the error toast. */
    mutationMeta: { hasOwnErrorUi?: boolean };
  }
}

interface Identified {
  id: string;
}

function getNextCursor({ next }: Page<unknown>): string | null {
  return next ? new URL(next).searchParams.get('cursor') : null;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.results);
}

/** A list that loads page by page. Its data is the rows of all loaded pages. Search results are not persisted. */
export function useListQuery<Item, Filter extends object>(
  resource: string,
  filter: Filter,
  fetchPage: (query: Filter & { cursor?: string }) => Promise<Page<Item>>,
) {
  const isSearch = 'search' in filter && Boolean(filter.search);
  return useInfiniteQuery({
    queryKey: [resource, 'list', filter],
    queryFn: ({ pageParam }) => fetchPage({ ...filter, cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: getNextCursor,
    select: flattenPages<Item>,
    ...(isSearch ? { gcTime: 60_000 } : { meta: { persistence: 'recent' } }),
  });
}

export type ListQuery<Item> = ReturnType<typeof useListQuery<Item, object>>;

function getDetailKey(resource: string, id: string): QueryKey {
  return [resource, 'detail', id];
}

function findInLists<Item extends Identified>(queryClient: QueryClient, resource: string, id: string) {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [resource, 'list'] })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((item) => item.id === id);
}

/** One record. It is drawn at once from any list that holds it, so lists and details share one shape. */
export function useDetailQuery<Item extends Identified>(
  resource: string,
  id: string,
  fetchRecord: (id: string) => Promise<Item>,
) {
  const queryClient = useQueryClient();
  return useQuery<Item>({
    queryKey: getDetailKey(resource, id),
    queryFn: () => fetchRecord(id),
    initialData: () => findInLists<Item>(queryClient, resource, id),
    initialDataUpdatedAt: 0,
    meta: { persistence: 'recent' },
  });
}

/**
 * A write to `resources[0]`. The returned record replaces its detail, and every listed resource is refetched,
 * also after a refusal, which usually means that the screen was out of date.
 * A write that takes an ID and returns no record is a delete. Its detail would answer 404, so it is only marked stale.
 */
export function useWriteMutation<Variables, Result extends Identified | undefined>(
  resources: [string, ...string[]],
  mutationFn: (variables: Variables) => Promise<Result>,
  { hasOwnErrorUi = false } = {},
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: { hasOwnErrorUi },
    onSettled: (record, error, variables) => {
      if (error?.isTransient) return;
      if (record) queryClient.setQueryData(getDetailKey(resources[0], record.id), record);
      const isDelete = !error && !record && typeof variables === 'string';
      for (const resource of resources) {
        void queryClient.invalidateQueries({ queryKey: [resource], refetchType: 'none' });
        void queryClient.refetchQueries({
          queryKey: [resource],
          type: 'active',
          predicate: ({ queryKey }) => !(isDelete && queryKey.includes(variables)),
        });
      }
    },
  });
}
