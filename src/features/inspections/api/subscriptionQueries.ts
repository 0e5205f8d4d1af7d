import { type QueryKey, skipToken, type UseQueryOptions } from '@tanstack/react-query';

import { type ApiClient, createPrivateKey } from '@/src/api';
import { listSubscriptions, type Subscription } from '@/src/api/generated/sdk';

export function createSubscriptionsKey(accountId: string | undefined): QueryKey {
  return createPrivateKey(accountId, 'subscriptions');
}

/** The query is disabled for a guest. */
export function getSubscriptionsQueryOptions(
  apiClient: ApiClient,
  accountId: string | undefined,
): UseQueryOptions<Subscription[]> {
  return {
    queryKey: createSubscriptionsKey(accountId),
    queryFn: accountId
      ? async ({ signal }) => (await listSubscriptions({ client: apiClient, signal })).data.items
      : skipToken,
  };
}
