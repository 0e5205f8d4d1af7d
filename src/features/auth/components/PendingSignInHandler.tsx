import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '@/src/hooks/useSession';

import { readPendingSignIn } from '../storage/pendingSignIn';

/** At launch, reopens the code screen that was showing when the OS closed the app. */
export function PendingSignInHandler(): null {
  const navigation = useNavigation();
  const { user } = useSession();

  const resumeSignIn = useEffectEvent(async () => {
    const pendingSignIn = user ? null : await readPendingSignIn();
    if (pendingSignIn) {
      const { email, resendAtMs, destination } = pendingSignIn;
      navigation.navigate('SignIn', { destination });
      navigation.navigate('SignInCode', { email, resendAtMs, destination });
    }
  });

  useEffect(() => {
    void resumeSignIn();
  }, []);

  return null;
}
