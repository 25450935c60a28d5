import type { Endpoint, ReplyOf, RequestOf } from '@saleta/core/contracts/endpoint';
import type { Page } from '@saleta/core/contracts/fields';
import {
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { shareFile } from '../lib/files';
import { useUserId } from '../stores/session';
import { useServices } from './services';

/** The first part of every query key: what goes stale together. */
export type Subject =
  | 'account'
  | 'availability'
  | 'bookings'
  | 'favorites'
  | 'hosting'
  | 'legal'
  | 'messages'
  | 'offer'
  | 'places'
  | 'search'
  | 'spaces'
  | 'threads';

export const keyOf = <E extends Endpoint>(
  subject: Subject,
  endpoint: E,
  request: RequestOf<E> | null,
): QueryKey => [subject, endpoint.path, request];

export function markStale(client: QueryClient, subjects: readonly Subject[]): void {
  for (const subject of subjects) {
    // A first fetch still under way began before the change, and invalidating alone would let it stand.
    void client.cancelQueries({
      queryKey: [subject],
      predicate: ({ state }) => state.data === undefined,
    });
    void client.invalidateQueries({ queryKey: [subject] });
  }
}

type ReadOptions<Reply, Data> = Omit<UseQueryOptions<Reply, Error, Data>, 'queryKey' | 'queryFn'>;

/** Reads an endpoint. It waits while the request is null, or needs a user and there is none. */
export function useRead<E extends Endpoint, Data = ReplyOf<E>>(
  subject: Subject,
  endpoint: E,
  request: RequestOf<E> | null,
  options?: ReadOptions<ReplyOf<E>, Data>,
): UseQueryResult<Data> {
  const { api } = useServices();
  const allowed = useUserId() !== undefined || endpoint.access !== 'user';
  return useQuery({
    queryKey: keyOf(subject, endpoint, request),
    queryFn: request && allowed ? () => api.call(endpoint, request) : skipToken,
    ...options,
  });
}

export const itemsOf = <Item>(page: Page<Item>): Item[] => page.items;

type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;
export type Pages<Item> = UseInfiniteQueryResult<Item[]>;

const allItems = <Item>({ pages }: { pages: Page<Item>[] }): Item[] => pages.flatMap(itemsOf);

/** Reads a paged list, and gives the items of all the pages loaded so far. */
export function usePages<E extends Endpoint>(
  subject: Subject,
  endpoint: E,
  request: (RequestOf<E> & { query: object }) | null,
  key?: QueryKey,
): Pages<ItemOf<E>> {
  const { api } = useServices();
  const allowed = useUserId() !== undefined || endpoint.access !== 'user';
  return useInfiniteQuery<Page<ItemOf<E>>, Error, ItemOf<E>[], QueryKey, string | undefined>({
    queryKey: key ?? keyOf<E>(subject, endpoint, request),
    queryFn:
      request && allowed
        ? ({ pageParam }) =>
            api.call<E>(endpoint, {
              ...request,
              query: { ...request.query, cursor: pageParam ?? undefined },
            }) as Promise<Page<ItemOf<E>>>
        : skipToken,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: allItems,
  });
}

export type Action<E extends Endpoint> = (request: RequestOf<E>) => Promise<ReplyOf<E>>;

/** A write. It goes at once or fails: nothing waits for the network to come back. */
export function useAction<E extends Endpoint>(
  endpoint: E,
  stale: readonly Subject[],
  keep?: (client: QueryClient, reply: ReplyOf<E>) => void,
): Action<E> {
  const { api } = useServices();
  const client = useQueryClient();
  return async (request) => {
    try {
      const reply = await api.call(endpoint, request);
      keep?.(client, reply);
      return reply;
    } finally {
      // A refusal often means that the screen is out of date, and a lost reply may hide a success.
      markStale(client, stale);
    }
  };
}

/** Downloads a file and offers to share or save it. */
export function useShare<E extends Endpoint & { download: string }>(
  endpoint: E,
): (request: RequestOf<E>, name: string) => Promise<void> {
  const { api } = useServices();
  return async (request, name) =>
    shareFile(name, endpoint.download, await api.download(endpoint, request));
}
