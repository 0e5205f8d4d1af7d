import { type ReactElement, useLayoutEffect } from 'react';

import { getDocument } from '@/src/api/generated/sdk';
import { ScrollScreen } from '@/src/components/layout';
import { QueryErrorState } from '@/src/components/query';
import { SkeletonCards } from '@/src/components/ui';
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

  if (document) {
    return <DocumentPage document={document} query={query} />;
  }
  return (
    <ScrollScreen>
      {error ? (
        <QueryErrorState error={error} onRetry={query.refetch} />
      ) : (
        <SkeletonCards count={2} />
      )}
    </ScrollScreen>
  );
}
