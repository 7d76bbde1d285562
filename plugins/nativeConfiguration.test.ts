import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';

import englishTexts from '../assets/locales/en.json';
import spanishTexts from '../assets/locales/es.json';
import frenchTexts from '../assets/locales/fr.json';

interface ModResults {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

/** Runs every config plugin in memory and returns the native files that a prebuild would write. */
function introspectConfig(): ExpoConfig & { _internal: { modResults: ModResults } } {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.resolve(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', MAPBOX_ACCESS_TOKEN: 'pk.test' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(json);
}

const config = introspectConfig();
const { android, ios } = config._internal.modResults;

test('passes MAPBOX_ACCESS_TOKEN to the app', () => {
  expect(config.extra?.mapboxAccessToken).toBe('pk.test');
});

describe('Android', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest);
  const mimeTypes = [
    'application/gpx+xml',
    'application/gpx',
    'application/vnd.garmin.tcx+xml',
    'application/tcx+xml',
    'application/xml',
    'text/xml',
    'application/octet-stream',
  ];

  function listPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
    return (android.manifest.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  function listFilterData(action: string) {
    return (activity['intent-filter'] ?? [])
      .filter(
        (filter) => filter.action?.[0]?.$['android:name'] === `android.intent.action.${action}`,
      )
      .map((filter) => filter.data?.map(({ $ }) => $));
  }

  test('requests no permission beyond location, alerts and the network', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('blocks the storage, overlay and push permissions that libraries declare', () => {
    expect(listPermissions({ isBlocked: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('opens content URIs by MIME type, with no path pattern', () => {
    expect(listFilterData('VIEW')).toContainEqual(
      mimeTypes.map((mimeType) => ({ 'android:scheme': 'content', 'android:mimeType': mimeType })),
    );
  });

  test.each(['SEND', 'SEND_MULTIPLE'])('receives track files through %s', (action) => {
    expect(listFilterData(action)).toEqual([
      mimeTypes.map((mimeType) => ({ 'android:mimeType': mimeType })),
    ]);
  });

  test('declares no media service', () => {
    expect(application.service ?? []).toEqual([]);
  });

  test('disables backup and device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('allows http', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('raises the AsyncStorage limit to 512 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});

describe('iOS', () => {
  // expo-dev-client's build phase removes the local network text from release builds.
  const permissionKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();

  test('has the time-sensitive entitlement and no push entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('runs in the background for location tasks only', () => {
    expect(ios.infoPlist.UIBackgroundModes?.toSorted()).toEqual(['fetch', 'location']);
  });

  test('has permission texts for location and motion, and none for the microphone', () => {
    expect(permissionKeys).toEqual([
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('uses the English permission texts by default', () => {
    expect(ios.infoPlist).toMatchObject(englishTexts.ios);
  });

  describe.each([
    { language: 'en', texts: englishTexts.ios },
    { language: 'fr', texts: frenchTexts.ios },
    { language: 'es', texts: spanishTexts.ios },
  ])('in $language', ({ texts }) => {
    test('translates every permission text', () => {
      expect(Object.keys(texts).sort()).toEqual(permissionKeys);
    });

    test('has no double quote, which would corrupt InfoPlist.strings', () => {
      expect(Object.values(texts).join()).not.toContain('"');
    });
  });

  test('opens GPX and TCX documents', () => {
    expect(ios.infoPlist.CFBundleDocumentTypes).toMatchObject([
      { LSItemContentTypes: ['com.topografix.gpx'] },
      { LSItemContentTypes: ['com.garmin.tcx'] },
    ]);
  });

  test.each([
    { identifier: 'com.topografix.gpx', extension: 'gpx' },
    { identifier: 'com.garmin.tcx', extension: 'tcx' },
  ])('declares $identifier for the extension $extension', ({ identifier, extension }) => {
    expect(ios.infoPlist.UTImportedTypeDeclarations).toContainEqual(
      expect.objectContaining({
        UTTypeIdentifier: identifier,
        UTTypeConformsTo: ['public.xml'],
        UTTypeTagSpecification: expect.objectContaining({
          'public.filename-extension': [extension],
        }),
      }),
    );
  });

  test('receives documents as copies', () => {
    expect(ios.infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('allows http, with no key that would override it', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('uses the scene life cycle', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });
});
