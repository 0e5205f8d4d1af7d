import { useQuery } from '@tanstack/react-query';

import { createPrivateKey } from '@/src/api';
import { countUnsentAppeals } from '@/src/features/appeals';
import { countAdditionDrafts } from '@/src/features/tracking';
import { useAccountId } from '@/src/hooks/useAccountId';

interface UnsentCounts {
  /** Drafts of appeals and of additions. */
  draftCount: number;
  outboxCount: number;
}

export function useUnsentCounts(): UnsentCounts | undefined {
  const accountId = useAccountId();
  return useQuery({
    queryKey: createPrivateKey(accountId, 'unsentCounts'),
    queryFn: async () => {
      const { draftCount, outboxCount } = await countUnsentAppeals(accountId);
      return { draftCount: draftCount + (await countAdditionDrafts(accountId)), outboxCount };
    },
    persister: undefined,
  }).data;
}
