import { AppState } from 'react-native';

import { createTestOutbox } from '@/testing/appeals/createTestOutbox';
import { FAULTS, installFakeAppealServer } from '@/testing/appeals/fakeAppealServer';
import { createFakeServices } from '@/testing/fakes';

import { startOutboxScheduler } from './startOutboxScheduler';

const MS_PER_MINUTE = 60_000;
let stopScheduler: () => void;

/** Submits an appeal whose every attempt fails, and records the minute of each attempt. */
async function submitFailingAppeal() {
  const { fileStorage, connectivity, device } = createFakeServices();
  const server = installFakeAppealServer(fileStorage);
  const outbox = createTestOutbox(fileStorage);
  const attemptMinutes: number[] = [];
  function failAttempt() {
    attemptMinutes.push(Date.now() / MS_PER_MINUTE);
    server.faults.push(failAttempt);
    return FAULTS.offline();
  }
  function startScheduler() {
    stopScheduler = startOutboxScheduler({ ...outbox.options, connectivity });
  }
  server.faults.push(failAttempt);
  startScheduler();
  await jest.advanceTimersByTimeAsync(0);
  await outbox.submitAppeal();
  await jest.advanceTimersByTimeAsync(0);
  return { attemptMinutes, device, startScheduler };
}

beforeEach(() => jest.setSystemTime(0));
afterEach(() => stopScheduler());

test('sends at once, retries after 1, 5 and 15 minutes, and then every 15', async () => {
  const { attemptMinutes } = await submitFailingAppeal();

  await jest.advanceTimersByTimeAsync(60 * MS_PER_MINUTE);

  expect(attemptMinutes).toEqual([0, 1, 6, 21, 36, 51]);
});

test('retries at once on reconnect', async () => {
  const { attemptMinutes, device } = await submitFailingAppeal();

  device.updateSettings({ isOnline: false });
  device.updateSettings({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(attemptMinutes).toEqual([0, 0]);
});

test('retries at once on foreground', async () => {
  const { attemptMinutes } = await submitFailingAppeal();
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  onAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(attemptMinutes).toEqual([0, 0]);
});

test('retries at once on launch', async () => {
  const { attemptMinutes, startScheduler } = await submitFailingAppeal();
  stopScheduler();

  startScheduler();
  await jest.advanceTimersByTimeAsync(0);

  expect(attemptMinutes).toEqual([0, 0]);
});

test('does not retry after it is stopped', async () => {
  const { attemptMinutes } = await submitFailingAppeal();

  stopScheduler();
  await jest.advanceTimersByTimeAsync(60 * MS_PER_MINUTE);

  expect(attemptMinutes).toEqual([0]);
});
