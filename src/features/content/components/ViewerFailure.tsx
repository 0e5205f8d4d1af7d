import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon } from '@/src/components/ui';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { useStyles } from '../styles/Viewer.styles';

interface ViewerFailureProps {
  message: string;
  onRetry: () => void;
}

/** Covers the centre of a viewer whose photo or video failed to load. */
export function ViewerFailure({ message, onRetry }: ViewerFailureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View style={[StyleSheet.absoluteFill, styles.center]}>
      <View role="alert" style={styles.failure}>
        <Icon name="cloud-off" color="onMedia" size={32} />
        <AppText color="onMedia" align="center">
          {message}
        </AppText>
        <Button isCompact label={t('retry')} onPress={onRetry} />
      </View>
    </View>
  );
}
