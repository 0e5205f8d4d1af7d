import type { ReactElement } from 'react';

import { radii, sizes } from '@/src/constants/theme';

import { Card } from './Card';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { Column, Row } from './Stack';

/** The loading state of a list of cards that have an icon beside their text. */
export function SkeletonRows({ count = 5 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="xl">
            <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.full} />
            <Column isFlexible>
              <Skeleton width="85%" height={16} />
              <Skeleton width="50%" />
            </Column>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
