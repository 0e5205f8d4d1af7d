import { deviceEventStream } from './deviceEventStream';
import type { EventStreamRequest } from './EventStream';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const { fetch } = jest.requireMock('expo/fetch');

/** Sends `text` a byte at a time, then ends, or stays silent until the request is aborted. */
function mockResponse({
  text = '',
  status = 200,
  contentType = 'text/event-stream',
  staysOpen = false,
}) {
  fetch.mockImplementation(async (_url: string, { signal }: { signal: AbortSignal }) => {
    const body = new ReadableStream({
      start(controller) {
        Buffer.from(text).forEach((byte) => controller.enqueue(Uint8Array.of(byte)));
        signal.addEventListener('abort', () => controller.error(new Error('aborted')));
        if (!staysOpen) {
          controller.close();
        }
      },
    });
    return { status, ok: status === 200, headers: new Map([['Content-Type', contentType]]), body };
  });
}

function readEvents(request: Partial<EventStreamRequest> = {}) {
  return deviceEventStream.readEvents({
    url: 'https://otklik.example/api/v1/me/events',
    headers: {},
    signal: new AbortController().signal,
    onOpen: jest.fn(),
    onEvent: jest.fn(),
    ...request,
  });
}

test('events are parsed across chunk boundaries', async () => {
  const onEvent = jest.fn();
  mockResponse({ text: ': comment\n\nevent: invalidate\ndata: да\n\ndata: 2\n\n' });

  await readEvents({ onEvent });

  expect(onEvent.mock.calls).toEqual([
    [{ name: 'invalidate', data: 'да' }],
    [{ name: 'message', data: '2' }],
  ]);
});

test("the server's 401 is reported with its status", async () => {
  mockResponse({ status: 401, contentType: 'application/problem+json' });

  expect(await readEvents()).toEqual({ reason: 'httpStatus', httpStatus: 401 });
});

test.each([200, 401])("a proxy's HTML page with status %d is a disconnection", async (status) => {
  const onOpen = jest.fn();
  mockResponse({ status, contentType: 'text/html', text: '<html>' });

  expect(await readEvents({ onOpen })).toEqual({ reason: 'disconnected' });
  expect(onOpen).not.toHaveBeenCalled();
});

test('a failed connection is a disconnection', async () => {
  fetch.mockRejectedValue(new Error('offline'));

  expect(await readEvents()).toEqual({ reason: 'disconnected' });
});

test('aborting the signal closes an open stream', async () => {
  const controller = new AbortController();
  mockResponse({ staysOpen: true });

  const result = readEvents({ signal: controller.signal, onOpen: () => controller.abort() });

  expect(await result).toEqual({ reason: 'aborted' });
});

test('a stream that is silent for 75 seconds is a disconnection', async () => {
  mockResponse({ staysOpen: true });

  const result = readEvents();
  await jest.advanceTimersByTimeAsync(75_000);

  expect(await result).toEqual({ reason: 'disconnected' });
});
