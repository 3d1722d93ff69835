import type { ReactNode } from 'react';

import { retryFailedReads } from '@/providers/query-client';
import { useWording } from '@/providers/WordingProvider';

import { Notice } from './Notice';
import { Spinner } from './Spinner';

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  /** Makes the error notice scrollable. Set it when no ancestor scrolls. */
  scrollable?: boolean;
  children(data: Data): ReactNode;
}

/** Shows a read's result, or that it is loading, or that it failed. */
export function Loaded<Data>({ query, scrollable, children }: LoadedProps<Data>) {
  const { t } = useWording();
  if (query.error) {
    return (
      <Notice
        scrollable={scrollable}
        icon="alert-circle-outline"
        title={t('common.readFailed')}
        message={t('common.recordsAreSafe')}
        action={{ label: t('common.tryAgain'), onPress: retryFailedReads }}
      />
    );
  }
  return query.data === undefined ? <Spinner /> : children(query.data);
}
