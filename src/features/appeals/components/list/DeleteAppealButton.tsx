import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, IconButton } from '@/src/components/ui';

import { useLocalAppealActions } from '../../hooks/useLocalAppealActions';
import type { Draft, RefusedAppeal } from '../../storage/localAppeal';

export function DeleteAppealButton({ appeal }: { appeal: Draft | RefusedAppeal }): ReactElement {
  const { t } = useTranslation(['appeals', 'common']);
  const { deleteAppeal } = useLocalAppealActions();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmDeletion(): void {
    setIsDialogVisible(false);
    deleteAppeal(appeal.id);
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t(`deletion.${appeal.status}.label`)}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon="delete-outline"
        tone="danger"
        title={t(`deletion.${appeal.status}.title`)}
        message={t('deletion.message')}
        action={{ label: t('common:delete'), onPress: confirmDeletion }}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
