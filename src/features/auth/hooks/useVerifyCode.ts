import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { verifySignInCode } from '@/src/api/generated/sdk';
import { useLanguage } from '@/src/hooks/useLanguage';
import { useSession } from '@/src/hooks/useSession';
import type { SignInDestination } from '@/src/types/routes/auth';

import { getRoutesAfterSignIn } from '../rules/sessionRoutes';

/** Exchanges the given code for a session, and leaves the sign-in screens for `destination`. */
export function useVerifyCode(
  email: string,
  destination: SignInDestination | undefined,
): UseMutationResult<void, Error, string> {
  const navigation = useNavigation();
  const { apiClient, startSession } = useSession();
  const language = useLanguage();

  return useMutation({
    mutationFn: async (code) => {
      const body = { email, code, language };
      const { data: session } = await verifySignInCode({ client: apiClient, body });
      await startSession(session);
      navigation.dispatch((state) =>
        CommonActions.reset({
          routes: getRoutesAfterSignIn(state.routes, session.user.id, destination),
        }),
      );
    },
  });
}
