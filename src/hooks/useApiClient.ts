import type { ApiClient } from '@/src/api';

import { useSession } from './useSession';

export function useApiClient(): ApiClient {
  return useSession().apiClient;
}
