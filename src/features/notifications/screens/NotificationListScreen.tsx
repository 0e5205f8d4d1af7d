import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner, usePagingProps } from '@/src/components/query';
import { Column, EmptyState, SkeletonRows } from '@/src/components/ui';

import { NotificationCard } from '../components/NotificationCard';
import { PermissionBanner } from '../components/PermissionBanner';
import { UnreadSummary } from '../components/UnreadSummary';
import { useNotifications } from '../hooks/useNotifications';

export function NotificationListScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { notifications, unreadCount, query } = useNotifications();
  const pagingProps = usePagingProps(query);

  return (
    <ListScreen
      data={notifications}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NotificationCard notification={item} />}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <Column>
          <StaleDataBanner query={query} />
          <PermissionBanner />
          {unreadCount > 0 && <UnreadSummary unreadCount={unreadCount} />}
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<SkeletonRows />}>
          {() => (
            <EmptyState icon="notifications-none" title={t('empty.title')} hint={t('empty.hint')} />
          )}
        </QueryContent>
      }
      {...pagingProps}
    />
  );
}
