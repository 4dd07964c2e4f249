import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createBackgroundRefresh } from './backgroundRefresh';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const backgroundRefresh = createBackgroundRefresh();

afterEach(() => {
  jest.clearAllMocks();
});

test('defineTask defines the task without running it', () => {
  const runTask = jest.fn();
  backgroundRefresh.defineTask(runTask);

  expect(defineTask.mock.calls).toEqual([['refresh-guide', expect.any(Function)]]);
  expect(runTask).not.toHaveBeenCalled();
});

test.each([
  ['resolves', 'Success', () => Promise.resolve()],
  ['rejects', 'Failed', () => Promise.reject(new Error('Write failed'))],
])('a task that %s reports %s', async (_outcome, resultName, runTask) => {
  backgroundRefresh.defineTask(runTask);
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTaskResult[resultName]);
});

test('setEnabled(true) registers the task with an interval in minutes', async () => {
  await backgroundRefresh.setEnabled(true);

  expect(registerTaskAsync.mock.calls).toEqual([['refresh-guide', { minimumInterval: 120 }]]);
  expect(unregisterTaskAsync).not.toHaveBeenCalled();
});

test('setEnabled(false) unregisters the task', async () => {
  await backgroundRefresh.setEnabled(false);

  expect(unregisterTaskAsync.mock.calls).toEqual([['refresh-guide']]);
  expect(registerTaskAsync).not.toHaveBeenCalled();
});
