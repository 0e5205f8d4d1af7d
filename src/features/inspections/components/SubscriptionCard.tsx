import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, IconCircle, Row } from '@/src/components/ui';
import { useGuardedNavigate } from '@/src/hooks/useGuardedNavigate';
import { useSession } from '@/src/hooks/useSession';

import { useSubscriptionChange } from '../hooks/useSubscriptionChange';
import { useSubscriptions } from '../hooks/useSubscriptions';

export function SubscriptionCard({ taxId }: { taxId: string }): ReactElement {
  const { t } = useTranslation('inspections');
  const { user } = useSession();
  const navigate = useGuardedNavigate();
  const subscriptions = useSubscriptions();
  const { creation, deletion } = useSubscriptionChange();
  const isSubscribed = subscriptions.data?.some((subscription) => subscription.taxId === taxId);

  function toggleSubscription(): void {
    if (!user) {
      navigate('Subscriptions', { taxId });
    } else if (isSubscribed) {
      deletion.mutate(taxId);
    } else {
      creation.mutate(taxId);
    }
  }

  return (
    <Card>
      <Row gap="xl">
        <IconCircle
          icon={isSubscribed ? 'notifications-active' : 'notifications-none'}
          tone={isSubscribed ? 'success' : 'accent'}
        />
        <AppText>
          {t(isSubscribed ? 'subscriptions.active' : 'subscriptions.offer', { taxId })}
        </AppText>
      </Row>
      <Button
        isCompact
        variant="secondary"
        label={t(isSubscribed ? 'subscriptions.unsubscribe' : 'subscriptions.subscribe')}
        isLoading={subscriptions.isLoading || creation.isPending || deletion.isPending}
        onPress={toggleSubscription}
      />
    </Card>
  );
}
