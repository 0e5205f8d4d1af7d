import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MediaItem, NewsItem } from '@/src/api/generated/sdk';
import { AppPressable, AppText, Column } from '@/src/components/ui';
import { ContentImage } from '@/src/features/content';
import { SavedStatusChip } from '@/src/features/favorites';

import { useMediaLabel } from '../hooks/useMediaLabel';
import { useStyles } from '../styles/NewsArticle.styles';
import { NewsHeadline } from './NewsHeadline';
import { PlayBadge } from './PlayBadge';

interface MediaTileProps {
  item: NewsItem;
  media: MediaItem;
  isCover?: boolean;
}

function MediaTile({ item, media, isCover = false }: MediaTileProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const getMediaLabel = useMediaLabel(item);
  const isFullSize = isCover && media.kind === 'photo';

  return (
    <AppPressable
      aria-label={getMediaLabel(media)}
      onPress={() => navigation.navigate('MediaViewer', { newsId: item.id, mediaId: media.id })}
      style={!isCover && styles.cell}
    >
      <ContentImage
        url={isFullSize ? media.url : media.thumbUrl}
        thumbnailUrl={isFullSize ? media.thumbUrl : undefined}
        style={isCover ? styles.cover : styles.tile}
      >
        {media.kind === 'video' && <PlayBadge />}
      </ContentImage>
    </AppPressable>
  );
}

export function NewsArticle({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation('news');
  const styles = useStyles();
  const [cover, ...otherMedia] = item.media;

  return (
    <Column gap="page">
      <Column>
        <NewsHeadline item={item} variant="title" />
        <SavedStatusChip itemId={item.id} />
      </Column>
      {cover && <MediaTile isCover item={item} media={cover} />}
      {item.body.split(/\n\s*\n/).map((paragraph, index) => (
        <AppText key={index} selectable variant="article">
          {paragraph}
        </AppText>
      ))}
      {otherMedia.length > 0 && (
        <Column gap="xl">
          <AppText role="heading" variant="subheading">
            {t('gallery.title')}
          </AppText>
          <View style={styles.grid}>
            {otherMedia.map((media) => (
              <MediaTile key={media.id} item={item} media={media} />
            ))}
          </View>
        </Column>
      )}
    </Column>
  );
}
