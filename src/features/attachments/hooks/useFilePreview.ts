import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import type { DocumentFile } from '@/src/services';

import { isImageType } from '../rules/attachmentType';

export interface FilePreview {
  openPreview: (file: DocumentFile) => void;
  /** The props of `FilePreviewSheet`. */
  previewProps: { file: DocumentFile | null; onClose: () => void };
}

/** Opens a local file in a sheet, or in another app if there is no inline viewer. */
export function useFilePreview(): FilePreview {
  const { t } = useTranslation('attachments');
  const { documentViewer } = useServices();
  const showToast = useToast();
  const [previewedFile, setPreviewedFile] = useState<DocumentFile | null>(null);

  function openPreview(file: DocumentFile): void {
    if (documentViewer.kind === 'external' && !isImageType(file.mimeType)) {
      documentViewer.openDocument(file).catch(() => showToast(t('previewFailed')));
    } else {
      setPreviewedFile(file);
    }
  }

  return {
    openPreview,
    previewProps: { file: previewedFile, onClose: () => setPreviewedFile(null) },
  };
}
