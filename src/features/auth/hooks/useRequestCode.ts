import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '@/src/hooks/useApiClient';
import { useLanguage } from '@/src/hooks/useLanguage';
import type { SignInDestination } from '@/src/types/routes/auth';

import { requestCode } from '../api/requestCode';
import { writePendingSignIn } from '../storage/pendingSignIn';

/** Sends a code to the given address, and opens the code screen or restarts its countdown. */
export function useRequestCode(
  destination: SignInDestination | undefined,
): UseMutationResult<void, Error, string> {
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const language = useLanguage();

  return useMutation({
    mutationFn: async (email) => {
      const challenge = await requestCode(apiClient, { email, language });
      // The person may have gone back while the request was in flight.
      if (!navigation.isFocused()) {
        return;
      }
      const sentAtMs = Date.now();
      const params = { email, destination, resendAtMs: sentAtMs + challenge.resendAfterSec * 1000 };
      await writePendingSignIn({
        ...params,
        expiresAtMs: sentAtMs + challenge.expiresInSec * 1000,
      });
      navigation.navigate('SignInCode', params);
    },
  });
}
