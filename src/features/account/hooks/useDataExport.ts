import { useMutation, useMutationState } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { getAuthHeaders, getPrivateCacheDirectory } from '@/src/api';
import { type ExportAccountDataData, getCurrentUser } from '@/src/api/generated/sdk';
import { useToast } from '@/src/components/ui';
import { useAccountId } from '@/src/hooks/useAccountId';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useServices } from '@/src/hooks/useServices';
import type { FilePath } from '@/src/services';

interface DataExport {
  isExporting: boolean;
  error: Error | null;
  startExport: () => void;
}

/**
 * Downloads the account's archive, and copies it to a directory that the person picks.
 * The state is that of the latest export, whichever screen started it.
 */
export function useDataExport(): DataExport {
  const { t } = useTranslation('account');
  const apiClient = useApiClient();
  const { fileStorage, sharing } = useServices();
  const showToast = useToast();

  async function exportData(): Promise<void> {
    // The download bypasses the API client, so this request is what detects an ended session.
    const { data: user } = await getCurrentUser({ client: apiClient });
    const fileName = `otklik-${dayjs().format('YYYY-MM-DD')}.zip`;
    const path: FilePath = `${getPrivateCacheDirectory(user.id)}/${fileName}`;
    const url = apiClient.buildUrl<ExportAccountDataData>({ url: '/me/export' });

    await fileStorage.downloadFile({ url, path, headers: getAuthHeaders(apiClient) });
    const isSaved = await sharing
      .exportFile({ path, mimeType: 'application/zip', title: fileName })
      .finally(() => fileStorage.deletePath(path));
    if (isSaved) {
      showToast(t('export.saved'));
    }
  }

  const mutationKey = ['dataExport', useAccountId()];
  const { mutate: startExport } = useMutation({ mutationKey, mutationFn: exportData });
  const latestExport = useMutationState({ filters: { mutationKey } }).at(-1);
  return {
    isExporting: latestExport?.status === 'pending',
    error: latestExport?.error ?? null,
    startExport,
  };
}
