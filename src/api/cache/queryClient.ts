import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { onlineManager, QueryClient } from '@tanstack/react-query';

import type { FileStorage } from '@/src/services';

import { isRetryableError } from '../errors';
import { createQueryFileStorage } from './queryFileStorage';

/** Change it when a cached response's shape changes incompatibly; stored queries are dropped. */
const CACHE_FORMAT_VERSION = '1';
const MAX_RETRY_COUNT = 1;

export function createQueryClient(fileStorage: FileStorage): QueryClient {
  const persister = experimental_createQueryPersister({
    storage: createQueryFileStorage(
      fileStorage,
      (queryKey) => queryClient.getQueryState(queryKey) !== undefined,
    ),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
  });

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        // The connectivity state can be wrong, so it never pauses a request.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && isRetryableError(error) && onlineManager.isOnline(),
      },
      mutations: { networkMode: 'always' },
    },
  });

  // The persister stores fetched data only; this also stores the result of `setQueryData`.
  queryClient.getQueryCache().subscribe((event) => {
    const isManualUpdate =
      event.type === 'updated' && event.action.type === 'success' && event.action.manual;
    if (isManualUpdate && event.query.options.persister) {
      void persister.persistQuery(event.query);
    }
  });

  return queryClient;
}
