import type { ReactElement } from 'react';

import { radii, sizes } from '@/src/constants/theme';

import { Card } from './Card';
import { Skeleton, SkeletonGroup } from './Skeleton';
import { Column } from './Stack';

const VALUE_WIDTHS = ['70%', '90%', '55%'] as const;

/** The loading state of one record: its summary card, then a card of labelled values. */
export function SkeletonDetails(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="35%" height={22} />
        <Skeleton width="80%" height={26} />
        <Skeleton width="60%" />
        <Skeleton height={sizes.button} radius={radii.control} />
      </Card>
      <Card>
        {VALUE_WIDTHS.map((width) => (
          <Column key={width} gap="sm">
            <Skeleton width="30%" height={12} />
            <Skeleton width={width} height={16} />
          </Column>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
