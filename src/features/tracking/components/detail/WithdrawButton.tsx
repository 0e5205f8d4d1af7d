import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { Button, Dialog, ErrorText } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

import { useWithdrawAppeal } from '../../hooks/useWithdrawAppeal';

export function WithdrawButton({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation('tracking');
  const getErrorMessage = useErrorMessage();
  const withdrawal = useWithdrawAppeal(appeal);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function closeDialog(): void {
    // A sent request cannot be cancelled, so the dialog stays until its result is known.
    if (withdrawal.isPending) {
      return;
    }
    setIsDialogVisible(false);
    withdrawal.reset();
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('withdrawal.label')}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon="undo"
        tone="danger"
        title={t('withdrawal.title')}
        message={t('withdrawal.message')}
        action={{
          label: t('withdrawal.confirm'),
          isLoading: withdrawal.isPending,
          onPress: withdrawal.mutate,
        }}
        onClose={closeDialog}
      >
        <ErrorText message={withdrawal.error ? getErrorMessage(withdrawal.error) : undefined} />
      </Dialog>
    </>
  );
}
