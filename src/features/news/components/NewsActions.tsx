import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaItem, NewsItem } from '@/src/api/generated/sdk';
import { IconButton, useToast } from '@/src/components/ui';
import { FavoriteButton } from '@/src/features/favorites';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useServices } from '@/src/hooks/useServices';

interface NewsActionsProps {
  item: NewsItem;
  fetchedAtMs: number;
  onDownload: (mediaItems: MediaItem[]) => void;
}

export function NewsActions({ item, fetchedAtMs, onDownload }: NewsActionsProps): ReactElement {
  const { t } = useTranslation('news');
  const { sharing } = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  function shareItem(): void {
    sharing
      .shareLink({ title: item.title, url: item.shareUrl })
      .catch((error: unknown) => showToast(getErrorMessage(error)));
  }

  return (
    <>
      <IconButton
        icon="file-download"
        label={t('download.action')}
        onPress={() => onDownload(item.media)}
      />
      <IconButton icon="share" label={t('detail.share')} onPress={shareItem} />
      <FavoriteButton item={item} fetchedAtMs={fetchedAtMs} />
    </>
  );
}
