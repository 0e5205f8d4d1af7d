import { useNavigation, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useSession } from '@/src/hooks/useSession';
import type { RootNavigation } from '@/src/types/routes';

/** Renders a private screen while signed in. A guest who opens it is sent to Sign in. */
export function SignInGuard({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const { name, params } = useRoute();
  const { user } = useSession();
  const [wasOpenedByGuest] = useState(user === null);

  useEffect(() => {
    if (wasOpenedByGuest) {
      navigation.replace('SignIn', { destination: { name, params } });
    }
  }, [wasOpenedByGuest, navigation, name, params]);

  return user && children;
}
