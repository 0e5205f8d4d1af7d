import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LeaveDialog } from '@/src/components/navigation';
import { Banner } from '@/src/components/ui';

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

  if (!hasSaveFailed) {
    return null;
  }

  return (
    <View style={styles.notice}>
      <Banner
        tone="danger"
        title={t('saveFailure.title')}
        message={t('saveFailure.message')}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
      <LeaveDialog
        title={t('saveFailure.leaveTitle')}
        message={t('saveFailure.leaveMessage')}
        leaveLabel={t('saveFailure.leave')}
      />
    </View>
  );
}
