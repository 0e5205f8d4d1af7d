import { useNavigation } from '@react-navigation/native';
import {
  type MutationKey,
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Appeal } from '@/src/api/generated/sdk';
import { useToast } from '@/src/components/ui';
import { createAppealsKey } from '@/src/features/appeals';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useServices } from '@/src/hooks/useServices';

import { sendAddition, type UploadProgress } from '../api/sendAddition';
import type { AdditionDraft } from '../rules/additionDraft';
import type { AdditionDraftState } from './useAdditionDraft';

interface AdditionSending {
  mutation: UseMutationResult<void, Error, AdditionDraft>;
  /** Describes the latest upload, also after it has failed. */
  progress: UploadProgress | null;
}

function createSendKey(appealId: string): MutationKey {
  return ['sendAddition', appealId];
}

/** A send continues after its screen has closed. */
export function useIsSendingAddition(appealId: string): boolean {
  return useIsMutating({ mutationKey: createSendKey(appealId) }) > 0;
}

/** Closes the calling screen after a success, unless another screen has replaced or covered it. */
export function useSendAddition(
  { id: appealId, userId, registrationNo }: Appeal,
  { saveDraft, deleteDraft }: AdditionDraftState,
): AdditionSending {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { fileStorage } = useServices();
  const showToast = useToast();
  const [progress, setProgress] = useState<UploadProgress | null>(null);

  const mutation = useMutation({
    mutationKey: createSendKey(appealId),
    mutationFn: async (draft: AdditionDraft) => {
      setProgress(null);
      await sendAddition(draft, {
        apiClient,
        fileStorage,
        appealId,
        saveRemainder: saveDraft,
        onProgress: setProgress,
      });
      await deleteDraft();
    },
    onSuccess: () => {
      showToast(t('addition.sent'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    onError: () => {
      // A focused form shows the failure itself.
      if (!navigation.isFocused()) {
        showToast(t('addition.failedInBackground', { registrationNo }));
      }
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: createAppealsKey(userId) }),
  });

  return { mutation, progress };
}
