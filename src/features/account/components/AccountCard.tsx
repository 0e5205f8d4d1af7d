import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/src/api/generated/sdk';
import { AppText, Card, Column, IconCircle, Row } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';

export function AccountCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();

  return (
    <Card>
      <Row gap="xl">
        <IconCircle icon="person" />
        <Column gap="xxs" isFlexible>
          <AppText variant="subheading">{user.email}</AppText>
          <AppText variant="caption">
            {t('createdAt', { date: formatDate(user.createdAt) })}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
