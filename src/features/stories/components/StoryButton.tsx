import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Story } from '@/src/api/generated/sdk';
import { AppPressable, AppText } from '@/src/components/ui';
import { ContentImage } from '@/src/features/content';

import { ITEM_WIDTH, useStyles } from '../styles/StoryStrip.styles';

export function StoryButton({
  story,
  isViewed,
}: {
  story: Story;
  isViewed: boolean;
}): ReactElement {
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
