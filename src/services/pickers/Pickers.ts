/** A temporary file: pass `uri` to `FileStorage.importFile` at once, then release it. */
export interface PickedFile {
  uri: string;
  fileName: string;
  /** `application/octet-stream` if the source states no type. */
  mimeType: string;
  /** Read from the file itself. */
  sizeBytes: number;
}

export type PickResult =
  { status: 'picked'; files: PickedFile[] } | { status: 'cancelled' } | { status: 'denied' };

/**
 * A photo arrives upright, with no metadata, and at most 2,400 pixels on its long edge. It is a
 * JPEG, or a PNG where that preserves transparency.
 */
export interface Pickers {
  /** Returns any number of files, byte for byte. */
  pickFiles(mimeTypes: readonly string[]): Promise<PickResult>;
  /** Older Android pickers ignore `maxCount`, so the caller still checks the count. */
  pickPhotos(maxCount: number): Promise<PickResult>;
  takePhoto(): Promise<PickResult>;
  /** Deletes the temporary copies, which neither sign-out nor Clear cache reaches. */
  releaseFiles(files: readonly PickedFile[]): void;
}
