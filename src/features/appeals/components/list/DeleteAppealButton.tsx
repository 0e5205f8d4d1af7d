import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, IconButton } from '@/src/components/ui';

import { useLocalAppealActions } from '../../hooks/useLocalAppealActions';
import type { Draft, RefusedAppeal } from '../../storage/localAppeal';

export function DeleteAppealButton({ appeal }: { appeal: Draft | RefusedAppeal }): ReactElement {
  const { t } = useTranslation(['appeals', 'common']);
  const { deleteAppeal } = useLocalAppealActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAppeal(appeal.id);
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t(`deletion.${appeal.status}.label`)}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        icon="delete-outline"
        tone="danger"
        title={t(`deletion.${appeal.status}.title`)}
        message={t('deletion.message')}
        action={{ label: t('common:delete'), onPress: confirmDeletion }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
