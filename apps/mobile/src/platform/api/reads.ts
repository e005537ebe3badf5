import { addressOf, limits, type Output, type Page, type Request, type Route } from '@dms/domain/core';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
import type * as z from 'zod';
import { InViewContext } from '../navigation/inView';
import { KEPT_FOR_MS } from './cache';
import { call } from './call';

export interface ReadOptions {
  enabled?: boolean;
  /** Shows the last request's answer while the next one loads. */
  keepPrevious?: boolean;
  /** Whether the answer is kept for offline use. Searches and POSTs are not, unless set. */
  persist?: boolean;
  /** False for a heavy read that only its topics should refresh. */
  refetchAfterCommands?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

function optionsOf<R extends Route>(shape: string, route: R, request: Request<R>, options: ReadOptions) {
  const { url, json } = addressOf(route, request);
  const {
    keepPrevious,
    refetchAfterCommands,
    persist = route.method === 'GET' && !/[?&]q=/.test(url),
    ...rest
  } = options;
  return {
    ...rest,
    queryKey: [shape, url, json ?? null],
    meta: { topics: route.topics, persist, refetchAfterCommands },
    ...(persist && { gcTime: KEPT_FOR_MS }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

/** A route's answer, cached and kept fresh by the socket. */
export function useRead<R extends Route>(route: R, request: Request<R>, options: ReadOptions = {}) {
  return useQuery<Output<R>>({
    ...optionsOf('one', route, request, options),
    subscribed: useContext(InViewContext),
    queryFn: ({ signal }) => call(route, request, { signal, refetch: false }),
  });
}

export type ListRoute = Route<string, z.ZodObject, z.ZodType<Page<unknown>>>;
export type ItemOf<R extends ListRoute> = Output<R>['items'][number];

/** Adds inputs that are known only at run time, such as a search and the chosen filters. */
export const requestWith = <R extends Route>(request: Request<R> | undefined, more: object) =>
  ({ ...request, ...more }) as Request<R>;

/** A list, page by page. `loadMore` is safe to call at any time. */
export function usePages<R extends ListRoute>(route: R, request: Request<R>, options: ReadOptions = {}) {
  const query = useInfiniteQuery({
    ...optionsOf('pages', route, request, options),
    subscribed: useContext(InViewContext),
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam, signal }): Promise<Output<R>> => call(route, { ...request, cursor: pageParam }, { signal }),
    getNextPageParam: (page: Output<R>) => page.nextCursor ?? undefined,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page): ItemOf<R>[] => page.items) ?? [], [query.data]);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage({ cancelRefetch: query.isRefetching });
  };
  return { ...query, items, loadMore };
}

const COPY_FRESH_MS = 15 * 60_000;

/** All of a list, kept for offline use. It is too heavy to follow each change, so it is read again only when old. */
export function useOfflineCopy<R extends ListRoute>(route: R, request: Request<R>, { enabled = true } = {}) {
  return useQuery({
    ...optionsOf('whole', { ...route, topics: [] }, request, {
      enabled,
      staleTime: COPY_FRESH_MS,
      refetchAfterCommands: false,
    }),
    async queryFn({ signal }) {
      const items: ItemOf<R>[] = [];
      let cursor: string | null | undefined;
      do {
        const page: Output<R> = await call(route, { ...request, limit: limits.pageSize, cursor }, { signal });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  });
}

/** What the kit needs to show a read's state. Every TanStack query has it. */
export interface ReadState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}
