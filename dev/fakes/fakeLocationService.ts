import type { Fix } from '@core/follow/fix';
import type {
  BackgroundTaskOptions,
  LocationAccess,
  LocationService,
} from '@services/locationService';
import type { PermissionState } from '@services/permission';
import type { SystemService } from '@services/systemService';

import { createListenerSet } from './listenerSet';

type LocationPermissionName = 'foregroundLocation' | 'backgroundLocation';
type BackgroundHandler = (fixes: Fix[]) => Promise<void>;

export interface FakeLocationService extends LocationService {
  access: LocationAccess;
  /** What the user answers to each prompt. Only an `undetermined` permission shows one. */
  promptAnswers: Record<LocationPermissionName, PermissionState>;
  shownPrompts: LocationPermissionName[];
  openedSettingsCount: number;
  /** The running task's options, or null. As on a phone, the task outlives the process. */
  backgroundTask: BackgroundTaskOptions | null;
  shouldRefuseBackgroundTask: boolean;
  /** As on a phone, the app sees the change at its next check. */
  setAccess(changes: Partial<LocationAccess>): void;
  /** Stands for the task definition in the phone's entry point. */
  setBackgroundHandler(handler: BackgroundHandler): void;
  /** Goes to the watch while the app is active, and to the background handler while the task runs. */
  emitFix(fix: Fix): Promise<void>;
  /** Like `emitFix`, but the background handler receives all the fixes in one call. */
  emitFixes(fixes: Fix[]): Promise<void>;
  emitHeading(headingDeg: number): void;
  getFixWatchCount(): number;
  getHeadingWatchCount(): number;
  /** Drops what a process exit drops: the watches and the background handler. */
  simulateProcessExit(): void;
}

/** Starts with every permission granted. */
export function createFakeLocationService(
  system: Pick<SystemService, 'isAppActive'>,
): FakeLocationService {
  const fixListeners = createListenerSet<Fix>();
  const headingListeners = createListenerSet<number>();
  let backgroundHandler: BackgroundHandler | null = null;

  async function requestPermission(name: LocationPermissionName): Promise<void> {
    if (service.access[name] !== 'undetermined') return;
    service.shownPrompts.push(name);
    service.setAccess({ [name]: service.promptAnswers[name] });
  }

  function assertForegroundPermission(): void {
    const { foregroundLocation } = service.access;
    if (foregroundLocation !== 'granted') {
      throw new Error(`The foreground location permission is ${foregroundLocation}.`);
    }
  }

  const service: FakeLocationService = {
    access: {
      foregroundLocation: 'granted',
      backgroundLocation: 'granted',
      isLocationPrecise: true,
      areLocationServicesEnabled: true,
    },
    promptAnswers: { foregroundLocation: 'granted', backgroundLocation: 'granted' },
    shownPrompts: [],
    openedSettingsCount: 0,
    backgroundTask: null,
    shouldRefuseBackgroundTask: false,

    getAccess: async () => service.access,
    requestForegroundPermission: () => requestPermission('foregroundLocation'),
    requestBackgroundPermission: () => requestPermission('backgroundLocation'),
    async openLocationSettings() {
      service.openedSettingsCount += 1;
    },
    async watchFixes(listener) {
      assertForegroundPermission();
      return fixListeners.add(listener);
    },
    watchHeading: async (listener) => headingListeners.add(listener),
    async startBackgroundTask(options) {
      assertForegroundPermission();
      if (service.shouldRefuseBackgroundTask || !system.isAppActive()) {
        throw new Error('The system refused to start the foreground service.');
      }
      service.backgroundTask = options;
    },
    async stopBackgroundTask() {
      service.backgroundTask = null;
    },

    setAccess(changes) {
      service.access = { ...service.access, ...changes };
    },
    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },
    emitFix: (fix) => service.emitFixes([fix]),
    async emitFixes(fixes) {
      const { foregroundLocation, areLocationServicesEnabled } = service.access;
      if (foregroundLocation !== 'granted' || !areLocationServicesEnabled) return;
      if (system.isAppActive()) fixes.forEach((fix) => fixListeners.emit(fix));
      if (service.backgroundTask !== null) await backgroundHandler?.(fixes);
    },
    emitHeading(headingDeg) {
      if (system.isAppActive()) headingListeners.emit(headingDeg);
    },
    getFixWatchCount: fixListeners.getCount,
    getHeadingWatchCount: headingListeners.getCount,
    simulateProcessExit() {
      fixListeners.clear();
      headingListeners.clear();
      backgroundHandler = null;
    },
  };
  return service;
}
