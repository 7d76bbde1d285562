import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import { createSystemService } from './systemService';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'fr-CH' }, { languageTag: 'en-US' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

const addEventListener = jest.mocked(AppState.addEventListener);

function emitAppStateEvent(eventType: 'change' | 'focus', state: AppStateStatus): void {
  AppState.currentState = state;
  addEventListener.mock.calls.find(([type]) => type === eventType)?.[1](state);
}

beforeEach(() => jest.clearAllMocks());

test('returns the locale tags in order of preference', () => {
  expect(createSystemService().getLocaleTags()).toEqual(['fr-CH', 'en-US']);
});

test('reads the clock format from the calendar', () => {
  expect(createSystemService().uses24HourClock()).toBe(false);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('reports the state %s as active: %s', (state, expected) => {
  const service = createSystemService();
  const listener = jest.fn();
  service.subscribeToAppActivity(listener);
  emitAppStateEvent('change', state);
  expect(listener.mock.calls).toEqual([[expected]]);
  expect(service.isAppActive()).toBe(expected);
});

test('repeats the state when the Android window regains focus', () => {
  const listener = jest.fn();
  createSystemService().subscribeToAppActivity(listener);
  emitAppStateEvent('focus', 'active');
  expect(listener.mock.calls).toEqual(Platform.OS === 'android' ? [[true]] : []);
});

test('takes and releases keep-awake under one tag', () => {
  const service = createSystemService();
  service.setKeepScreenOn(true);
  service.setKeepScreenOn(false);
  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['follow']]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['follow']]);
});
