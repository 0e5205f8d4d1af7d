import type { ComponentType } from 'react';

import type { FilePath } from '../fileStorage/filePath';

export interface DocumentFile {
  /** Must end with the file's extension. Other apps show its last segment as the file name. */
  path: FilePath;
  mimeType: string;
  title: string;
}

export interface DocumentViewProps {
  file: DocumentFile;
  onError: () => void;
}

/** iOS shows a PDF or DOCX inside the app; Android hands it to another app. */
export type DocumentViewer =
  | { kind: 'inline'; DocumentView: ComponentType<DocumentViewProps> }
  | { kind: 'external'; openDocument(file: DocumentFile): Promise<void> };
