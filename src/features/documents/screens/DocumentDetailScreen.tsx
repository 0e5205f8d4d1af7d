import { type ReactElement, useLayoutEffect } from 'react';

import { QueryPlaceholder } from '@/src/components/query';
import { FavoriteButton } from '@/src/features/favorites';
import type { ScreenProps } from '@/src/types/routes';

import { DocumentPage } from '../components/DocumentPage';
import { useDocument } from '../hooks/useDocument';

export function DocumentDetailScreen({
  navigation,
  route,
}: ScreenProps<'DocumentDetail'>): ReactElement {
  const query = useDocument(route.params.documentId);
  const { data: document, dataUpdatedAt } = query;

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
