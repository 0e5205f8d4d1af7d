import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DocumentCollection, DocumentList } from '@/src/api/generated/sdk';
import { useApiClient } from '@/src/hooks/useApiClient';

import { getDocumentsQueryOptions } from '../api/documentQueries';

/** Loads a whole collection, so that its tree and its search work offline. */
export function useDocuments(collection: DocumentCollection): UseQueryResult<DocumentList> {
  return useQuery(getDocumentsQueryOptions(useApiClient(), collection));
}
