import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Subscription } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useSession } from '@/src/hooks/useSession';

import { getSubscriptionsQueryOptions } from '../api/subscriptionQueries';

export function useSubscriptions(): UseQueryResult<Subscription[]> {
  return useQuery(getSubscriptionsQueryOptions(useApiClient(), useSession().user?.id));
}
