import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '@/src/components/ui';

export function DeleteAdditionButton({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation(['appeals', 'common']);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <Button
        variant="text"
        label={t('deletion.draft.label')}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon="delete-outline"
        tone="danger"
        title={t('deletion.draft.title')}
        message={t('deletion.message')}
        action={{ label: t('common:delete'), onPress: onConfirm }}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
