import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deletePushToken, signOut, signOutEverywhere } from '@/src/api/generated/sdk';
import { useSession } from '@/src/hooks/useSession';

export type SignOutScope = 'thisDevice' | 'allDevices';

export function useSignOut(scope: SignOutScope): UseMutationResult<void, Error, void> {
  const { apiClient, endSession } = useSession();

  // The local session ends first, so that signing out works offline too.
  async function signOutOnThisDevice(): Promise<void> {
    await endSession('signedOut');
    await deletePushToken({ client: apiClient }).finally(() => signOut({ client: apiClient }));
  }

  async function signOutOnAllDevices(): Promise<void> {
    await signOutEverywhere({ client: apiClient });
    await endSession('signedOut');
  }

  return useMutation({
    mutationFn: scope === 'thisDevice' ? signOutOnThisDevice : signOutOnAllDevices,
  });
}
