import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/ui';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import type { DownloadRequest } from '@/src/services';

export type TransferOptions = Required<Pick<DownloadRequest, 'signal' | 'onProgress'>>;

type DownloadTask = (options: TransferOptions) => Promise<void>;

export interface Download {
  /** Null until the running task reports progress. */
  fraction: number | null;
  /** Does nothing while a task is running. A failure shows a message with a retry. */
  startDownload: (runTask: DownloadTask) => void;
  cancelDownload: () => void;
}

export function useDownload(): Download {
  const { t } = useTranslation(['content', 'common']);
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [fraction, setFraction] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  // React Compiler cannot compile a function declaration that refers to itself.
  const startDownload = (runTask: DownloadTask): void => {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    void runTask({ signal, onProgress: setFraction })
      .catch((error: unknown) => {
        if (!signal.aborted) {
          showToast(t('download.failed', { reason: getErrorMessage(error) }), {
            label: t('common:retry'),
            onPress: () => startDownload(runTask),
          });
        }
      })
      .finally(() => {
        controllerRef.current = null;
        setFraction(null);
      });
  };

  return { fraction, startDownload, cancelDownload: () => controllerRef.current?.abort() };
}
