import { redirectSystemPath } from './redirectSystemPath';

describe.each([
  'content://com.android.providers.downloads.documents/document/42',
  'file:///private/var/mobile/Inbox/ridge.gpx',
  'senda://expo-sharing',
])('the incoming file %s', (path) => {
  test('opens the library in a cold start', () => {
    expect(redirectSystemPath({ path, initial: true })).toBe('/');
  });

  test('leaves the current screen in a warm start', () => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });
});

test('passes any other link on to the router', () => {
  expect(redirectSystemPath({ path: 'senda://map', initial: false })).toBe('senda://map');
});
