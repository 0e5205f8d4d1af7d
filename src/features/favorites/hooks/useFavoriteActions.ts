import { useIsFetching, useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/ui';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useServices } from '@/src/hooks/useServices';

import { saveFavoriteFiles } from '../storage/favoriteFiles';
import { deleteRecord, type FavoriteRecord, writeRecord } from '../storage/favoriteRecords';
import { useReloadFavorites } from './useFavorites';
import { SYNC_KEY } from './useFavoritesSync';

const ADD_KEY = ['favorites', 'add'];

interface FavoriteActions {
  addFavorite: (record: FavoriteRecord) => void;
  /** Offers Undo. */
  removeFavorite: (record: FavoriteRecord) => void;
}

export function useFavoriteActions(): FavoriteActions {
  const { t } = useTranslation(['favorites', 'common']);
  const apiClient = useApiClient();
  const { fileStorage } = useServices();
  const reloadFavorites = useReloadFavorites();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  const { mutate: addFavorite } = useMutation({
    mutationKey: ADD_KEY,
    mutationFn: async (record: FavoriteRecord) => {
      await writeRecord(fileStorage, record);
      await reloadFavorites();
      await saveFavoriteFiles({ apiClient, fileStorage }, record.item);
    },
    onError: (error) => showToast(t('saveFailed', { reason: getErrorMessage(error) })),
    onSettled: reloadFavorites,
  });

  const { mutate: removeFavorite } = useMutation({
    mutationFn: (record: FavoriteRecord) => deleteRecord(fileStorage, record.item.id),
    onSuccess: (_result, record) =>
      showToast(t('removed'), { label: t('common:undo'), onPress: () => addFavorite(record) }),
    onError: (error) => showToast(getErrorMessage(error)),
    onSettled: reloadFavorites,
  });

  return { addFavorite, removeFavorite };
}

/** Returns whether the files of any favorite are being fetched. */
export function useIsSavingFavorites(): boolean {
  return useIsMutating({ mutationKey: ADD_KEY }) + useIsFetching({ queryKey: SYNC_KEY }) > 0;
}
