import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/src/components/layout';
import { QueryContent, StaleDataBanner } from '@/src/components/query';
import { Column, EmptyState, SkeletonCards } from '@/src/components/ui';
import type { ScreenProps } from '@/src/types/routes';

import { SubscriptionForm } from '../components/SubscriptionForm';
import { SubscriptionRow } from '../components/SubscriptionRow';
import { useSubscriptions } from '../hooks/useSubscriptions';

export function SubscriptionsScreen({ route }: ScreenProps<'Subscriptions'>): ReactElement {
  const { t } = useTranslation('inspections');
  const subscriptions = useSubscriptions();

  return (
    <ListScreen
      data={subscriptions.data}
      keyExtractor={(subscription) => subscription.taxId}
      renderItem={({ item }) => <SubscriptionRow subscription={item} />}
      onRefresh={subscriptions.refetch}
      ListHeaderComponent={
        <Column gap="xl">
          <StaleDataBanner query={subscriptions} />
          <SubscriptionForm initialTaxId={route.params?.taxId} />
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={subscriptions} skeleton={<SkeletonCards count={2} />}>
          {() => (
            <EmptyState
              icon="notifications-none"
              title={t('subscriptions.emptyTitle')}
              hint={t('subscriptions.emptyHint')}
            />
          )}
        </QueryContent>
      }
    />
  );
}
