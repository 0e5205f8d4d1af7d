import { useQuery } from '@tanstack/react-query';

import { createPrivateKey } from '@/src/api';
import { getCurrentUser, updateCurrentUser } from '@/src/api/generated/sdk';
import { useLanguage } from '@/src/hooks/useLanguage';
import { useSession } from '@/src/hooks/useSession';

/**
 * Refreshes the stored user, and sets the account's mail language to the app's. As a query it runs
 * again on reconnect and foreground, which is also how the app detects that its session has ended.
 */
export function useAccountSync(): void {
  const { user, apiClient, updateUser } = useSession();
  const language = useLanguage();

  useQuery({
    queryKey: createPrivateKey(user?.id, 'accountSync', language),
    queryFn: async ({ signal }) => {
      let response = await getCurrentUser({ client: apiClient, signal });
      if (response.data.language !== language) {
        response = await updateCurrentUser({ client: apiClient, signal, body: { language } });
      }
      await updateUser(response.data);
      return response.data;
    },
    enabled: user !== null,
    persister: undefined,
  });
}
