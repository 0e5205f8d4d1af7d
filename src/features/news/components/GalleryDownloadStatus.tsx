import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/src/components/ui';
import { DownloadProgress } from '@/src/features/content';
import { useServices } from '@/src/hooks/useServices';

import type { GalleryDownload } from '../hooks/useGalleryDownload';

/** Shows the download's progress, or explains the permission that it lacks. */
export function GalleryDownloadStatus({ gallery }: { gallery: GalleryDownload }): ReactElement {
  const { t } = useTranslation(['news', 'common']);
  const { externalLinks } = useServices();

  function openSettings(): void {
    gallery.dismissDenial();
    void externalLinks.openSettings();
  }

  return (
    <>
      <DownloadProgress download={gallery.download} />
      <Dialog
        isVisible={gallery.isPermissionDenied}
        icon="photo-library"
        title={t('download.deniedTitle')}
        message={t('download.deniedMessage')}
        action={{ label: t('common:openSettings'), onPress: openSettings }}
        onClose={gallery.dismissDenial}
      />
    </>
  );
}
