import { type Document, getDocument } from '@/src/api/generated/sdk';
import { isDocument } from '@/src/features/content';
import { type ContentQuery, useContentQuery } from '@/src/features/favorites';
import { useApiClient } from '@/src/hooks/useApiClient';

export function useDocument(documentId: string): ContentQuery<Document> {
  const apiClient = useApiClient();
  return useContentQuery(documentId, isDocument, (signal) =>
    getDocument({ client: apiClient, path: { id: documentId }, signal }),
  );
}
