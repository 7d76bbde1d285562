import { registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { defineBackgroundTasks } from './backgroundTasks';
import { LOCATION_TASK_NAME } from './locationService';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-location', () => ({}));
jest.mock('expo-notifications', () => ({ registerTaskAsync: jest.fn(async () => null) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const NOTIFICATION_TASK_NAME = 'senda-notification-action';
const isAndroid = Platform.OS === 'android';
const onFixes = jest.fn();
const onMute = jest.fn();

async function runTask(taskName: string, data: unknown): Promise<void> {
  const executor = jest.mocked(defineTask).mock.calls.find(([name]) => name === taskName)?.[1];
  await executor?.({ data, error: null, executionInfo: { eventId: '1', taskName } });
}

beforeEach(() => {
  jest.clearAllMocks();
  defineBackgroundTasks({ onFixes, onMute });
});

test('passes a batch of locations on in one call', async () => {
  const coords = { latitude: 45, longitude: 6, speed: 1, accuracy: 5 };
  const locations = [1, 2].map((timestamp) => ({ coords, timestamp }));
  await runTask(LOCATION_TASK_NAME, { locations });
  expect(onFixes.mock.calls).toEqual([
    [[1, 2].map((timestamp) => ({ lat: 45, lon: 6, speedMps: 1, accuracyM: 5, timestamp }))],
  ]);
});

test('keeps the task pending until the fixes are processed', async () => {
  let isProcessed = false;
  onFixes.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    isProcessed = true;
  });
  await runTask(LOCATION_TASK_NAME, { locations: [] });
  expect(isProcessed).toBe(true);
});

test('treats an event with no data as an empty batch', async () => {
  await runTask(LOCATION_TASK_NAME, null);
  expect(onFixes).toHaveBeenCalledWith([]);
});

test('registers the notification task on Android only', () => {
  expect(jest.mocked(registerTaskAsync).mock.calls).toEqual(
    isAndroid ? [[NOTIFICATION_TASK_NAME]] : [],
  );
});

test('mutes when Android delivers the Mute action to the task', async () => {
  await runTask(NOTIFICATION_TASK_NAME, { actionIdentifier: 'mute' });
  expect(onMute).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('ignores a payload that is not the Mute action', async () => {
  await runTask(NOTIFICATION_TASK_NAME, { notification: null, data: {} });
  expect(onMute).not.toHaveBeenCalled();
});
