import type { ReactNode } from 'react';

import { Loaded, type Loadable } from '@/components/feedback/Loaded';
import { Screen } from '@/components/layout/Screen';

import { NotFoundScreen } from './NotFoundScreen';

interface RecordScreenProps<Found> {
  /** Shown until the record is there. */
  title: string;
  query: Loadable<Found | null>;
  /** Renders the record's own `Screen`. */
  children(record: Found): ReactNode;
}

/** Stands in for a screen about one record while that is loading, failed or missing. */
export function RecordScreen<Found>({ title, query, children }: RecordScreenProps<Found>) {
  if (query.data === null) return <NotFoundScreen />;
  if (query.data !== undefined && !query.error) return children(query.data);
  return (
    <Screen title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
