import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Row, Skeleton } from '@/src/components/ui';
import { radii } from '@/src/constants/theme';

import { useStories } from '../hooks/useStories';
import { useViewedStories } from '../hooks/useViewedStories';
import { RING_DIAMETER, useStyles } from '../styles/StoryStrip.styles';
import { StoryButton } from './StoryButton';

const SKELETON_COUNT = 5;

/** Spans the page's padding. Renders nothing if there are no stories, or they failed to load. */
export function StoryStrip(): ReactElement | null {
  const styles = useStyles();
  const { data: stories, isPending } = useStories();
  const { viewedIds } = useViewedStories();

  if (isPending) {
    return (
      <Row aria-hidden style={[styles.strip, styles.content, styles.skeleton]}>
        {Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <View key={index} style={styles.item}>
            <Skeleton width={RING_DIAMETER} height={RING_DIAMETER} radius={radii.full} />
            <Skeleton width="70%" height={12} />
          </View>
        ))}
      </Row>
    );
  }
  if (!stories?.length) {
    return null;
  }
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={stories}
      keyExtractor={(story) => story.id}
      renderItem={({ item }) => <StoryButton story={item} isViewed={viewedIds.includes(item.id)} />}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}
