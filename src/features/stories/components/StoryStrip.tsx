import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { Story } from '@/src/api/generated/sdk';
import { AppPressable, AppText, Row, Skeleton } from '@/src/components/ui';
import { radii } from '@/src/constants/theme';
import { ContentImage } from '@/src/features/content';

import { useStories } from '../hooks/useStories';
import { useViewedStories } from '../hooks/useViewedStories';
import { ITEM_WIDTH, RING_DIAMETER, useStyles } from '../styles/StoryStrip.styles';

const SKELETON_COUNT = 5;

function StoryButton({ story, isViewed }: { story: Story; isViewed: boolean }): ReactElement {
  const { t } = useTranslation('stories');
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <AppPressable
      aria-label={t(isViewed ? 'viewedStory' : 'newStory', { title: story.title })}
      onPress={() => navigation.navigate('StoryViewer', { storyId: story.id })}
      style={[styles.item, { width: ITEM_WIDTH * Math.max(1, fontScale) }]}
    >
      <View style={[styles.ring, isViewed && styles.viewedRing]}>
        <ContentImage url={story.thumbUrl} style={styles.thumbnail} />
      </View>
      <AppText
        variant="chip"
        color={isViewed ? 'secondary' : 'heading'}
        align="center"
        numberOfLines={2}
      >
        {story.title}
      </AppText>
    </AppPressable>
  );
}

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
