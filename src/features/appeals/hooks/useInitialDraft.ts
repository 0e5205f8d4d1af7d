import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAccountId } from '@/src/hooks/useAccountId';
import { useSession } from '@/src/hooks/useSession';
import type { AppealsRoutes } from '@/src/types/routes/appeals';

import { createInitialValues } from '../rules/initialValues';
import type { DraftContent } from '../storage/localAppeal';
import { listLocalAppeals } from '../storage/localAppealStore';

/** Reads the stored draft once, or starts a new one. Gives null if `draftId` names no draft. */
export function useInitialDraft({
  type,
  draftId,
  prefill,
}: AppealsRoutes['AppealForm']): UseQueryResult<DraftContent | null> {
  const accountId = useAccountId();
  const accountEmail = useSession().user?.email ?? '';
  const [newDraftId] = useState(() => randomUUID());

  return useQuery<DraftContent | null>({
    queryKey: ['draft', accountId, draftId ?? newDraftId],
    queryFn: async () => {
      const localAppeals = await listLocalAppeals(accountId);
      return localAppeals.find(({ id, status }) => id === draftId && status === 'draft') ?? null;
    },
    initialData: draftId
      ? undefined
      : { id: newDraftId, type, values: createInitialValues(type, accountEmail, prefill) },
    staleTime: 'static',
    gcTime: 0,
    persister: undefined,
  });
}
