import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui';

import { useUnsentCounts } from '../hooks/useUnsentCounts';

/** Counts the drafts and unsent appeals above `consequence`. Renders nothing if there are none. */
export function UnsentWarning({ consequence }: { consequence: string }): ReactElement | null {
  const { t } = useTranslation('account');
  const counts = useUnsentCounts();

  const countTexts = [
    counts?.outboxCount && t('unsent.appeals', { count: counts.outboxCount }),
    counts?.draftCount && t('unsent.drafts', { count: counts.draftCount }),
  ].filter(Boolean);

  if (countTexts.length === 0) {
    return null;
  }
  return <Banner tone="warning" title={countTexts.join(', ')} message={consequence} />;
}
