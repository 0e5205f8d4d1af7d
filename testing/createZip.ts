/** Returns a valid ZIP archive of empty files. */
export function createZip(entryNames: string[], comment = ''): Buffer {
  let entries = Buffer.alloc(0);
  let directory = Buffer.alloc(0);
  for (const entryName of entryNames) {
    const name = Buffer.from(entryName);
    const localHeader = Buffer.alloc(30);
    localHeader.write('PK\x03\x04');
    localHeader.writeUInt16LE(name.length, 26);
    const directoryHeader = Buffer.alloc(46);
    directoryHeader.write('PK\x01\x02');
    directoryHeader.writeUInt16LE(name.length, 28);
    directoryHeader.writeUInt32LE(entries.length, 42);
    entries = Buffer.concat([entries, localHeader, name]);
    directory = Buffer.concat([directory, directoryHeader, name]);
  }
  const endRecord = Buffer.alloc(22);
  endRecord.write('PK\x05\x06');
  endRecord.writeUInt16LE(entryNames.length, 8);
  endRecord.writeUInt16LE(entryNames.length, 10);
  endRecord.writeUInt32LE(directory.length, 12);
  endRecord.writeUInt32LE(entries.length, 16);
  endRecord.writeUInt16LE(Buffer.byteLength(comment), 20);
  return Buffer.concat([entries, directory, endRecord, Buffer.from(comment)]);
}
