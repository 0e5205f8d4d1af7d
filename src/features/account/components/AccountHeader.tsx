import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/src/api/generated/sdk';
import { AppText, Card, Column, IconCircle } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';

import { useStyles } from '../styles/AccountHeader.styles';

export function AccountHeader({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { formatDate } = useFormatters();

  return (
    <Card style={styles.card}>
      <IconCircle icon="person" size="large" />
      <Column gap="xxs" style={styles.texts}>
        <AppText variant="subheading" align="center">
          {user.email}
        </AppText>
        <AppText variant="caption" align="center">
          {t('createdAt', { date: formatDate(user.createdAt) })}
        </AppText>
      </Column>
    </Card>
  );
}
