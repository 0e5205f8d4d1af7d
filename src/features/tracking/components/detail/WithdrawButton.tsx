import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { Button, Dialog, ErrorText } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

import { useWithdrawAppeal } from '../../hooks/useWithdrawAppeal';

export function WithdrawButton({ appeal }: { appeal: Appeal }): ReactElement {
  const { t } = useTranslation('tracking');
  const getErrorMessage = useErrorMessage();
  const { mutate, reset, isPending, error } = useWithdrawAppeal(appeal);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    // A sent request cannot be cancelled, so the dialog stays until its result is known.
    if (isPending) return;
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('withdrawal.label')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        tone="danger"
        title={t('withdrawal.title')}
        message={t('withdrawal.message')}
        action={{ label: t('withdrawal.confirm'), isLoading: isPending, onPress: mutate }}
        onClose={closeDialog}
      >
        <ErrorText message={error ? getErrorMessage(error) : undefined} />
      </Dialog>
    </>
  );
}
