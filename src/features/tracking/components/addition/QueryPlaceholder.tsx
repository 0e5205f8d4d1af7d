import type { ReactElement } from 'react';

import { ScrollScreen } from '@/src/components/layout';
import { QueryErrorState } from '@/src/components/query';
import { SkeletonCards } from '@/src/components/ui';

interface QueryPlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

/** The page that shows until the form has its data. */
export function QueryPlaceholder({ error, onRetry }: QueryPlaceholderProps): ReactElement {
  return (
    <ScrollScreen>
      {error ? <QueryErrorState error={error} onRetry={onRetry} /> : <SkeletonCards count={2} />}
    </ScrollScreen>
  );
}
