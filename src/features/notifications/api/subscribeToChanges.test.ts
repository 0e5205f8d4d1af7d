import { createApiClient } from '@/src/api';
import { TEST_API_URL, TEST_TOKEN } from '@/testing';
import { createFakeServices } from '@/testing/fakes';

import { subscribeToChanges } from './subscribeToChanges';

function startSubscription() {
  const { eventStream } = createFakeServices();
  const onChange = jest.fn();
  const apiClient = createApiClient({ apiUrl: TEST_API_URL, token: TEST_TOKEN });
  const unsubscribe = subscribeToChanges({ apiClient, eventStream, onChange });

  async function measureReconnectDelayMs() {
    const closedAtMs = Date.now();
    eventStream.closeConnections();
    await jest.advanceTimersToNextTimerAsync();
    return Date.now() - closedAtMs;
  }
  return { eventStream, onChange, unsubscribe, measureReconnectDelayMs };
}

test('a reconnection reports a change', async () => {
  const { onChange, measureReconnectDelayMs } = startSubscription();
  onChange.mockClear();

  await measureReconnectDelayMs();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('connections that end at once are retried after longer delays', async () => {
  const { measureReconnectDelayMs } = startSubscription();
  await measureReconnectDelayMs();
  await measureReconnectDelayMs();

  expect(await measureReconnectDelayMs()).toBeGreaterThanOrEqual(4000);
});

test('a connection that lasted resets the delay', async () => {
  const { measureReconnectDelayMs } = startSubscription();
  await measureReconnectDelayMs();
  await measureReconnectDelayMs();

  jest.advanceTimersByTime(30_000);

  expect(await measureReconnectDelayMs()).toBeLessThanOrEqual(2000);
});

test('unsubscribing cancels a pending reconnection', async () => {
  const { eventStream, unsubscribe } = startSubscription();
  eventStream.closeConnections();
  await jest.advanceTimersByTimeAsync(0);

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});
