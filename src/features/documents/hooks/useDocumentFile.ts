import { useNavigation } from '@react-navigation/native';

import type { Document } from '@/src/api/generated/sdk';
import { type Download, useDownload } from '@/src/features/content';
import { useApiClient } from '@/src/hooks/useApiClient';
import { useServices } from '@/src/hooks/useServices';
import type { DocumentFile } from '@/src/services';

import { fetchDocumentFile } from '../api/fetchDocumentFile';

interface DocumentFileLoader {
  download: Download;
  /** Passes the local file to `handleFile`, unless the person leaves the screen first. */
  loadFile: (handleFile: (file: DocumentFile) => unknown) => void;
}

export function useDocumentFile(document: Document): DocumentFileLoader {
  const apiClient = useApiClient();
  const { fileStorage } = useServices();
  const navigation = useNavigation();
  const download = useDownload();

  return {
    download,
    loadFile: (handleFile) =>
      download.startDownload(async (options) => {
        const path = await fetchDocumentFile({ apiClient, fileStorage }, document, options);
        if (navigation.isFocused()) {
          await handleFile({ path, mimeType: document.mime, title: document.title });
        }
      }),
  };
}
