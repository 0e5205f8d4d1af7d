import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/src/hooks/useServices';

import { useFavorites } from '../hooks/useFavorites';
import { useFavoritesSync } from '../hooks/useFavoritesSync';
import { deleteUnusedFiles } from '../storage/favoriteFiles';

/** Keeps the favorites in memory and current, and deletes their unused files. */
export function FavoritesSync(): null {
  const { fileStorage } = useServices();
  useFavorites();
  useFavoritesSync();

  useEffect(() => {
    void deleteUnusedFiles(fileStorage);
    return focusManager.subscribe((isFocused) => {
      // Not on the way to the background: another app may be about to read one of the files.
      if (isFocused) {
        void deleteUnusedFiles(fileStorage);
      }
    });
  }, [fileStorage]);

  return null;
}
