import type { ReactElement } from 'react';

import type { NewsItem } from '@/src/api/generated/sdk';
import { Card, Column } from '@/src/components/ui';
import { ContentImage, useOpenContent } from '@/src/features/content';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { useStyles } from '../styles/NewsCard.styles';
import { NewsHeadline } from './NewsHeadline';
import { PlayBadge } from './PlayBadge';

interface NewsCardProps {
  item: NewsItem;
  fetchedAtMs: number;
  /** Puts a wide cover above the title, instead of a thumbnail beside it. */
  isFeatured: boolean;
}

export function NewsCard({ item, fetchedAtMs, isFeatured }: NewsCardProps): ReactElement {
  const styles = useStyles();
  const openContent = useOpenContent();
  const isTextLarge = useIsTextLarge();
  const isCompact = !isFeatured && !isTextLarge;

  return (
    <Card
      isEdgeToEdge
      onPress={() => openContent(item, fetchedAtMs)}
      style={isCompact && styles.compactCard}
    >
      <ContentImage url={item.coverUrl} style={isCompact ? styles.thumbnail : styles.cover}>
        {item.media.some(({ kind }) => kind === 'video') && <PlayBadge />}
      </ContentImage>
      <Column isFlexible={isCompact} style={!isCompact && styles.featuredText}>
        <NewsHeadline item={item} variant={isCompact ? 'bodyStrong' : 'heading'} />
      </Column>
    </Card>
  );
}
