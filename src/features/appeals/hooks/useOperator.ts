import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Operator } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';

import { getOperatorQueryOptions } from '../api/operatorQueries';

/** Returns the operator's name, consent text and privacy notice. */
export function useOperator(): UseQueryResult<Operator> {
  return useQuery(getOperatorQueryOptions(useApiClient()));
}
