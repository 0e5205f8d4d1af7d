import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Inspection } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';

import { getInspectionQueryOptions } from '../api/inspectionQueries';

export function useInspection(inspectionId: string): UseQueryResult<Inspection> {
  return useQuery(getInspectionQueryOptions(useApiClient(), inspectionId));
}
