import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/src/api';
import { type DocumentCollection, type DocumentList, listDocuments } from '@/src/api/generated/sdk';

export function getDocumentsQueryOptions(
  apiClient: ApiClient,
  collection: DocumentCollection,
): UseQueryOptions<DocumentList> {
  return {
    queryKey: ['documents', collection],
    queryFn: async ({ signal }) =>
      (await listDocuments({ client: apiClient, query: { collection }, signal })).data,
  };
}
