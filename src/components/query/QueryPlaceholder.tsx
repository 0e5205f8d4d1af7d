import type { ReactElement } from 'react';

import { ScrollScreen } from '@/src/components/layout';
import { SkeletonDetails } from '@/src/components/ui';

import { QueryErrorState } from './QueryErrorState';

interface QueryPlaceholderProps {
  query: { error: unknown; refetch: () => unknown };
}

/** The whole page of a query that has no data yet: its error, or a skeleton. */
export function QueryPlaceholder({
  query: { error, refetch },
}: QueryPlaceholderProps): ReactElement {
  return (
    <ScrollScreen>
      {error ? <QueryErrorState error={error} onRetry={refetch} /> : <SkeletonDetails />}
    </ScrollScreen>
  );
}
