import { useSession } from './useSession';

/** For components that render only while signed in, such as a `requiresSignIn` screen. */
export function useAccountId(): string {
  const { user } = useSession();
  if (!user) {
    throw new Error('useAccountId was called with no signed-in user');
  }
  return user.id;
}
