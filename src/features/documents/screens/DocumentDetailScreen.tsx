import { type ReactElement, useLayoutEffect } from 'react';

import { getDocument } from '@/src/api/generated/sdk';
import { QueryPlaceholder } from '@/src/components/query';
import { isDocument } from '@/src/features/content';
import { FavoriteButton, useContentQuery } from '@/src/features/favorites';
import { useApiClient } from '@/src/hooks/useApiClient';
import type { ScreenProps } from '@/src/types/routes';

import { DocumentPage } from '../components/DocumentPage';

export function DocumentDetailScreen({
  navigation,
  route,
}: ScreenProps<'DocumentDetail'>): ReactElement {
  const { documentId } = route.params;
  const apiClient = useApiClient();
  const query = useContentQuery(documentId, isDocument, (signal) =>
    getDocument({ client: apiClient, path: { id: documentId }, signal }),
  );
  const { data: document, dataUpdatedAt, error } = query;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => document && <FavoriteButton item={document} fetchedAtMs={dataUpdatedAt} />,
    });
  }, [navigation, document, dataUpdatedAt]);

  return document ? (
    <DocumentPage document={document} query={query} />
  ) : (
    <QueryPlaceholder query={query} />
  );
}
