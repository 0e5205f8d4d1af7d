import { createFakeServices } from '@/testing/fakes';

import { importAttachments } from './importAttachments';

const PDF = { fileName: 'scan.pdf', mimeType: 'application/pdf', content: '%PDF-1.7' };

async function importFiles(
  files: Partial<typeof PDF & { sizeBytes: number }>[],
  { maxCount = 5, isDiskFull = false } = {},
) {
  const { fileStorage, pickers } = createFakeServices({ isDiskFull });
  const pickedFiles = pickers.setNextSelection(files.map((file) => ({ ...PDF, ...file })));
  const result = await importAttachments(pickedFiles, {
    fileStorage,
    directoryPath: 'durable/draft',
    maxCount,
  });
  return { ...result, fileStorage };
}

test('keeps a Russian file name as it is', async () => {
  const { attachments } = await importFiles([{ fileName: 'Жалоба №1 (копия).PDF' }]);

  expect(attachments).toMatchObject([{ fileName: 'Жалоба №1 (копия).PDF' }]);
});

test('shortens a name over 255 characters and keeps its extension', async () => {
  const { attachments } = await importFiles([{ fileName: `${'я'.repeat(300)}.pdf` }]);

  expect(attachments).toMatchObject([{ fileName: `${'я'.repeat(251)}.pdf` }]);
});

test('keeps two different files with the same name', async () => {
  const { attachments, fileStorage } = await importFiles([
    { content: '%PDF-1' },
    { content: '%PDF-2' },
  ]);

  const contents = await Promise.all(attachments.map(({ path }) => fileStorage.readText(path)));
  expect(contents).toEqual(['%PDF-1', '%PDF-2']);
});

test('takes the type from the content and not from the name', async () => {
  const { attachments } = await importFiles([{ fileName: 'scan.jpg', mimeType: 'image/jpeg' }]);

  expect(attachments).toMatchObject([
    { mime: 'application/pdf', path: expect.stringMatching(/scan\.pdf$/) },
  ]);
});

test('accepts a file of exactly 10,485,760 bytes', async () => {
  const { attachments } = await importFiles([{ sizeBytes: 10_485_760 }]);

  expect(attachments).toHaveLength(1);
});

test('leaves no copy of a refused file', async () => {
  const { fileStorage } = await importFiles([{ content: '<html>' }]);

  expect(await fileStorage.listFiles('durable/')).toEqual([]);
});

test('counts only the accepted files against maxCount', async () => {
  const files = [{ content: '' }, { fileName: 'first.pdf' }, { fileName: 'second.pdf' }];

  const result = await importFiles(files, { maxCount: 1 });

  expect(result).toMatchObject({
    attachments: [{ fileName: 'first.pdf' }],
    rejections: [{ reason: 'unsupportedType' }, { reason: 'tooMany', fileName: 'second.pdf' }],
  });
});

test('reports a full disk', async () => {
  const { rejections } = await importFiles([PDF], { isDiskFull: true });

  expect(rejections).toMatchObject([{ reason: 'diskFull' }]);
});
