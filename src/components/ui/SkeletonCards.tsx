import type { ReactElement } from 'react';

import { Card } from './Card';
import { Skeleton, SkeletonGroup } from './Skeleton';

/** The loading state of a list of text cards. */
export function SkeletonCards({ count = 4 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Skeleton width="35%" height={20} />
          <Skeleton height={16} />
          <Skeleton width="65%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
