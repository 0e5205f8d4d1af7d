import { type ReactElement, useLayoutEffect } from 'react';

import type { ScreenProps } from '@/src/types/routes';

import { DocumentBrowser } from '../components/DocumentBrowser';
import { useDocuments } from '../hooks/useDocuments';

export function DocumentCategoryScreen({
  navigation,
  route,
}: ScreenProps<'DocumentCategory'>): ReactElement {
  const { collection, categoryId } = route.params;
  const title = useDocuments(collection).data?.categories.find(
    ({ id }) => id === categoryId,
  )?.title;

  useLayoutEffect(() => {
    if (title) {
      navigation.setOptions({ title });
    }
  }, [navigation, title]);

  return <DocumentBrowser collection={collection} categoryId={categoryId} />;
}
