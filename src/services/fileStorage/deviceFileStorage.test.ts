import { File, Paths } from 'expo-file-system';

import { deletePartialFiles, replaceFile } from './deviceFiles';
import { deviceFileStorage } from './deviceFileStorage';

function failNextWrite(message: string) {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error(message);
  });
}

beforeEach(() =>
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete()),
);
afterEach(() => {
  jest.spyOn(File.prototype, 'write').mockRestore();
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockRestore();
});

test('importFile copies a picked file to the documents directory', async () => {
  const pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write('%PDF');

  await deviceFileStorage.importFile(pickedFile.uri, 'durable/drafts/scan.pdf');

  expect(Paths.document.size).toBe(4);
});

test('importFile rejects with fileMissing after the OS has emptied the cache', async () => {
  const sourceUri = new File(Paths.cache, 'deleted.pdf').uri;

  await expect(deviceFileStorage.importFile(sourceUri, 'durable/a.pdf')).rejects.toMatchObject({
    code: 'fileMissing',
  });
});

test('a failed write keeps the previous content', async () => {
  await deviceFileStorage.writeText('durable/a.txt', 'first');
  failNextWrite('EIO');

  await expect(deviceFileStorage.writeText('durable/a.txt', 'second')).rejects.toMatchObject({
    code: 'io',
  });

  expect(await deviceFileStorage.readText('durable/a.txt')).toBe('first');
});

test('an ENOSPC failure is reported as diskFull', async () => {
  failNextWrite('write failed: ENOSPC (No space left on device)');

  await expect(deviceFileStorage.writeText('durable/a.txt', 'text')).rejects.toMatchObject({
    code: 'diskFull',
  });
});

test('a localised failure with no free space is reported as diskFull', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
  failNextWrite('Не удалось сохранить файл');

  await expect(deviceFileStorage.writeText('durable/a.txt', 'text')).rejects.toMatchObject({
    code: 'diskFull',
  });
});

test('deletePartialFiles removes the remains of a write that never finished', () => {
  void replaceFile('durable/a.pdf', (file) => new Promise(() => file.write('%PD')));
  expect(Paths.cache.size).toBe(3);

  deletePartialFiles();

  expect(Paths.cache.size).toBe(0);
});
