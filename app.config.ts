import type { ExpoConfig } from 'expo/config';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.senda.mobile';
const LANGUAGES = ['en', 'fr', 'es'];
const LIGHT_BACKGROUND_COLOR = '#F3EEE3';
const DARK_BACKGROUND_COLOR = '#111818';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';

const TRACK_FILE_TYPES = [
  {
    name: 'GPX',
    identifier: 'com.topografix.gpx',
    extension: 'gpx',
    mimeTypes: ['application/gpx+xml', 'application/gpx'],
  },
  {
    name: 'TCX',
    identifier: 'com.garmin.tcx',
    extension: 'tcx',
    mimeTypes: ['application/vnd.garmin.tcx+xml', 'application/tcx+xml'],
  },
];

/** Android file managers and chat apps send track files with generic types and no extension. */
const INCOMING_MIME_TYPES = [
  ...TRACK_FILE_TYPES.flatMap(({ mimeTypes }) => mimeTypes),
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  config: { usesNonExemptEncryption: false },
  entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  infoPlist: {
    ...englishTexts.ios,
    // For imports from http addresses. iOS ignores this key if NSAllowsLocalNetworking is present.
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    // iOS then hands over a copy, which needs no security-scoped access.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: TRACK_FILE_TYPES.map(({ name, identifier }) => ({
      CFBundleTypeName: name,
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Default',
      LSItemContentTypes: [identifier],
    })),
    UTImportedTypeDeclarations: TRACK_FILE_TYPES.map((fileType) => ({
      UTTypeIdentifier: fileType.identifier,
      UTTypeDescription: fileType.name,
      UTTypeConformsTo: ['public.xml'],
      UTTypeTagSpecification: {
        'public.filename-extension': [fileType.extension],
        'public.mime-type': fileType.mimeTypes,
      },
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/images/adaptive-icon.png',
    monochromeImage: './assets/images/monochrome-icon.png',
    backgroundColor: LIGHT_BACKGROUND_COLOR,
  },
  // expo-task-manager schedules persisted jobs, which crash without RECEIVE_BOOT_COMPLETED.
  permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'],
  // The project template and the libraries' manifests declare these; the app uses none.
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT', 'BROWSABLE'],
      data: INCOMING_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
};

const plugins: ExpoConfig['plugins'] = [
  'expo-router',
  // The generated scheme would be added to every VIEW filter, including the one for track files.
  ['expo-dev-client', { addGeneratedScheme: false }],
  '@maplibre/maplibre-react-native',
  [
    'expo-build-properties',
    // The iOS 27 SDK requires the scene life cycle.
    { android: { usesCleartextTraffic: true }, ios: { enableSceneSupport: true } },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash-light.png',
      imageWidth: 200,
      backgroundColor: LIGHT_BACKGROUND_COLOR,
      dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
    },
  ],
  ['expo-localization', { supportedLocales: LANGUAGES }],
  [
    'expo-location',
    {
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
      // Only iOS 10 and earlier read this text.
      locationAlwaysPermission: false,
    },
  ],
  './plugins/withoutPushEntitlement',
  [
    'expo-notifications',
    {
      icon: NOTIFICATION_ICON,
      color: '#E8612C',
      sounds: ['./assets/sounds/off_track_beep.wav', './assets/sounds/silence.wav'],
    },
  ],
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  [
    'expo-sharing',
    {
      android: {
        enabled: true,
        singleShareMimeTypes: INCOMING_MIME_TYPES,
        multipleShareMimeTypes: INCOMING_MIME_TYPES,
      },
    },
  ],
  ['./plugins/withAsyncStorageSize', { sizeMb: 512 }],
  './plugins/withoutDeviceTransfer',
  './plugins/withoutRestoredIntent',
];

const config: ExpoConfig = {
  name: 'Senda',
  slug: 'senda',
  scheme: 'senda',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
  ),
  ios,
  android,
  plugins,
  extra: { mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN },
};

export default config;
