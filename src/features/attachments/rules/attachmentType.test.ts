import fc from 'fast-check';

import { createZip } from '@/testing/createZip';

import { detectAttachmentType } from './attachmentType';

const DOCX_ENTRIES = [
  '[Content_Types].xml',
  '_rels/.rels',
  'docProps/app.xml',
  'word/document.xml',
];

function encodeBytes(text: string) {
  return Buffer.from(text, 'latin1');
}

function convertToZip64(zip: Buffer) {
  const endOffset = zip.length - 22;
  const endRecord = Buffer.from(zip.subarray(endOffset));
  const zip64Record = Buffer.alloc(56);
  zip64Record.writeUInt32LE(endRecord.readUInt32LE(16), 48);
  const locator = Buffer.alloc(20);
  locator.writeUInt32LE(endOffset, 8);
  endRecord.writeUInt32LE(0xffffffff, 16);
  return Buffer.concat([zip.subarray(0, endOffset), zip64Record, locator, endRecord]);
}

test.each([
  ['a PDF', 'pdf', encodeBytes('%PDF-1.7')],
  ['a PDF after a byte order mark', 'pdf', encodeBytes('\xef\xbb\xbf%PDF-1.4')],
  ['a JPEG', 'jpg', encodeBytes('\xff\xd8\xff\xe0')],
  ['a PNG', 'png', encodeBytes('\x89PNG\r\n\x1a\n')],
  ['a DOCX with an archive comment', 'docx', createZip(DOCX_ENTRIES, 'comment')],
  ['a DOCX in the ZIP64 format', 'docx', convertToZip64(createZip(DOCX_ENTRIES))],
])('detectAttachmentType recognizes %s', (_name, expectedExtension, bytes) => {
  expect(detectAttachmentType(bytes)?.extension).toBe(expectedExtension);
});

test.each([
  ['an empty file', encodeBytes('')],
  ['a .doc file', encodeBytes('\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1')],
  ['an HTML page', encodeBytes('<!doctype html><p>%PDF-')],
  ['a ZIP archive', createZip(['word/notes.txt'])],
  ['a spreadsheet', createZip(['[Content_Types].xml', 'xl/workbook.xml'])],
  ['a truncated DOCX', createZip(DOCX_ENTRIES).subarray(0, -30)],
])('detectAttachmentType refuses %s', (_name, bytes) => {
  expect(detectAttachmentType(bytes)).toBeUndefined();
});

test('detectAttachmentType recognizes a DOCX with its entries in any order', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(DOCX_ENTRIES, { minLength: DOCX_ENTRIES.length }), (names) => {
      expect(detectAttachmentType(createZip(names))?.extension).toBe('docx');
    }),
    { seed: 1 },
  );
});

test('detectAttachmentType never throws on a corrupted DOCX', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 20 }), (edits) => {
      const bytes = createZip(DOCX_ENTRIES);
      edits.forEach(([offset, value]) => bytes.writeUInt8(value, offset % bytes.length));
      expect(() => detectAttachmentType(bytes)).not.toThrow();
    }),
    { seed: 1, numRuns: 500 },
  );
});
