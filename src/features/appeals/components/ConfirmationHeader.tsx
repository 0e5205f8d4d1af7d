import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Column, IconCircle, type IconName } from '@/src/components/ui';
import type { Tone } from '@/src/constants/theme';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { useStyles } from '../styles/ConfirmationHeader.styles';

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
  const styles = useStyles();
  const title = t(`confirmation.${outcome}.title`);
  useAnnouncement(title);

  return (
    <Column gap="lg" style={styles.header}>
      <IconCircle size="large" {...OUTCOME_APPEARANCES[outcome]} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText align="center">{t(`confirmation.${outcome}.message`)}</AppText>
    </Column>
  );
}
