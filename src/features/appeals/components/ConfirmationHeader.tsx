import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, OutcomeHeader } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';

const OUTCOME_APPEARANCES = {
  sending: { icon: 'outbox', tone: 'info' },
  refused: { icon: 'error-outline', tone: 'danger' },
  submitted: { icon: 'check', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export function ConfirmationHeader({
  outcome,
}: {
  outcome: keyof typeof OUTCOME_APPEARANCES;
}): ReactElement {
  const { t } = useTranslation('appeals');
  return (
    <OutcomeHeader
      title={t(`confirmation.${outcome}.title`)}
      message={t(`confirmation.${outcome}.message`)}
      {...OUTCOME_APPEARANCES[outcome]}
    />
  );
}
