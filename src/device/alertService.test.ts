import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import type * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';

import type { AlertNotification } from '@services/alertService';

import { createAlertService } from './alertService';

const mockPlayer = { seekTo: jest.fn(), play: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Warning: 'warning' },
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'default',
  AndroidImportance: { NONE: 2, HIGH: 6 },
  AndroidNotificationPriority: { HIGH: 'high' },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const notifications =
  jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');
const vibrateSpy = jest.spyOn(Vibration, 'vibrate').mockImplementation();

const BEEP = 'off_track_beep.wav';
const PATTERN_MS = [0, 500, 200, 500, 200, 500];
const NOTIFICATION: AlertNotification = {
  id: 'offTrack',
  title: 'Off track',
  body: 'Track is to the north',
  vibrate: true,
  beep: true,
  channelName: 'Alerts',
  muteLabel: 'Mute',
};

function getCallOrder(...mocks: { mock: { invocationCallOrder: number[] } }[]): number[] {
  const orders = mocks.map(({ mock }) => mock.invocationCallOrder[0]!);
  return orders.map((order) => orders.filter((other) => other <= order).length);
}

function getRequest(): Notifications.NotificationRequestInput {
  return notifications.scheduleNotificationAsync.mock.calls[0][0];
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getLastNotificationResponse.mockReturnValue(null);
});

describe.each([
  { vibrate: true, beep: true, channelId: 'alerts-v1-vibration-beep', sound: BEEP },
  {
    vibrate: true,
    beep: false,
    channelId: 'alerts-v1-vibration-no-beep',
    sound: isAndroid ? false : 'silence.wav',
  },
  { vibrate: false, beep: true, channelId: 'alerts-v1-no-vibration-beep', sound: BEEP },
  { vibrate: false, beep: false, channelId: 'alerts-v1-no-vibration-no-beep', sound: false },
])('with vibrate $vibrate and beep $beep', ({ vibrate, beep, channelId, sound }) => {
  beforeEach(() => createAlertService().showNotification({ ...NOTIFICATION, vibrate, beep }));

  test('the content matches the toggles', () => {
    const { content, trigger } = getRequest();
    expect([content.sound, content.vibrate]).toEqual([sound, vibrate ? PATTERN_MS : undefined]);
    expect(trigger).toEqual({ channelId });
  });

  test('Android gets a high-importance channel that matches the toggles', () => {
    const expectedChannel = {
      name: 'Alerts',
      importance: 6,
      sound: beep ? BEEP : null,
      enableVibrate: vibrate,
      vibrationPattern: vibrate ? PATTERN_MS : undefined,
    };
    expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(
      isAndroid ? [[channelId, expectedChannel]] : [],
    );
  });
});

test('posts a time-sensitive notification under its fixed identifier', async () => {
  await createAlertService().showNotification(NOTIFICATION);
  expect(getRequest()).toMatchObject({
    identifier: 'offTrack',
    content: { title: 'Off track', interruptionLevel: 'timeSensitive' },
  });
});

test('registers a Mute action that does not open the app, before posting', async () => {
  await createAlertService().showNotification(NOTIFICATION);
  const { setNotificationCategoryAsync, scheduleNotificationAsync } = notifications;
  expect(setNotificationCategoryAsync).toHaveBeenCalledWith(
    getRequest().content.categoryIdentifier,
    [{ identifier: 'mute', buttonTitle: 'Mute', options: { opensAppToForeground: false } }],
  );
  expect(getCallOrder(setNotificationCategoryAsync, scheduleNotificationAsync)).toEqual([1, 2]);
});

test('gives a notification with no mute label no category', async () => {
  await createAlertService().showNotification({ ...NOTIFICATION, muteLabel: null });
  expect(getRequest().content).not.toHaveProperty('categoryIdentifier');
});

test('puts the delay and the channel in the trigger of a scheduled notification', async () => {
  await createAlertService().scheduleNotification(NOTIFICATION, 180);
  expect(getRequest().trigger).toEqual({
    type: 'timeInterval',
    seconds: 180,
    channelId: 'alerts-v1-vibration-beep',
  });
});

test('lets a notification sound while the app is on screen', async () => {
  createAlertService();
  const handler = notifications.setNotificationHandler.mock.calls[0][0];
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('starts the vibration pattern after the haptic, which would cancel it', async () => {
  await createAlertService().vibrate();
  expect(vibrateSpy).toHaveBeenCalledWith(isAndroid ? PATTERN_MS : [0, 700, 700]);
  expect(getCallOrder(jest.mocked(notificationAsync), vibrateSpy)).toEqual([1, 2]);
});

if (isAndroid) {
  test('rejects a notification whose channel the user has blocked', async () => {
    notifications.setNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });
    await expect(createAlertService().showNotification(NOTIFICATION)).rejects.toThrow(
      'blocked the notification channel alerts-v1-vibration-beep',
    );
  });
}

test('vibrates even when the haptic fails', async () => {
  jest.mocked(notificationAsync).mockRejectedValueOnce(new Error('No haptic engine.'));
  await expect(createAlertService().vibrate()).rejects.toThrow('No haptic engine.');
  expect(vibrateSpy).toHaveBeenCalledTimes(1);
});

test('beeps in silent mode and ducks other audio', async () => {
  await createAlertService().playBeep();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  });
  expect(getCallOrder(jest.mocked(setAudioModeAsync), mockPlayer.seekTo, mockPlayer.play)).toEqual([
    1, 2, 3,
  ]);
});

test('rewinds one player for every beep', async () => {
  const service = createAlertService();
  await service.playBeep();
  await service.playBeep();
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(mockPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
});

test.each([
  ['default', [['open']]],
  ['mute', [['mute']]],
  ['other', []],
])('reports the response %s as %j', (actionIdentifier, expectedCalls) => {
  const listener = jest.fn();
  createAlertService().subscribeToNotificationActions(listener);
  notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({ actionIdentifier });
  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('reports the tap that launched the app, and clears it', () => {
  notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });
  const listener = jest.fn();
  createAlertService().subscribeToNotificationActions(listener);
  expect(listener.mock.calls).toEqual([['open']]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('does not replay a Mute from before the start', () => {
  notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'mute' });
  const listener = jest.fn();
  createAlertService().subscribeToNotificationActions(listener);
  expect(listener).not.toHaveBeenCalled();
});
