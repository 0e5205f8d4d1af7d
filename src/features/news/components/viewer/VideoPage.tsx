import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { resolveUrl } from '@/src/api';
import { Spinner } from '@/src/components/ui';
import { ViewerFailure } from '@/src/features/content';
import { useApiClient } from '@/src/hooks/useApiClient';

import { useStyles } from '../../styles/MediaViewer.styles';

export function VideoPage({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('news');
  const styles = useStyles();
  const source = resolveUrl(useApiClient(), url);
  const player = useVideoPlayer(source, (createdPlayer) => createdPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();

  // The viewer stays mounted under a screen that a notification or a link opens.
  useEffect(() => {
    if (!isFocused) {
      player.pause();
    }
  }, [isFocused, player]);

  async function reloadVideo(): Promise<void> {
    await player.replaceAsync(source);
    player.play();
  }

  return (
    <>
      <VideoView
        player={player}
        contentFit="contain"
        // Android's default surface does not follow the transform of a swipe.
        surfaceType="textureView"
        fullscreenOptions={{ enable: true }}
        style={styles.video}
      />
      {/* Android's player has no buffering indicator. */}
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.buffering]}>
          <Spinner color="onMedia" />
        </View>
      )}
      {status === 'error' && (
        <ViewerFailure message={t('viewer.videoFailed')} onRetry={reloadVideo} />
      )}
    </>
  );
}
