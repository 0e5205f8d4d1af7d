import { waitFor } from '@testing-library/react-native';

import { createApiClient, NetworkError } from '@/src/api';
import { createFakeServices } from '@/testing/fakes';

import type { LocalAttachment } from '../storage/localAttachment';
import { uploadLocalAttachment } from './uploadLocalAttachment';

// axios chooses its adapter on import. These tests run React Native's own XMLHttpRequest.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  return jest.requireActual('axios');
});

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: { sendRequest: jest.fn(), abortRequest: jest.fn(), addListener: jest.fn() },
}));

const networking = jest.requireMock('react-native/Libraries/Network/RCTNetworking').default;

const REQUEST_ID = 1;
const ATTACHMENT: LocalAttachment = {
  id: 'attachment-id',
  fileName: 'Жалоба №1 (копия).PDF',
  mime: 'application/pdf',
  sizeBytes: 10 * 1024 * 1024,
  path: 'durable/scan.pdf',
};

/** Returns the arguments passed to the phone's native networking module. */
async function captureNativeRequest(signal?: AbortSignal) {
  const { fileStorage } = createFakeServices();
  await fileStorage.writeText(ATTACHMENT.path, '%PDF-');
  const apiClient = createApiClient({ apiUrl: 'https://otklik.test', token: 'token' });
  const options = { apiClient, fileStorage, appealId: 'appeal-id', signal };
  const onError = jest.fn();

  uploadLocalAttachment(ATTACHMENT, options).catch(onError);

  await waitFor(() => expect(networking.sendRequest).toHaveBeenCalled());
  const [method, , url, headers, formData, , , timeoutMs, setRequestId] =
    networking.sendRequest.mock.calls[0];
  setRequestId(REQUEST_ID);
  return { method, url, headers, parts: formData.getParts(), timeoutMs, onError };
}

function emitProgress(sentBytes: number) {
  const { didSendNetworkData } = Object.fromEntries(networking.addListener.mock.calls);
  didSendNetworkData([REQUEST_ID, sentBytes, ATTACHMENT.sizeBytes]);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('posts to the appeal with the session token', async () => {
  expect(await captureNativeRequest()).toMatchObject({
    method: 'POST',
    url: 'https://otklik.test/api/v1/appeals/appeal-id/attachments',
    headers: { authorization: 'Bearer token' },
  });
});

test('sends id, fileName and the file by its URI, in that order', async () => {
  const { parts } = await captureNativeRequest();

  expect(parts).toMatchObject([
    { fieldName: 'id', string: 'attachment-id' },
    { fieldName: 'fileName', string: 'Жалоба №1 (копия).PDF' },
    {
      fieldName: 'file',
      uri: 'file:///durable/scan.pdf',
      headers: { 'content-type': 'application/pdf' },
    },
  ]);
});

test('leaves Content-Type to the native module, which adds the boundary', async () => {
  const { headers } = await captureNativeRequest();

  expect(headers).not.toHaveProperty('content-type');
});

test('allows enough time for 10 MB at 128 kbit/s', async () => {
  const { timeoutMs } = await captureNativeRequest();

  expect(timeoutMs).toBeGreaterThan((ATTACHMENT.sizeBytes * 8) / 128);
});

test('an upload with no progress for two minutes fails as a network error', async () => {
  const { onError } = await captureNativeRequest();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});

test('progress restarts the idle timeout', async () => {
  await captureNativeRequest();

  await jest.advanceTimersByTimeAsync(100_000);
  emitProgress(1024);
  await jest.advanceTimersByTimeAsync(100_000);

  expect(networking.abortRequest).not.toHaveBeenCalled();
});

test("the caller's signal aborts the upload", async () => {
  const abortController = new AbortController();
  await captureNativeRequest(abortController.signal);

  abortController.abort();

  expect(networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
