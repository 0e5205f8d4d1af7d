import { Image, type ImageLoadEventData } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { MediaItem } from '@/src/api/generated/sdk';
import { useImageLoad, useImageUri, ViewerFailure } from '@/src/features/content';

import { useZoomGesture } from '../../hooks/useZoomGesture';
import type { Size } from '../../rules/zoom';
import { useStyles } from '../../styles/MediaViewer.styles';

interface ZoomablePhotoProps {
  photo: MediaItem;
  label: string;
  frameSize: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomablePhoto({ photo, label, ...zoomOptions }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const thumbnailUri = useImageUri(photo.thumbUrl);
  const { uri, imageKey, status, setStatus, retryLoad } = useImageLoad(photo.url);
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, zoomStyle } = useZoomGesture({ aspectRatio, ...zoomOptions });

  function handleLoad({ source }: ImageLoadEventData): void {
    setStatus('loaded');
    setAspectRatio(source.width / source.height);
  }

  return (
    <>
      <GestureDetector gesture={gesture} touchAction={zoomOptions.isZoomed ? 'none' : 'pan-x'}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.photo, zoomStyle]}>
            <Image
              key={imageKey}
              accessible
              accessibilityLabel={label}
              source={uri}
              placeholder={thumbnailUri}
              contentFit="contain"
              placeholderContentFit="contain"
              // A bitmap of the view's size would blur when zoomed.
              allowDownscaling={false}
              onLoad={handleLoad}
              onError={() => setStatus('failed')}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {status === 'failed' && <ViewerFailure message={t('imageFailed')} onRetry={retryLoad} />}
    </>
  );
}
