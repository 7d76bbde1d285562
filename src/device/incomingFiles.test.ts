import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { subscribeToIncomingFiles } from './incomingFiles';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }));
jest.mock('./sourceFile', () => ({
  createSourceFile: (uri: string, name: string | null) => ({ uri, name }),
}));

const linking = jest.mocked(Linking);
const sharing = jest.mocked(Sharing);
const URI = 'content://chat/item/12';
const isAndroid = Platform.OS === 'android';

beforeEach(() => {
  jest.clearAllMocks();
  linking.getLinkingURL.mockReturnValue(null);
  sharing.getSharedPayloads.mockReset().mockReturnValue([]);
});
afterEach(() => jest.useRealTimers());

function subscribe() {
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  subscribeToIncomingFiles(listener);
  return {
    listener,
    emitUrl: (url: string) => linking.addEventListener.mock.lastCall![1]({ url }),
    activateApp: () => addAppStateListener.mock.lastCall![1]('active'),
  };
}

test('delivers and clears the file that launched the app', () => {
  linking.getLinkingURL.mockReturnValueOnce(URI);
  expect(subscribe().listener.mock.calls).toEqual([[[{ uri: URI, name: null }]]]);
  expect(linking.clearInitialURL).toHaveBeenCalledTimes(1);
});

test('leaves other links to the router', () => {
  linking.getLinkingURL.mockReturnValue('senda://settings');
  const { listener, emitUrl } = subscribe();
  emitUrl('senda://settings');
  expect(listener).not.toHaveBeenCalled();
  expect(linking.clearInitialURL).not.toHaveBeenCalled();
});

test('delivers a file opened while the app runs, with its name', () => {
  const { listener, emitUrl } = subscribe();
  const uri = 'file:///app/Documents/Inbox/Mont%20Blanc.gpx';
  emitUrl(uri);
  expect(listener.mock.calls).toEqual([[[{ uri, name: 'Mont Blanc.gpx' }]]]);
});

test('delivers a file that arrived with no url event once the app is active', () => {
  const { listener, activateApp } = subscribe();
  linking.getLinkingURL.mockReturnValueOnce(URI);
  activateApp();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers once a file that is both the launch URL and an event', () => {
  linking.getLinkingURL.mockReturnValueOnce(URI);
  const { listener, emitUrl } = subscribe();
  emitUrl(URI);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers a file again when the user opens it again later', () => {
  jest.useFakeTimers();
  const { listener, emitUrl } = subscribe();
  emitUrl(URI);
  jest.advanceTimersByTime(5000);
  emitUrl(URI);
  expect(listener).toHaveBeenCalledTimes(2);
});

if (isAndroid) {
  test('delivers and clears the shared files that launched the app', () => {
    sharing.getSharedPayloads.mockReturnValueOnce([
      { shareType: 'text', value: URI },
      { shareType: 'url', value: 'https://example.org' },
    ]);
    expect(subscribe().listener.mock.calls).toEqual([[[{ uri: URI, name: null }]]]);
    expect(sharing.clearSharedPayloads).toHaveBeenCalledTimes(1);
  });

  test('delivers a file shared while the app runs', () => {
    const { listener, emitUrl } = subscribe();
    sharing.getSharedPayloads.mockReturnValueOnce([{ shareType: 'file', value: URI }]);
    emitUrl('senda://expo-sharing');
    expect(listener.mock.calls).toEqual([[[{ uri: URI, name: null }]]]);
  });
} else {
  test('never reads shared payloads', () => {
    subscribe().emitUrl(URI);
    expect(sharing.getSharedPayloads).not.toHaveBeenCalled();
  });
}
