import { type DownloadOptions, File, Paths } from 'expo-file-system';

import { deviceFileStorage } from './deviceFileStorage';
import type { DownloadRequest } from './FileStorage';

const PATH = 'durable/reply.pdf';
const nativeDownload = jest.spyOn(File, 'downloadFileAsync');

function mockTransfer(transfer: (file: File, options: DownloadOptions) => unknown) {
  nativeDownload.mockImplementation(async (_url, destination, options = {}) => {
    const file = new File(destination);
    await transfer(file, options);
    return file;
  });
}

function rejectOnAbort({ signal }: DownloadOptions) {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('The operation was aborted.'))),
  );
}

function downloadFile(request: Partial<DownloadRequest> = {}) {
  return deviceFileStorage
    .downloadFile({ url: 'https://otklik.example/file', path: PATH, ...request })
    .catch((error: unknown) => error);
}

beforeEach(() => deviceFileStorage.deletePath('durable/'));

test('a finished download is stored at its path', async () => {
  mockTransfer((file) => file.write('%PDF'));

  await downloadFile();

  expect(await deviceFileStorage.readText(PATH)).toBe('%PDF');
});

test('the request carries the given headers', async () => {
  mockTransfer((file) => file.write('%PDF'));

  await downloadFile({ headers: { Authorization: 'Bearer token' } });

  expect(nativeDownload.mock.lastCall?.[2]?.headers).toEqual({ Authorization: 'Bearer token' });
});

test('progress is reported only when the length is known', async () => {
  const onProgress = jest.fn();
  mockTransfer((file, options) => {
    options.onProgress?.({ bytesWritten: 1, totalBytes: -1 });
    options.onProgress?.({ bytesWritten: 1, totalBytes: 4 });
    file.write('%PDF');
  });

  await downloadFile({ onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('an interrupted download leaves no file anywhere', async () => {
  mockTransfer((file) => {
    file.write('%PD');
    throw new Error('Connection reset');
  });

  await downloadFile();

  expect([Paths.document.size, Paths.cache.size]).toEqual([0, 0]);
});

test.each([
  ['response has status 404', { code: 'httpStatus', httpStatus: 404 }],
  ['response has status: 401', { code: 'httpStatus', httpStatus: 401 }],
  ['response has status: 408', { code: 'network' }],
  ['response has status 503', { code: 'network' }],
  ['Unable to resolve host', { code: 'network' }],
  ['write failed: ENOSPC', { code: 'diskFull' }],
])('the native error "%s" becomes %j', async (message, expected) => {
  mockTransfer(() => Promise.reject(new Error(message)));

  expect(await downloadFile()).toMatchObject(expected);
});

test.each(['<!DOCTYPE html>', '\uFEFF\n <html>', ''])(
  'a 200 response with the body %j is a network failure',
  async (body) => {
    mockTransfer((file) => file.write(body));

    expect(await downloadFile()).toMatchObject({ code: 'network' });
  },
);

test('aborting the signal rejects with cancelled', async () => {
  const controller = new AbortController();
  mockTransfer((_file, options) => rejectOnAbort(options));

  const result = downloadFile({ signal: controller.signal });
  controller.abort();

  expect(await result).toMatchObject({ code: 'cancelled' });
});

test('a download times out after 30 seconds with no data', async () => {
  mockTransfer((_file, options) => rejectOnAbort(options));

  const result = downloadFile();
  jest.advanceTimersByTime(30_000);

  expect(await result).toMatchObject({ code: 'network' });
});

test('a slow download does not time out while data arrives', async () => {
  mockTransfer((file, options) => {
    const abortPromise = rejectOnAbort(options);
    for (const bytesWritten of [1, 2, 3, 4]) {
      jest.advanceTimersByTime(20_000);
      options.onProgress?.({ bytesWritten, totalBytes: 4 });
    }
    return Promise.race([abortPromise, file.write('%PDF')]);
  });

  expect(await downloadFile()).toMatchObject({ path: PATH, sizeBytes: 4 });
});
