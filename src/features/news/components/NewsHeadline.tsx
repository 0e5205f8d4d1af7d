import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewsItem } from '@/src/api/generated/sdk';
import { AppText, Column } from '@/src/components/ui';
import { useFormatters } from '@/src/hooks/useFormatters';

interface NewsHeadlineProps {
  item: NewsItem;
  /** `title` is the heading of the item's own screen. */
  variant: 'title' | 'heading' | 'bodyStrong';
}

export function NewsHeadline({ item, variant }: NewsHeadlineProps): ReactElement {
  const { t } = useTranslation('news');
  const { formatDateTime } = useFormatters();

  return (
    <Column gap={variant === 'bodyStrong' ? 'xs' : 'sm'}>
      <AppText variant="chip" color="accent">
        {item.region ?? t('national')}
      </AppText>
      <AppText role={variant === 'title' ? 'heading' : undefined} variant={variant}>
        {item.title}
      </AppText>
      <AppText variant="caption">{formatDateTime(item.publishedAt)}</AppText>
    </Column>
  );
}
