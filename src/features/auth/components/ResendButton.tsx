import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui';
import { useRemainingSeconds } from '@/src/hooks/useRemainingSeconds';

interface ResendButtonProps {
  resendAtMs: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAtMs, isLoading, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const seconds = useRemainingSeconds(resendAtMs);

  return (
    <Button
      variant="text"
      label={seconds > 0 ? t('code.resendCountdown', { seconds }) : t('code.resend')}
      isDisabled={seconds > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
