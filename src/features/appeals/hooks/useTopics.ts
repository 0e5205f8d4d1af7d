import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Topic } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';

import { getTopicsQueryOptions } from '../api/operatorQueries';

export function useTopics(): UseQueryResult<Topic[]> {
  return useQuery(getTopicsQueryOptions(useApiClient()));
}
