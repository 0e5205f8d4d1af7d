import { File, Paths } from 'expo-file-system';

import { devicePickers } from './devicePickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const { getDocumentAsync } = jest.requireMock('expo-document-picker');
const imagePicker = jest.requireMock('expo-image-picker');
const { ImageManipulator } = jest.requireMock('expo-image-manipulator');

function writeCacheFile(name: string, content: string) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

/** The picker reports a landscape size, and the decoded, upright image is a portrait. */
function mockPhoto({ mimeType = 'image/heic', encodedContent = 'data' } = {}) {
  const originalFile = writeCacheFile('original.heic', 'HEIC with a location');
  const asset = {
    uri: originalFile.uri,
    fileName: 'IMG_1.HEIC',
    mimeType,
    width: 4000,
    height: 3000,
  };
  const image = {
    width: 3000,
    height: 4000,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: writeCacheFile('encoded', encodedContent).uri })),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return { originalFile, image, context };
}

beforeEach(() => jest.clearAllMocks());

test('pickFiles reads the size from the file, not from the picker', async () => {
  const { uri } = writeCacheFile('1.pdf', '%PDF');
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri, name: 'Жалоба.pdf', mimeType: 'application/pdf', size: 0 }],
  });

  expect(await devicePickers.pickFiles(['application/pdf'])).toEqual({
    status: 'picked',
    files: [{ uri, fileName: 'Жалоба.pdf', mimeType: 'application/pdf', sizeBytes: 4 }],
  });
});

test('pickFiles fills in a missing name and type', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: writeCacheFile('1.pdf', '%PDF').uri }] });

  expect(await devicePickers.pickFiles(['application/pdf'])).toMatchObject({
    files: [{ fileName: '1.pdf', mimeType: 'application/octet-stream' }],
  });
});

test('pickFiles reports a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePickers.pickFiles([])).toEqual({ status: 'cancelled' });
});

test('pickPhotos reports a cancellation', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePickers.pickPhotos(5)).toEqual({ status: 'cancelled' });
});

test('pickPhotos re-encodes HEIC as JPEG', async () => {
  const { image } = mockPhoto();

  expect(await devicePickers.pickPhotos(5)).toMatchObject({
    files: [{ fileName: 'IMG_1.jpg', mimeType: 'image/jpeg', sizeBytes: 4 }],
  });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test.each(['image/png', 'image/webp', 'image/gif'])(
  'pickPhotos re-encodes %s as PNG, which keeps its transparency',
  async (mimeType) => {
    const { image } = mockPhoto({ mimeType });

    expect(await devicePickers.pickPhotos(5)).toMatchObject({
      files: [{ fileName: 'IMG_1.png', mimeType: 'image/png' }],
    });
    expect(image.saveAsync.mock.calls).toEqual([[{ format: 'png' }]]);
  },
);

test('pickPhotos re-encodes a PNG over 2 MB as JPEG', async () => {
  mockPhoto({ mimeType: 'image/png', encodedContent: 'x'.repeat(2 * 1024 * 1024 + 1) });

  expect(await devicePickers.pickPhotos(5)).toMatchObject({
    files: [{ fileName: 'IMG_1.jpg', mimeType: 'image/jpeg' }],
  });
});

test('pickPhotos scales by the upright size, not by the size that the picker reports', async () => {
  const { context } = mockPhoto();

  await devicePickers.pickPhotos(5);

  expect(context.resize).toHaveBeenCalledWith({ width: 1800, height: 2400 });
});

test('pickPhotos deletes the cached original, which holds the location', async () => {
  const { originalFile } = mockPhoto();

  await devicePickers.pickPhotos(5);

  expect(originalFile.exists).toBe(false);
});

test('takePhoto returns a JPEG when the permission is granted', async () => {
  mockPhoto();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await devicePickers.takePhoto()).toMatchObject({ files: [{ mimeType: 'image/jpeg' }] });
});

test('takePhoto does not open the camera when the permission is denied', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePickers.takePhoto()).toEqual({ status: 'denied' });
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('takePhoto names the photo after its time', async () => {
  mockPhoto();
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await devicePickers.takePhoto()).toMatchObject({
    files: [{ fileName: expect.stringMatching(/^photo-\d{4}-\d\d-\d\d-\d{6}\.jpg$/) }],
  });
});

test("takePhoto reports a denial of Android 9's storage permission", async () => {
  const error = Object.assign(new Error('rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  imagePicker.launchCameraAsync.mockRejectedValueOnce(error);

  expect(await devicePickers.takePhoto()).toEqual({ status: 'denied' });
});

test.each([
  ['deletes a copy in the cache', Paths.cache, false],
  ['keeps a file outside the cache', Paths.document, true],
])('releaseFiles %s', (_title, directory, expectedExists) => {
  const file = new File(directory, 'scan.pdf');
  file.write('%PDF');

  devicePickers.releaseFiles([{ uri: file.uri, fileName: '', mimeType: '', sizeBytes: 4 }]);

  expect(file.exists).toBe(expectedExists);
});
