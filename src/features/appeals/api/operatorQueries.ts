import type { UseQueryOptions } from '@tanstack/react-query';

import { type ApiClient, createPinnedKey } from '@/src/api';
import { getOperator, listTopics, type Operator, type Topic } from '@/src/api/generated/sdk';

export function getTopicsQueryOptions(apiClient: ApiClient): UseQueryOptions<Topic[]> {
  return {
    queryKey: createPinnedKey('topics'),
    queryFn: async () => (await listTopics({ client: apiClient })).data.items,
  };
}

export function getOperatorQueryOptions(apiClient: ApiClient): UseQueryOptions<Operator> {
  return {
    queryKey: createPinnedKey('operator'),
    queryFn: async () => (await getOperator({ client: apiClient })).data,
  };
}
