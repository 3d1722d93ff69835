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

/** Without this, starting over after a crash would meet the cached error again. */
export function forgetFailedReads(): void {
  queryClient.removeQueries({ predicate: (query) => query.state.status === 'error' });
}
