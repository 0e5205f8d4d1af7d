import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Leaderboard } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useSession } from '@/src/hooks/useSession';

import { getLeaderboardQueryOptions } from '../api/quizQueries';

export function useLeaderboard(): UseQueryResult<Leaderboard> {
  return useQuery(getLeaderboardQueryOptions(useApiClient(), useSession().user?.id));
}
