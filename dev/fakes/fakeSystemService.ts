import type { SystemService } from '@services/systemService';

import { createListenerSet } from './listenerSet';

export interface FakeSystemService extends SystemService {
  openedSettingsCount: number;
  openedUrls: string[];
  isScreenKeptOn: boolean;
  selectionHapticCount: number;
  isSplashScreenHidden: boolean;
  setAppActive(isActive: boolean): void;
  setLocaleTags(localeTags: string[]): void;
  /** Drops what a process exit drops: the app's listeners and its keep-awake lock. */
  simulateProcessExit(): void;
}

/** Random, so that ids stay unique when the preview reloads with its stored tracks. */
function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

/** Starts active, in British English. */
export function createFakeSystemService(): FakeSystemService {
  const activityListeners = createListenerSet<boolean>();
  let isAppActive = true;
  let localeTags = ['en-GB'];

  const service: FakeSystemService = {
    openedSettingsCount: 0,
    openedUrls: [],
    isScreenKeptOn: false,
    selectionHapticCount: 0,
    isSplashScreenHidden: false,

    appVersion: '1.0.0',
    getLocaleTags: () => localeTags,
    uses24HourClock: () => true,
    createUuid,
    isAppActive: () => isAppActive,
    subscribeToAppActivity: activityListeners.add,
    async openAppSettings() {
      service.openedSettingsCount += 1;
    },
    async openUrl(url) {
      service.openedUrls.push(url);
    },
    setKeepScreenOn(isEnabled) {
      service.isScreenKeptOn = isEnabled;
    },
    playSelectionHaptic() {
      service.selectionHapticCount += 1;
    },
    hideSplashScreen() {
      service.isSplashScreenHidden = true;
    },

    setAppActive(isActive) {
      if (isActive === isAppActive) return;
      isAppActive = isActive;
      activityListeners.emit(isActive);
    },
    setLocaleTags(newLocaleTags) {
      localeTags = newLocaleTags;
    },
    simulateProcessExit() {
      activityListeners.clear();
      service.isScreenKeptOn = false;
    },
  };
  return service;
}
