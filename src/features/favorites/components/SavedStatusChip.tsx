import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/src/components/ui';

import { useIsSavingFavorites } from '../hooks/useFavoriteActions';
import { useFavorite } from '../hooks/useFavorites';

/** Says whether a favorite opens offline. Renders nothing for any other item. */
export function SavedStatusChip({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation('favorites');
  const favorite = useFavorite(itemId);
  const isSaving = useIsSavingFavorites();

  if (!favorite) {
    return null;
  }
  if (favorite.isSaved) {
    return <Chip tone="success" icon="offline-pin" label={t('status.saved')} />;
  }
  if (isSaving) {
    return <Chip tone="info" icon="downloading" label={t('status.saving')} />;
  }
  return <Chip tone="warning" icon="cloud-off" label={t('status.notSaved')} />;
}
