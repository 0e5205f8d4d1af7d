import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { useAppealList } from '@/src/features/appeals';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useSession } from '@/src/hooks/useSession';

import { cacheTimelines } from '../api/timelineCache';

function AccountTimelineSync(): null {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt } = useAppealList().query;

  useEffect(() => {
    const abortController = new AbortController();
    const options = { apiClient, queryClient, signal: abortController.signal };
    // After a failure, the list's next load changes `dataUpdatedAt` and so repeats the attempt.
    cacheTimelines(data?.pages[0]?.items ?? [], options).catch(() => undefined);
    return () => abortController.abort();
  }, [apiClient, data, dataUpdatedAt, queryClient]);

  return null;
}

/** Stores the timelines of the first page of appeals, so that one never opened is whole offline. */
export function TimelineSync(): ReactElement | null {
  return useSession().user && <AccountTimelineSync />;
}
