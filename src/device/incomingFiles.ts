import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { getUriFileName } from '@core/parsing/uriFileName';
import type { SourceFile } from '@services/fileService';
import type { Unsubscribe } from '@services/subscription';

import { createSourceFile } from './sourceFile';

const FILE_URI = /^(content|file):/i;
// The launch URL and a url event can both announce one file.
const REPEAT_WINDOW_MS = 2000;

function takeLaunchUris(): string[] {
  const url = Linking.getLinkingURL();
  if (url === null || !FILE_URI.test(url)) return [];
  Linking.clearInitialURL();
  return [url];
}

function takeSharedUris(): string[] {
  // On iOS these calls throw, because Senda has no share extension.
  if (Platform.OS !== 'android') return [];
  const payloads = Sharing.getSharedPayloads();
  if (payloads.length > 0) Sharing.clearSharedPayloads();
  // A `text/xml` file has the share type "text", so the value tells whether it is a file.
  return payloads.map(({ value }) => value);
}

export function subscribeToIncomingFiles(listener: (files: SourceFile[]) => void): Unsubscribe {
  let lastDelivery = { uris: [] as string[], timeMs: 0 };

  function deliverFiles(eventUrls: string[]): void {
    const timeMs = Date.now();
    const repeatedUris = timeMs - lastDelivery.timeMs < REPEAT_WINDOW_MS ? lastDelivery.uris : [];
    const uris = [...new Set([...eventUrls, ...takeLaunchUris(), ...takeSharedUris()])].filter(
      (uri) => FILE_URI.test(uri) && !repeatedUris.includes(uri),
    );
    if (uris.length === 0) return;
    lastDelivery = { uris, timeMs };
    listener(uris.map((uri) => createSourceFile(uri, getUriFileName(uri))));
  }

  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => deliverFiles([url])),
    // During a follow, Android can start a new activity in a running process, with no url event.
    AppState.addEventListener('change', (state) => {
      if (state === 'active') deliverFiles([]);
    }),
  ];
  deliverFiles([]);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
