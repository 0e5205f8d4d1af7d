import { createFakeServices } from '@/testing/fakes';

import { deviceFileStorage } from './deviceFileStorage';

// Every other test relies on the fake, so it is held to the same contract as the device.
describe.each([
  ['device', deviceFileStorage],
  ['fake', createFakeServices().fileStorage],
])('%s file storage', (_name, fileStorage) => {
  async function listDurablePaths() {
    return (await fileStorage.listFiles('durable/')).map((file) => file.path).sort();
  }

  beforeEach(async () => {
    await fileStorage.deletePath('durable/');
    await fileStorage.deletePath('cache/');
  });

  test('writeText creates the parent directories', async () => {
    await fileStorage.writeText('durable/a/b/Мой файл.txt', 'текст');

    expect(await fileStorage.readText('durable/a/b/Мой файл.txt')).toBe('текст');
  });

  test('writeText replaces an existing file', async () => {
    await fileStorage.writeText('cache/a.txt', 'first');
    await fileStorage.writeText('cache/a.txt', 'second');

    expect(await fileStorage.readText('cache/a.txt')).toBe('second');
  });

  test.each(['readText', 'getFileInfo'] as const)(
    '%s gives null for a missing file',
    async (name) => {
      expect(await fileStorage[name]('cache/missing')).toBeNull();
    },
  );

  test.each(['readBytes', 'getDisplayUri', 'createUploadPart'] as const)(
    '%s rejects with fileMissing for a missing file',
    async (name) => {
      await expect(fileStorage[name]('cache/missing', 'image/png')).rejects.toMatchObject({
        code: 'fileMissing',
      });
    },
  );

  test('getFileInfo counts bytes, not characters', async () => {
    await fileStorage.writeText('cache/a.txt', 'да');

    expect(await fileStorage.getFileInfo('cache/a.txt')).toMatchObject({ sizeBytes: 4 });
  });

  test('copyFile keeps the source', async () => {
    await fileStorage.writeText('durable/a.txt', 'text');

    await fileStorage.copyFile('durable/a.txt', 'durable/copy/b.txt');

    expect(await listDurablePaths()).toEqual(['durable/a.txt', 'durable/copy/b.txt']);
  });

  test('listFiles returns a nested Cyrillic path as it was written', async () => {
    await fileStorage.writeText('durable/a/b/Мой файл.txt', 'text');

    expect(await listDurablePaths()).toEqual(['durable/a/b/Мой файл.txt']);
  });

  test('deletePath removes a directory, and not its sibling with the same prefix', async () => {
    await fileStorage.writeText('durable/1/a.txt', 'text');
    await fileStorage.writeText('durable/10/a.txt', 'text');

    await fileStorage.deletePath('durable/1');

    expect(await listDurablePaths()).toEqual(['durable/10/a.txt']);
  });

  test('deletePath removes a single file', async () => {
    await fileStorage.writeText('durable/a.txt', 'text');

    await fileStorage.deletePath('durable/a.txt');

    expect(await listDurablePaths()).toEqual([]);
  });

  test('deleting the cache keeps durable files', async () => {
    await fileStorage.writeText('durable/a.txt', 'text');

    await fileStorage.deletePath('cache/');

    expect(await listDurablePaths()).toEqual(['durable/a.txt']);
  });

  test('createUploadPart gives a type and an ASCII name', async () => {
    await fileStorage.writeText('durable/Жалоба.pdf', '%PDF');

    expect(await fileStorage.createUploadPart('durable/Жалоба.pdf', 'application/pdf')).toEqual({
      uri: expect.stringMatching(/^file:/),
      name: 'file',
      type: 'application/pdf',
    });
  });
});
