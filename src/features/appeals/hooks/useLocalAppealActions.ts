import { useMutation } from '@tanstack/react-query';

import { useToast } from '@/src/components/ui';
import { useAccountId } from '@/src/hooks/useAccountId';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useServices } from '@/src/hooks/useServices';

import type { RefusedAppeal } from '../storage/localAppeal';
import { removeLocalAppeal } from '../storage/localAppealStore';
import { convertToDraft, resendAppeal } from '../storage/transitions';

interface LocalAppealActions {
  resendAppeal: (appealId: string) => void;
  editAppeal: (appeal: RefusedAppeal, onDraftCreated: (draftId: string) => void) => void;
  deleteAppeal: (appealId: string) => void;
  isPending: boolean;
}

/** Each action shows its failure in a toast, and leaves the record as it was. */
export function useLocalAppealActions(): LocalAppealActions {
  const storage = { accountId: useAccountId(), fileStorage: useServices().fileStorage };
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: (error) => showToast(getErrorMessage(error)),
  });

  return {
    resendAppeal: (appealId) => runAction(() => resendAppeal(storage.accountId, appealId)),
    editAppeal: (appeal, onDraftCreated) =>
      runAction(() => convertToDraft(storage, appeal).then(onDraftCreated)),
    deleteAppeal: (appealId) => runAction(() => removeLocalAppeal(storage, appealId)),
    isPending,
  };
}
