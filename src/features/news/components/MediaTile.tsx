import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { MediaItem, NewsItem } from '@/src/api/generated/sdk';
import { AppPressable } from '@/src/components/ui';
import { ContentImage } from '@/src/features/content';

import { useMediaLabel } from '../hooks/useMediaLabel';
import { useStyles } from '../styles/NewsArticle.styles';
import { PlayBadge } from './PlayBadge';

interface MediaTileProps {
  item: NewsItem;
  media: MediaItem;
  isCover?: boolean;
}

export function MediaTile({ item, media, isCover = false }: MediaTileProps): ReactElement {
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
