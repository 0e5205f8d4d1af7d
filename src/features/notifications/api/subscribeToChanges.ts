import { type ApiClient, getAuthHeaders } from '@/src/api';
import type { StreamEventsData } from '@/src/api/generated/sdk';
import type { EventStream } from '@/src/services';

import { getReconnectDelayMs } from '../rules/reconnectDelay';

/** A shorter connection is a failure, so a proxy that closes streams causes no refetch loop. */
const STABLE_CONNECTION_MS = 30_000;

interface SubscriptionOptions {
  apiClient: ApiClient;
  eventStream: EventStream;
  /** Called on each event, and on each connection, because events are not replayed. */
  onChange: () => void;
}

/** Keeps the account's event stream open. Returns a function that closes it. */
export function subscribeToChanges({
  apiClient,
  eventStream,
  onChange,
}: SubscriptionOptions): () => void {
  const abortController = new AbortController();
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function readStream(): Promise<void> {
    let stableAtMs = Infinity;
    const result = await eventStream.readEvents({
      url: apiClient.buildUrl<StreamEventsData>({ url: '/me/events' }),
      headers: getAuthHeaders(apiClient),
      signal: abortController.signal,
      onOpen: () => {
        stableAtMs = Date.now() + STABLE_CONNECTION_MS;
        onChange();
      },
      onEvent: ({ name }) => {
        if (name === 'invalidate') {
          onChange();
        }
      },
    });
    if (abortController.signal.aborted) {
      return;
    }

    // The refetch receives the same 401 through the API client, which then ends the session.
    if (result.reason === 'httpStatus' && result.httpStatus === 401) {
      onChange();
    }

    failureCount = Date.now() >= stableAtMs ? 1 : failureCount + 1;
    reconnectTimer = setTimeout(readStream, getReconnectDelayMs(failureCount, Math.random()));
  }

  void readStream();
  return () => {
    abortController.abort();
    clearTimeout(reconnectTimer);
  };
}
