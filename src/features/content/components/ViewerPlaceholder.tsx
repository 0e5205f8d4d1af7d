import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Spinner } from '@/src/components/ui';

import { useStyles } from '../styles/Viewer.styles';
import { ViewerFailure } from './ViewerFailure';
import { ViewerFrame } from './ViewerFrame';

interface ViewerPlaceholderProps {
  /** Undefined while the content is loading. */
  errorMessage: string | undefined;
  onRetry: () => void;
}

/** A viewer that has no content to show. */
export function ViewerPlaceholder({ errorMessage, onRetry }: ViewerPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <ViewerFrame>
      <View style={[styles.fill, styles.center]}>
        {errorMessage ? (
          <ViewerFailure message={errorMessage} onRetry={onRetry} />
        ) : (
          <Spinner color="onMedia" />
        )}
      </View>
      <View style={styles.closeButton}>
        <IconButton isOnMedia icon="close" label={t('close')} onPress={navigation.goBack} />
      </View>
    </ViewerFrame>
  );
}
