import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Story } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';

import { getStoriesQueryOptions } from '../api/storyQueries';

export function useStories(): UseQueryResult<Story[]> {
  return useQuery(getStoriesQueryOptions(useApiClient()));
}
