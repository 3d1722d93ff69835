import { QueryClient, type Query } from '@tanstack/react-query';

import type { Topic } from '@/data/store/store';
import type { Session } from '@/session/types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

/** Reads come from SQLite: they need no network, and stay true until their tables change. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
});

/** Keeps cached reads in step with a session. The returned function stops, and forgets them. */
export function followSession({ store, key }: Session): () => void {
  const stop = store.onChange((changed) => {
    const isOutdated = (query: Query) =>
      query.meta?.topics.some((topic) => changed.has(topic)) ?? false;
    // An outdated read that no screen shows is dropped, so that no screen ever opens on it.
    queryClient.removeQueries({
      predicate: (query) => query.getObserversCount() === 0 && isOutdated(query),
    });
    void queryClient.invalidateQueries({ predicate: isOutdated });
  });
  return () => {
    stop();
    queryClient.removeQueries({ queryKey: [key] });
  };
}

/** Runs the reads that went out of date while their screen was covered, now that it is shown. */
export function catchUpReads(): void {
  void queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated },
    { cancelRefetch: false },
  );
}

function hasFailed(query: Query): boolean {
  return query.state.status === 'error';
}

/** One cause usually fails several of a screen's reads, so one tap tries them all. */
export function retryFailedReads(): Promise<void> {
  return queryClient.refetchQueries({ predicate: hasFailed });
}

/** Without this, starting over after a crash would meet the cached error again. */
export function forgetFailedReads(): void {
  queryClient.removeQueries({ predicate: hasFailed });
}
