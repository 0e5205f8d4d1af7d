import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { startIdleTimeout } from '../idleTimeout';
import type { EventStream, EventStreamRequest, EventStreamResult } from './EventStream';

const EVENT_STREAM_MIME_TYPE = 'text/event-stream';
/** The server sends a comment at least every 30 seconds, so this allows for one lost comment. */
const IDLE_TIMEOUT_MS = 75_000;

async function readEvents(request: EventStreamRequest): Promise<EventStreamResult> {
  const idleTimeout = startIdleTimeout(IDLE_TIMEOUT_MS, request.signal);
  try {
    const response = await fetch(request.url, {
      headers: { ...request.headers, Accept: EVENT_STREAM_MIME_TYPE },
      signal: idleTimeout.signal,
    });
    const contentType = response.headers.get('Content-Type') ?? '';
    // A proxy's 401 must not end the session, so only our server's own errors report a status.
    if (!response.ok && contentType.startsWith('application/problem+json')) {
      return { reason: 'httpStatus', httpStatus: response.status };
    }
    if (response.body && contentType.startsWith(EVENT_STREAM_MIME_TYPE)) {
      request.onOpen();
      await parseBody(response.body, request.onEvent, idleTimeout.restart);
    }
  } catch {
    // The caller reconnects after every failure alike.
  } finally {
    idleTimeout.dispose();
  }
  return { reason: request.signal.aborted ? 'aborted' : 'disconnected' };
}

async function parseBody(
  body: ReadableStream<Uint8Array>,
  onEvent: EventStreamRequest['onEvent'],
  onChunk: () => void,
): Promise<void> {
  const parser = createParser({
    onEvent: ({ event, data }) => onEvent({ name: event ?? 'message', data }),
  });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onChunk();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

export const deviceEventStream: EventStream = { readEvents };
