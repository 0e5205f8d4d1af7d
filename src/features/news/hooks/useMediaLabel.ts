import { useTranslation } from 'react-i18next';

import type { MediaItem, NewsItem } from '@/src/api/generated/sdk';

/** Returns a function that names one of `item.media`, such as "Photo 2 of 4". */
export function useMediaLabel(item: NewsItem): (media: MediaItem) => string {
  const { t } = useTranslation('news');
  return (media) =>
    t(`gallery.${media.kind}`, { number: item.media.indexOf(media) + 1, total: item.media.length });
}
