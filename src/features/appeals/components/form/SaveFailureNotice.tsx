import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Dialog } from '@/src/components/ui';

import { useStyles } from '../../styles/SaveFailureNotice.styles';

interface SaveFailureNoticeProps {
  hasSaveFailed: boolean;
  onRetry: () => void;
}

/** While the save of a draft has failed, says so above the form and asks before leaving. */
export function SaveFailureNotice({
  hasSaveFailed,
  onRetry,
}: SaveFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation(['appealForm', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasSaveFailed, ({ data: { action } }) => {
    // Submit replaces the screen only after it has stored the values itself.
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      setLeaveAction(action);
    }
  });

  if (!hasSaveFailed) return null;

  return (
    <View style={styles.notice}>
      <Banner
        tone="danger"
        title={t('saveFailure.title')}
        message={t('saveFailure.message')}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
      <Dialog
        isVisible={leaveAction !== null}
        title={t('saveFailure.leaveTitle')}
        message={t('saveFailure.leaveMessage')}
        tone="danger"
        action={{
          label: t('saveFailure.leave'),
          onPress: () => leaveAction && navigation.dispatch(leaveAction),
        }}
        onClose={() => setLeaveAction(null)}
      />
    </View>
  );
}
