import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryState,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import type { Page } from '@/data/page';
import type { Db, Topic } from '@/data/store/store';
import { useSession } from '@/providers/contexts';
import { catchUpReads, queryClient } from '@/providers/query-client';

interface ReadOptions {
  /** Names the read and holds every value that it depends on. */
  key: unknown[];
  /** The read runs again after a change to any of these. */
  topics: readonly Topic[];
  /** Shows the last result while a new key loads, as a search should. */
  keepPrevious?: boolean;
}

function awaitsRefresh({ isInvalidated, fetchStatus }: QueryState): boolean {
  return isInvalidated && fetchStatus === 'idle';
}

/** A covered screen is refreshed only when it is shown again, so that a save never waits for it. */
function useQueryOptions({ key, topics, keepPrevious }: ReadOptions) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', catchUpReads), [navigation]);
  return {
    queryKey: [useSession().key, ...key],
    meta: { topics },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled: ({ state }: { state: QueryState }) => !awaitsRefresh(state) || navigation.isFocused(),
  };
}

/** A live read of the account's database. Return null, not undefined, for "nothing". */
export function useRead<T>(options: ReadOptions, read: (db: Db) => PromiseLike<T>) {
  const { store } = useSession();
  return useQuery<T>({ ...useQueryOptions(options), queryFn: () => store.read(read) });
}

function allItems<Item>({ pages }: InfiniteData<Page<Item, unknown>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** A live list that loads a page at a time. `data` holds the items of every page so far. */
export function usePagedRead<Item, Cursor>(
  options: ReadOptions,
  readPage: (db: Db, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
) {
  const { store } = useSession();
  const queryOptions = useQueryOptions(options);
  const { data, error, fetchNextPage, hasNextPage } = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => store.read((db) => readPage(db, pageParam as Cursor | null)),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
    select: allItems<Item>,
  });

  function loadMore() {
    // A new page would make the outdated ones before it count as fresh.
    const isOutdated = queryClient.getQueryState(queryOptions.queryKey)?.isInvalidated;
    if (hasNextPage && !isOutdated) void fetchNextPage({ cancelRefetch: false });
  }
  return { data, error, loadMore, hasMore: hasNextPage };
}
