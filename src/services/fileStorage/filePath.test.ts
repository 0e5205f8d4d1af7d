import fc from 'fast-check';

import { parseFilePath, sanitizeFileName } from './filePath';

const PROPERTY_OPTIONS = { seed: 1 };
const anyFileName = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });

test('parseFilePath splits the area from the segments', () => {
  expect(parseFilePath('durable/drafts/1/')).toEqual({
    area: 'durable',
    segments: ['drafts', '1'],
  });
});

test('parseFilePath rejects a segment that leaves the area', () => {
  expect(() => parseFilePath('cache/../secret')).toThrow('must not contain');
});

test.each([
  ['Заявление (копия).pdf', 'Заявление (копия).pdf'],
  ['../../etc/passwd', 'etc passwd'],
  ['50% скидка?#.DOCX', '50 скидка.DOCX'],
  ['и\u0306.pdf', 'й.pdf'],
  ['..', 'file'],
  ['.pdf', 'file.pdf'],
])('sanitizeFileName turns %j into %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test('sanitizeFileName returns exactly one path segment', () => {
  fc.assert(
    fc.property(fc.oneof(anyFileName, fc.string()), (fileName) => {
      expect(parseFilePath(`cache/${sanitizeFileName(fileName)}`).segments).toHaveLength(1);
    }),
    PROPERTY_OPTIONS,
  );
});

test('sanitizeFileName stays under the file system limit of 255 bytes', () => {
  fc.assert(
    fc.property(anyFileName, (fileName) => {
      expect(Buffer.byteLength(sanitizeFileName(fileName))).toBeLessThan(255);
    }),
    PROPERTY_OPTIONS,
  );
});
