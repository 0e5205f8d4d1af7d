import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { useOffices } from '@/src/features/offices';
import { useAccountId } from '@/src/hooks/useAccountId';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useServices } from '@/src/hooks/useServices';
import { useSession } from '@/src/hooks/useSession';

import { cacheFiledAppeal } from '../api/appealCache';
import { useAppealList } from '../hooks/useAppealList';
import { useOperator } from '../hooks/useOperator';
import { useTopics } from '../hooks/useTopics';
import { startOutboxScheduler } from '../outbox/startOutboxScheduler';

function AccountAppealsSync(): null {
  const accountId = useAccountId();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { fileStorage, connectivity } = useServices();

  useOffices();
  useTopics();
  useOperator();
  useAppealList();

  useEffect(
    () =>
      startOutboxScheduler({
        accountId,
        apiClient,
        fileStorage,
        connectivity,
        onAppealFiled: (appeal) => cacheFiledAppeal(queryClient, appeal),
      }),
    [accountId, apiClient, connectivity, fileStorage, queryClient],
  );

  return null;
}

/** While someone is signed in, sends their outbox and keeps what the form needs offline cached. */
export function AppealsSync(): ReactElement | null {
  return useSession().user && <AccountAppealsSync />;
}
