import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui';
import type { ContentItem } from '@/src/features/content';

import { useFavoriteActions } from '../hooks/useFavoriteActions';
import { useFavorite } from '../hooks/useFavorites';

interface FavoriteButtonProps {
  item: ContentItem;
  fetchedAtMs: number;
}

export function FavoriteButton({ item, fetchedAtMs }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation('favorites');
  const favorite = useFavorite(item.id);
  const { addFavorite, removeFavorite } = useFavoriteActions();

  function toggleFavorite(): void {
    if (favorite) {
      removeFavorite(favorite);
    } else {
      addFavorite({ item, fetchedAtMs, savedAtMs: Date.now() });
    }
  }

  return (
    <IconButton
      icon={favorite ? 'star' : 'star-border'}
      color={favorite ? 'accent' : 'body'}
      label={t(favorite ? 'remove' : 'add')}
      onPress={toggleFavorite}
    />
  );
}
