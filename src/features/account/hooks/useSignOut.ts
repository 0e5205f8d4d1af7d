import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deletePushToken, signOut, signOutEverywhere } from '@/src/api/generated/sdk';
import { useSession } from '@/src/hooks/useSession';

export type SignOutScope = 'thisDevice' | 'allDevices';

export function useSignOut(scope: SignOutScope): UseMutationResult<void, Error, void> {
  const { apiClient: client, endSession } = useSession();

  // The local session ends first, so that signing out works offline too.
  async function signOutOnThisDevice(): Promise<void> {
    await endSession('signedOut');
    await deletePushToken({ client }).finally(() => signOut({ client }));
  }

  async function signOutOnAllDevices(): Promise<void> {
    await signOutEverywhere({ client });
    await endSession('signedOut');
  }

  return useMutation({
    mutationFn: scope === 'thisDevice' ? signOutOnThisDevice : signOutOnAllDevices,
  });
}
