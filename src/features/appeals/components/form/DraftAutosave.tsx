import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Dialog } from '@/src/components/ui';

import { useDraftAutosave } from '../../hooks/useDraftAutosave';
import type { AppealValues, DraftContent } from '../../storage/localAppeal';
import { useStyles } from '../../styles/DraftAutosave.styles';

/** Saves the draft. While a save has failed, it says so above the form and asks before leaving. */
export function DraftAutosave({ draft }: { draft: DraftContent }): ReactElement | null {
  const { t } = useTranslation(['appealForm', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { hasSaveFailed, saveValues } = useDraftAutosave(draft, useFormContext<AppealValues>());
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
        action={{ label: t('common:retry'), onPress: saveValues }}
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
