import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { MediaItem, NewsItem } from '@/src/api/generated/sdk';
import { AppText, IconButton, Row } from '@/src/components/ui';
import { ContentImage, ViewerFrame } from '@/src/features/content';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { useGalleryDownload } from '../../hooks/useGalleryDownload';
import { useMediaLabel } from '../../hooks/useMediaLabel';
import { useStyles } from '../../styles/MediaViewer.styles';
import { GalleryDownloadStatus } from '../GalleryDownloadStatus';
import { VideoPage } from './VideoPage';
import { ZoomablePhoto } from './ZoomablePhoto';

interface MediaPagerProps {
  item: NewsItem;
  initialIndex: number;
}

export function MediaPager({ item, initialIndex }: MediaPagerProps): ReactElement {
  const { t } = useTranslation(['news', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const gallery = useGalleryDownload();
  const getMediaLabel = useMediaLabel(item);
  const listRef = useRef<FlatList<MediaItem>>(null);
  const [height, setHeight] = useState(0);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const currentMedia = item.media[index];
  const currentLabel = currentMedia && getMediaLabel(currentMedia);
  useAnnouncement(currentLabel);

  function showPage(pageIndex: number): void {
    setIsZoomed(false);
    setIndex(pageIndex);
    listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
  }

  function renderMedia(media: MediaItem): ReactElement {
    if (media.kind === 'photo') {
      return (
        <ZoomablePhoto
          photo={media}
          label={getMediaLabel(media)}
          frameSize={{ width, height }}
          isZoomed={isZoomed && media === currentMedia}
          onZoomChange={setIsZoomed}
        />
      );
    }
    // Only the current page has a player, so that a video stops when it is swiped away.
    return media === currentMedia ? (
      <VideoPage url={media.url} />
    ) : (
      <ContentImage url={media.thumbUrl} style={styles.poster} />
    );
  }

  return (
    <>
      <ViewerFrame isSwipeEnabled={!isZoomed}>
        <Row isSpread style={styles.toolbar}>
          <Row>
            <IconButton
              isOnMedia
              icon="file-download"
              label={t('download.action')}
              onPress={() => gallery.saveMedia(item.media.slice(index, index + 1))}
            />
            {currentMedia?.kind === 'photo' && (
              <IconButton
                isOnMedia
                icon={isZoomed ? 'zoom-out' : 'zoom-in'}
                label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
                onPress={() => setIsZoomed(!isZoomed)}
              />
            )}
          </Row>
          <IconButton
            isOnMedia
            icon="close"
            label={t('common:close')}
            onPress={navigation.goBack}
          />
        </Row>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEnabled={!isZoomed}
          data={item.media}
          keyExtractor={(media) => media.id}
          renderItem={({ item: media }) => (
            <View style={[styles.page, { width, height }]}>{renderMedia(media)}</View>
          )}
          getItemLayout={(_, pageIndex) => ({
            index: pageIndex,
            length: width,
            offset: width * pageIndex,
          })}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
          style={styles.fill}
        />
        <Row isSpread style={styles.toolbar}>
          <IconButton
            isOnMedia
            icon="chevron-left"
            label={t('viewer.previous')}
            isDisabled={index <= 0}
            onPress={() => showPage(index - 1)}
          />
          <AppText variant="bodyStrong" color="onMedia">
            {currentLabel}
          </AppText>
          <IconButton
            isOnMedia
            icon="chevron-right"
            label={t('viewer.next')}
            isDisabled={index >= item.media.length - 1}
            onPress={() => showPage(index + 1)}
          />
        </Row>
      </ViewerFrame>
      <GalleryDownloadStatus gallery={gallery} />
    </>
  );
}
