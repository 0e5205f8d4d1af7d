import type { FilePath } from '../fileStorage/filePath';

/** Write-only access to the device's gallery. */
export interface MediaLibrary {
  /** Prompts if the OS requires it, and resolves to whether saving is allowed. */
  requestPermission(): Promise<boolean>;
  /** Copies a photo or video to the gallery. `path` must end with the file's extension. */
  saveFile(path: FilePath): Promise<void>;
}
