import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { NewsItem } from '@/src/api/generated/sdk';
import { Card, Column } from '@/src/components/ui';
import { ContentImage, useOpenContent } from '@/src/features/content';

import { useStyles } from '../styles/NewsCard.styles';
import { NewsHeadline } from './NewsHeadline';
import { PlayBadge } from './PlayBadge';

/** Above this scale, a long word no longer fits beside a thumbnail. */
const MAX_COMPACT_FONT_SCALE = 1.2;

interface NewsCardProps {
  item: NewsItem;
  fetchedAtMs: number;
  /** Puts a wide cover above the title, instead of a thumbnail beside it. */
  isFeatured: boolean;
}

export function NewsCard({ item, fetchedAtMs, isFeatured }: NewsCardProps): ReactElement {
  const styles = useStyles();
  const openContent = useOpenContent();
  const { fontScale } = useWindowDimensions();
  const isCompact = !isFeatured && fontScale <= MAX_COMPACT_FONT_SCALE;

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
