import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, ErrorText, Row } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';

import { useMarkRead } from '../hooks/useMarkRead';

export function UnreadSummary({ unreadCount }: { unreadCount: number }): ReactElement {
  const { t } = useTranslation('notifications');
  const getErrorMessage = useErrorMessage();
  const { mutate: markRead, isPending, error } = useMarkRead();

  return (
    <>
      <Row gap="xxs" isSpread isWrapping>
        <AppText variant="subheading">{t('unreadCount', { count: unreadCount })}</AppText>
        <Button
          variant="text"
          label={t('markAllRead')}
          isLoading={isPending}
          onPress={() => markRead({})}
        />
      </Row>
      <ErrorText message={error ? getErrorMessage(error) : undefined} />
    </>
  );
}
