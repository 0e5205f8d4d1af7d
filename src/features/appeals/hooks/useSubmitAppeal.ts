import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountId } from '@/src/hooks/useAccountId';
import type { RootNavigation } from '@/src/types/routes';

import type { AppealValues, DraftContent } from '../storage/localAppeal';
import { submitDraft } from '../storage/transitions';

/** Puts the draft in the outbox and opens the confirmation. It makes no request. */
export function useSubmitAppeal({
  id,
  type,
}: DraftContent): UseMutationResult<void, Error, AppealValues> {
  const accountId = useAccountId();
  const navigation = useNavigation<RootNavigation>();
  return useMutation({
    mutationFn: (values) => submitDraft(accountId, { id, type, values }),
    onSuccess: () => navigation.replace('AppealConfirmation', { appealId: id }),
  });
}
