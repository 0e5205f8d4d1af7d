import { getAuthHeaders } from '@/src/api';
import { renderWithProviders, TEST_API_URL, TEST_TOKEN, TEST_USER } from '@/testing';

import { BackgroundTaskScheduler } from './BackgroundTaskScheduler';
import { runBackgroundTask } from './runBackgroundTask';

jest.mock('@/src/features/appeals/outbox/processOutbox');

const { processOutbox } = jest.requireMock('@/src/features/appeals/outbox/processOutbox');

beforeEach(() => processOutbox.mockClear());

test('the task is scheduled for a signed-in user', async () => {
  const { services } = await renderWithProviders(<BackgroundTaskScheduler />, { user: TEST_USER });

  expect(services.backgroundWork.isScheduled()).toBe(true);
});

test('the task is not scheduled for a guest', async () => {
  const { services } = await renderWithProviders(<BackgroundTaskScheduler />);

  expect(services.backgroundWork.isScheduled()).toBe(false);
});

test("the task sends the outbox of the stored session's account", async () => {
  const { services } = await renderWithProviders(<BackgroundTaskScheduler />, { user: TEST_USER });

  await runBackgroundTask(services, TEST_API_URL);

  const [{ accountId, apiClient }] = processOutbox.mock.lastCall;
  expect(accountId).toBe(TEST_USER.id);
  expect(getAuthHeaders(apiClient)).toEqual({ Authorization: `Bearer ${TEST_TOKEN}` });
});

test('the task sends nothing without a session', async () => {
  const { services } = await renderWithProviders(<BackgroundTaskScheduler />);

  await runBackgroundTask(services, TEST_API_URL);

  expect(processOutbox).not.toHaveBeenCalled();
});
