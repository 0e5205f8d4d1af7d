import type { DocumentFile } from '../documentViewer/DocumentViewer';

export interface SharedLink {
  title: string;
  url: string;
}

/** The system share sheet and the clipboard. Dismissing the sheet is not an error. */
export interface Sharing {
  shareLink(link: SharedLink): Promise<void>;
  shareFile(file: DocumentFile): Promise<void>;
  /** Copies `file` to a directory that the user picks. Resolves to false if they cancel. */
  exportFile(file: DocumentFile): Promise<boolean>;
  copyText(text: string): Promise<void>;
}
