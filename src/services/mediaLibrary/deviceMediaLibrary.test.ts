import { deviceFileStorage } from '../fileStorage/deviceFileStorage';
import { deviceMediaLibrary } from './deviceMediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const { Asset, requestPermissionsAsync } = jest.requireMock('expo-media-library');

beforeEach(() => deviceFileStorage.writeText('cache/photo.jpg', 'JPEG'));

test('requestPermission asks for write-only access and no granular permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await deviceMediaLibrary.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test.each([true, false])('requestPermission reports granted = %s', async (granted) => {
  requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await deviceMediaLibrary.requestPermission()).toBe(granted);
});

test('saveFile passes a file URI that keeps the extension', async () => {
  await deviceMediaLibrary.saveFile('cache/photo.jpg');

  expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/photo\.jpg$/));
});

test('saveFile reports a full disk as diskFull', async () => {
  Asset.create.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(deviceMediaLibrary.saveFile('cache/photo.jpg')).rejects.toMatchObject({
    code: 'diskFull',
  });
});
