import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { QuizSet } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';

import { getSetQueryOptions } from '../api/quizQueries';

export function useQuizSet(setId: string): UseQueryResult<QuizSet> {
  return useQuery(getSetQueryOptions(useApiClient(), setId));
}
