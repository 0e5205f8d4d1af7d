import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';

import { deviceBackgroundWork } from './deviceBackgroundWork';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task');

const { defineTask } = jest.requireMock('expo-task-manager');

beforeEach(() => jest.clearAllMocks());

test.each([
  ['success', () => Promise.resolve(), BackgroundTaskResult.Success],
  ['failure', () => Promise.reject(new Error('offline')), BackgroundTaskResult.Failed],
])("the task's %s is reported to the OS", async (_name, runTask, expected) => {
  deviceBackgroundWork.defineTask(runTask);

  expect(await defineTask.mock.lastCall[1]()).toBe(expected);
});

test('scheduleTask registers the defined task for every 15 minutes', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Available);
  deviceBackgroundWork.defineTask(jest.fn());

  await deviceBackgroundWork.scheduleTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

test('scheduleTask does nothing when the OS restricts background work', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Restricted);

  await deviceBackgroundWork.scheduleTask();

  expect(registerTaskAsync).not.toHaveBeenCalled();
});
