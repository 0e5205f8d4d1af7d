import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type DocumentCollection, type DocumentList, listDocuments } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';

/** Loads a whole collection, so that its tree and its search work offline. */
export function useDocuments(collection: DocumentCollection): UseQueryResult<DocumentList> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['documents', collection],
    queryFn: async ({ signal }) =>
      (await listDocuments({ client: apiClient, query: { collection }, signal })).data,
  });
}
