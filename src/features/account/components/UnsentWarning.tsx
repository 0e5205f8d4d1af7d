import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createPrivateKey } from '@/src/api';
import { Banner } from '@/src/components/ui';
import { countUnsentAppeals } from '@/src/features/appeals';
import { countAdditionDrafts } from '@/src/features/tracking';
import { useAccountId } from '@/src/hooks/useAccountId';

/** Counts the drafts and unsent appeals above `consequence`. Renders nothing if there are none. */
export function UnsentWarning({ consequence }: { consequence: string }): ReactElement | null {
  const { t } = useTranslation('account');
  const accountId = useAccountId();
  const { data: counts } = useQuery({
    queryKey: createPrivateKey(accountId, 'unsentCounts'),
    queryFn: async () => {
      const { draftCount, outboxCount } = await countUnsentAppeals(accountId);
      return { draftCount: draftCount + (await countAdditionDrafts(accountId)), outboxCount };
    },
    persister: undefined,
  });

  const countTexts = [
    counts?.outboxCount && t('unsent.appeals', { count: counts.outboxCount }),
    counts?.draftCount && t('unsent.drafts', { count: counts.draftCount }),
  ].filter(Boolean);

  if (countTexts.length === 0) {
    return null;
  }
  return <Banner tone="warning" title={countTexts.join(', ')} message={consequence} />;
}
