import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasProblemCode } from '@/src/api';
import { StaleDataBanner } from '@/src/components/query';
import { Banner } from '@/src/components/ui';

import type { ContentQuery } from '../hooks/useContentQuery';

/** Says that the shown item is a cached copy, or a saved copy of an unpublished item. */
export function ContentStatusBanner({ query }: { query: ContentQuery<unknown> }): ReactElement {
  const { t } = useTranslation('favorites');

  if (query.data && hasProblemCode(query.error, 'not_found')) {
    return <Banner tone="warning" message={t('unpublished')} />;
  }
  return <StaleDataBanner query={query} />;
}
