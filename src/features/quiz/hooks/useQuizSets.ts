import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { QuizSetSummary } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useSession } from '@/src/hooks/useSession';

import { getSetsQueryOptions } from '../api/quizQueries';

export function useQuizSets(): UseQueryResult<QuizSetSummary[]> {
  return useQuery(getSetsQueryOptions(useApiClient(), useSession().user?.id));
}
