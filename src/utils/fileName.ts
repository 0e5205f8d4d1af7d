const EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i;

/** `extension` includes its dot, and is empty if `fileName` has none. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const baseName = fileName.replace(EXTENSION_PATTERN, '');
  return { baseName, extension: fileName.slice(baseName.length) };
}
