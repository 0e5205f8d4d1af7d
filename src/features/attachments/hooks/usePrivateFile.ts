import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAuthHeaders } from '@/src/api';
import { useToast } from '@/src/components/ui';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useServices } from '@/src/hooks/useServices';
import type { DocumentFile } from '@/src/services';

import { type FilePreview, useFilePreview } from './useFilePreview';

type FileAction = 'open' | 'save' | 'share';

interface PrivateFile {
  runAction: (action: FileAction) => void;
  /** The action that is waiting for the download. */
  pendingAction: FileAction | undefined;
  downloadFraction: number;
  errorMessage: string | undefined;
  previewProps: FilePreview['previewProps'];
}

/** Downloads `url` with the session's credentials unless `file.path` exists, and acts on the file. */
export function usePrivateFile(url: string, file: DocumentFile): PrivateFile {
  const { t } = useTranslation('attachments');
  const apiClient = useApiClient();
  const { fileStorage, sharing } = useServices();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const { openPreview, previewProps } = useFilePreview();
  const [downloadFraction, setDownloadFraction] = useState(0);

  const download = useMutation<void, Error, FileAction>({
    mutationFn: async () => {
      if (await fileStorage.getFileInfo(file.path)) {
        return;
      }
      await fileStorage.downloadFile({
        url,
        path: file.path,
        headers: getAuthHeaders(apiClient),
        onProgress: setDownloadFraction,
      });
    },
    onSettled: () => setDownloadFraction(0),
  });

  async function applyAction(action: FileAction): Promise<void> {
    switch (action) {
      case 'open':
        return openPreview(file);
      case 'share':
        return sharing.shareFile(file);
      case 'save':
        if (await sharing.exportFile(file)) {
          showToast(t('saved'));
        }
    }
  }

  function runAction(action: FileAction): void {
    if (download.isPending) {
      return;
    }
    // A callback of `mutate` is dropped on unmount, so no sheet opens over another screen.
    download.mutate(action, {
      onSuccess: () => applyAction(action).catch((error) => showToast(getErrorMessage(error))),
    });
  }

  return {
    runAction,
    pendingAction: download.isPending ? download.variables : undefined,
    downloadFraction,
    errorMessage: download.error ? getErrorMessage(download.error) : undefined,
    previewProps,
  };
}
