import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';

import type { Page } from '@/data/page';
import type { Db, Topic } from '@/data/store/store';
import { useSession } from '@/providers/contexts';

interface ReadOptions {
  /** Names the read and holds every value that it depends on. */
  key: unknown[];
  /** The read runs again after a change to any of these. */
  topics: readonly Topic[];
  /** Shows the last result while a new key loads, as a search should. */
  keepPrevious?: boolean;
}

/** A live read of the account's database. Return null, not undefined, for "nothing". */
export function useRead<T>(
  { key, topics, keepPrevious }: ReadOptions,
  read: (db: Db) => PromiseLike<T>,
) {
  const { store, key: sessionKey } = useSession();
  return useQuery<T>({
    queryKey: [sessionKey, ...key],
    queryFn: () => store.read(read),
    meta: { topics },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

function allItems<Item>({ pages }: InfiniteData<Page<Item, unknown>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** A live list that loads a page at a time. `data` holds the items of every page so far. */
export function usePagedRead<Item, Cursor>(
  { key, topics, keepPrevious }: ReadOptions,
  readPage: (db: Db, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
) {
  const { store, key: sessionKey } = useSession();
  const { data, error, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey: [sessionKey, ...key],
    queryFn: ({ pageParam }) => store.read((db) => readPage(db, pageParam as Cursor | null)),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.next,
    select: allItems<Item>,
    meta: { topics },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });

  function loadMore() {
    // Cancelling a refresh that is under way would leave outdated pages on screen.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { data, error, loadMore, hasMore: hasNextPage };
}
