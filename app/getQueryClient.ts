import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient } from '@/src/api';
import type { FileStorage } from '@/src/services';

const queryClients = new WeakMap<FileStorage, QueryClient>();

/** The screens and the background task can run in one process, and then share one cache. */
export function getQueryClient(fileStorage: FileStorage): QueryClient {
  const queryClient = queryClients.get(fileStorage) ?? createQueryClient(fileStorage);
  queryClients.set(fileStorage, queryClient);
  return queryClient;
}
