import type { ReactElement } from 'react';

import { Card, Column, Skeleton, SkeletonGroup } from '@/src/components/ui';
import { radii } from '@/src/constants/theme';

import { THUMBNAIL_SIZE, useStyles } from '../styles/NewsCard.styles';

const COVER_HEIGHT = 200;

function HeadlineSkeleton(): ReactElement {
  return (
    <Column gap="lg">
      <Skeleton width="40%" height={12} />
      <Skeleton height={16} />
      <Skeleton width="75%" height={16} />
      <Skeleton width="30%" height={12} />
    </Column>
  );
}

export function FeedSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <Card isEdgeToEdge>
        <Skeleton height={COVER_HEIGHT} radius={0} />
        <Column style={styles.featuredText}>
          <HeadlineSkeleton />
        </Column>
      </Card>
      {[0, 1].map((index) => (
        <Card key={index} isEdgeToEdge style={styles.compactCard}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.control} />
          <Column isFlexible>
            <HeadlineSkeleton />
          </Column>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function ArticleSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <HeadlineSkeleton />
      <Skeleton height={COVER_HEIGHT} radius={radii.card} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="60%" />
    </SkeletonGroup>
  );
}
