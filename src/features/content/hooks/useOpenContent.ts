import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { createContentKey } from '../api/contentKeys';
import { type ContentItem, isDocument } from '../rules/contentItem';

/** A list's item has every field, so its screen opens at once, and offline. */
export function useOpenContent(): (item: ContentItem, fetchedAtMs: number) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return (item, fetchedAtMs) => {
    const queryKey = createContentKey(item.id);
    if (fetchedAtMs > (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0)) {
      queryClient.setQueryData(queryKey, item, { updatedAt: fetchedAtMs });
    }
    if (isDocument(item)) {
      navigation.navigate('DocumentDetail', { documentId: item.id });
    } else {
      navigation.navigate('NewsDetail', { newsId: item.id });
    }
  };
}
