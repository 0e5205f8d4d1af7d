import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaItem } from '@/src/api/generated/sdk';
import { useToast } from '@/src/components/ui';
import { type Download, useDownload } from '@/src/features/content';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useServices } from '@/src/hooks/useServices';

import { saveToGallery } from '../api/saveToGallery';

export interface GalleryDownload {
  download: Download;
  isPermissionDenied: boolean;
  saveMedia: (mediaItems: readonly MediaItem[]) => void;
  dismissDenial: () => void;
}

export function useGalleryDownload(): GalleryDownload {
  const { t } = useTranslation('news');
  const apiClient = useApiClient();
  const { fileStorage, mediaLibrary } = useServices();
  const showToast = useToast();
  const download = useDownload();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  function saveMedia(mediaItems: readonly MediaItem[]): void {
    download.startDownload(async (options) => {
      if (await mediaLibrary.requestPermission()) {
        await saveToGallery({ apiClient, fileStorage, mediaLibrary }, mediaItems, options);
        showToast(t('download.saved', { count: mediaItems.length }));
      } else {
        setIsPermissionDenied(true);
      }
    });
  }

  return {
    download,
    isPermissionDenied,
    saveMedia,
    dismissDenial: () => setIsPermissionDenied(false),
  };
}
