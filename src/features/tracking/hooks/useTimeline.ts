import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Appeal } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';

import { getTimelineQueryOptions, type Timeline } from '../api/timelineQueries';

export function useTimeline(appeal: Appeal): UseQueryResult<Timeline> {
  return useQuery(getTimelineQueryOptions(useApiClient(), appeal));
}
