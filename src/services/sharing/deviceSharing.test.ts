import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { deviceFileStorage } from '../fileStorage/deviceFileStorage';
import { deviceSharing } from './deviceSharing';
import { COPY_CHUNK_BYTES } from './exportFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { path: 'cache/receipt.pdf', mimeType: 'application/pdf', title: 'Receipt' } as const;
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');
const userDirectory = new Directory(Paths.bundle, 'Downloads');

function listExportedNames() {
  return userDirectory.list().map((entry) => entry.name);
}

beforeEach(async () => {
  userDirectory.create({ overwrite: true });
  pickDirectory.mockResolvedValue(userDirectory);
  await deviceFileStorage.writeText(FILE.path, '%PDF');
});

test('shareLink puts the link where this platform reads it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  const url = 'https://otklik.example/news/1';

  await deviceSharing.shareLink({ title: 'News', url });

  expect(share.mock.lastCall?.[0]).toMatchObject(
    Platform.OS === 'ios' ? { url } : { message: `News\n${url}` },
  );
});

test('shareFile passes the file URI and its type', async () => {
  await deviceSharing.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*receipt\.pdf$/), {
    mimeType: 'application/pdf',
    dialogTitle: 'Receipt',
  });
});

test('exportFile copies the content to the picked directory', async () => {
  await deviceSharing.exportFile(FILE);

  expect(new File(userDirectory, 'receipt.pdf').textSync()).toBe('%PDF');
});

test('exportFile copies a file that is longer than one chunk', async () => {
  const content = new Uint8Array(COPY_CHUNK_BYTES + 1).fill(7, COPY_CHUNK_BYTES);
  new File(await deviceFileStorage.getDisplayUri(FILE.path)).write(content);

  await deviceSharing.exportFile(FILE);

  expect(Buffer.compare(new File(userDirectory, 'receipt.pdf').bytesSync(), content)).toBe(0);
});

test("exportFile numbers the copy instead of replacing the user's file", async () => {
  await deviceSharing.exportFile(FILE);
  await deviceSharing.exportFile(FILE);

  expect(listExportedNames().sort()).toEqual(['receipt-2.pdf', 'receipt.pdf']);
});

test('exportFile resolves to false when the picker is cancelled', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  pickDirectory.mockRejectedValue(Object.assign(new Error('cancelled'), { code }));

  expect(await deviceSharing.exportFile(FILE)).toBe(false);
});

test('exportFile on a full disk leaves no empty file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(deviceSharing.exportFile(FILE)).rejects.toMatchObject({ code: 'diskFull' });

  expect(listExportedNames()).toEqual([]);
});
