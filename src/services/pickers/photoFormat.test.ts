import fc from 'fast-check';

import { getPhotoFileName, limitPhotoSize } from './photoFormat';

test('limitPhotoSize caps the long edge at 2,400 pixels and never enlarges', () => {
  const edge = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(edge, edge, (width, height) => {
      const size = limitPhotoSize({ width, height });
      expect(Math.max(size.width, size.height)).toBe(Math.min(2400, Math.max(width, height)));
    }),
    { seed: 1 },
  );
});

test('limitPhotoSize keeps one pixel of a very thin image', () => {
  expect(limitPhotoSize({ width: 20_000, height: 1 })).toEqual({ width: 2400, height: 1 });
});

test.each([
  ['IMG_0042.HEIC', 'IMG_0042.jpg'],
  ['Скан 01.02.png', 'Скан 01.02.jpg'],
  ['scan', 'scan.jpg'],
  [null, 'photo.jpg'],
])('getPhotoFileName turns %j into %j', (fileName, expected) => {
  expect(getPhotoFileName(fileName, 'jpg')).toBe(expected);
});
