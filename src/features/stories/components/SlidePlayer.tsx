import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, Row, Spinner } from '@/src/components/ui';
import { useImageLoad, ViewerFailure } from '@/src/features/content';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsForeground } from '@/src/hooks/useIsForeground';
import { useIsScreenReaderEnabled } from '@/src/hooks/useIsScreenReaderEnabled';

import { useHoldGesture } from '../hooks/useHoldGesture';
import { useSlideTimer } from '../hooks/useSlideTimer';
import type { PlaylistEntry } from '../rules/playlist';
import { useStyles } from '../styles/SlidePlayer.styles';
import { SlideCaption } from './SlideCaption';
import { SlideProgress } from './SlideProgress';
import { TapZones } from './TapZones';

interface SlidePlayerProps {
  entry: PlaylistEntry;
  onLoad: () => void;
  onPrevious: () => void;
  onNext: () => void;
  onClose: () => void;
}

/** Stays mounted from slide to slide, so that a screen reader keeps its focus. */
export function SlidePlayer({
  entry: { story, slide, slideIndex },
  onLoad,
  onPrevious,
  onNext,
  onClose,
}: SlidePlayerProps): ReactElement {
  const { t } = useTranslation(['stories', 'content', 'common']);
  const styles = useStyles();
  const { uri, imageKey, status, setStatus, retryLoad } = useImageLoad(slide.imageUrl);
  const isForeground = useIsForeground();
  const isVisible = useIsFocused() && isForeground;
  const isAutomatic = !useIsScreenReaderEnabled();
  const { isHeld, holdProps } = useHoldGesture();
  const [isPaused, setIsPaused] = useState(false);
  const isRunning = isAutomatic && isVisible && status === 'loaded' && !isHeld && !isPaused;
  useSlideTimer(imageKey, isRunning, onNext);
  useAnnouncement(slideIndex === 0 ? `${story.title}. ${slide.caption}` : slide.caption);

  function handleLoad(): void {
    setStatus('loaded');
    onLoad();
  }

  return (
    <View style={styles.slide}>
      <Image
        key={imageKey}
        source={uri}
        accessibilityLabel={story.title}
        onLoad={handleLoad}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.header}>
        <SlideProgress
          key={imageKey}
          slideIndex={slideIndex}
          slideCount={story.slides.length}
          isTimed={isAutomatic}
          isRunning={isRunning}
        />
        <Row isSpread>
          <AppText
            role="heading"
            variant="bodyStrong"
            color="onMedia"
            numberOfLines={2}
            style={styles.title}
          >
            {story.title}
          </AppText>
          <Row>
            {isAutomatic && (
              <IconButton
                isOnMedia
                icon={isPaused ? 'play-arrow' : 'pause'}
                label={t(isPaused ? 'resume' : 'pause')}
                onPress={() => setIsPaused(!isPaused)}
              />
            )}
            <IconButton isOnMedia icon="close" label={t('common:close')} onPress={onClose} />
          </Row>
        </Row>
      </View>
      <View style={styles.body}>
        {status === 'loading' && <Spinner color="onMedia" />}
        <TapZones onPrevious={onPrevious} onNext={onNext} holdProps={holdProps} />
        {status === 'failed' && (
          <ViewerFailure message={t('content:imageFailed')} onRetry={retryLoad} />
        )}
      </View>
      {slide.caption ? (
        <SlideCaption
          key={slide.imageUrl}
          text={slide.caption}
          onPress={onNext}
          holdProps={holdProps}
        />
      ) : null}
    </View>
  );
}
