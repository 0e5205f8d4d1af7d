const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_SIZE = 22;
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_MARKER = 0xffffffff;
const ZIP64_LOCATOR_SIZE = 20;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_SIZE = 46;

/** Reads a little-endian integer. A byte outside `bytes` counts as 0. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: number): number {
  let value = 0;
  for (let index = byteCount - 1; index >= 0; index -= 1) {
    value = value * 256 + (bytes[offset + index] ?? 0);
  }
  return value;
}

function findDirectoryOffset(bytes: Uint8Array): number | null {
  const lastOffset = bytes.length - END_RECORD_SIZE;
  const firstOffset = Math.max(0, lastOffset - MAX_COMMENT_SIZE);
  for (let offset = lastOffset; offset >= firstOffset; offset -= 1) {
    if (readInteger(bytes, offset, 4) !== END_RECORD_SIGNATURE) {
      continue;
    }
    const directoryOffset = readInteger(bytes, offset + 16, 4);
    if (directoryOffset !== ZIP64_MARKER) {
      return directoryOffset;
    }
    const zip64RecordOffset = readInteger(bytes, offset - ZIP64_LOCATOR_SIZE + 8, 4);
    return readInteger(bytes, zip64RecordOffset + 48, 4);
  }
  return null;
}

/** Lists the names in a ZIP's central directory, read as Latin-1. Other content has none. */
export function listZipEntryNames(bytes: Uint8Array): string[] {
  const names: string[] = [];
  let offset = findDirectoryOffset(bytes);
  while (offset !== null && readInteger(bytes, offset, 4) === ENTRY_SIGNATURE) {
    const nameStart: number = offset + ENTRY_HEADER_SIZE;
    const nameEnd: number = nameStart + readInteger(bytes, offset + 28, 2);
    const nameBytes = bytes.subarray(nameStart, nameEnd);
    names.push(Array.from(nameBytes, (byte) => String.fromCharCode(byte)).join(''));
    offset = nameEnd + readInteger(bytes, offset + 30, 2) + readInteger(bytes, offset + 32, 2);
  }
  return names;
}
