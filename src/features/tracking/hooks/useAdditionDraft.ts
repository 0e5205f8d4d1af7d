import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { createPrivateKey } from '@/src/api';
import type { Appeal } from '@/src/api/generated/sdk';
import { useServices } from '@/src/hooks/useServices';

import { type AdditionDraft, createEmptyDraft } from '../rules/additionDraft';
import {
  getAdditionDirectory,
  readAdditionDraft,
  writeAdditionDraft,
} from '../storage/additionDraftStore';

export interface AdditionDraftState {
  draftQuery: UseQueryResult<AdditionDraft>;
  hasSaveFailed: boolean;
  /** Never rejects: a failure sets `hasSaveFailed`, and the draft stays in memory. */
  saveDraft: (draft: AdditionDraft) => Promise<void>;
  deleteDraft: () => Promise<void>;
}

export function useAdditionDraft(appeal: Appeal): AdditionDraftState {
  const queryClient = useQueryClient();
  const { fileStorage } = useServices();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const queryKey = createPrivateKey(appeal.userId, 'additionDraft', appeal.id);
  const draftQuery = useQuery({
    queryKey,
    queryFn: () => readAdditionDraft(appeal),
    staleTime: 'static',
    persister: undefined,
  });

  function saveDraft(draft: AdditionDraft): Promise<void> {
    // A send can finish after sign-out, and must not recreate the removed query.
    queryClient.setQueryData<AdditionDraft>(queryKey, (cachedDraft) => cachedDraft && draft);
    return writeAdditionDraft(appeal, draft).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  async function deleteDraft(): Promise<void> {
    await saveDraft(createEmptyDraft());
    await fileStorage.deletePath(getAdditionDirectory(appeal));
  }

  return { draftQuery, hasSaveFailed, saveDraft, deleteDraft };
}
