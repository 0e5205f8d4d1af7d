import type { ReactNode } from 'react';

import { QueryErrorState } from './QueryErrorState';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh, or else its error or `skeleton`. It adds no padding. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return <QueryErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
