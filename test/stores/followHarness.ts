import type { Fix } from '@core/follow/fix';
import type { Settings } from '@core/settings/settings';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import type { LocationAccess } from '@services/locationService';
import { createStores, loadStores, type Stores } from '@state/stores';

import {
  createPoint,
  createSyntheticDraft,
  immediateCheckpoint,
  type SyntheticPoint,
} from '@test/tracks/syntheticTracks';

interface HarnessOptions {
  settings?: Partial<Settings>;
  access?: Partial<LocationAccess>;
  /** Defaults to a line 5 km due north, so that a fix's `eastM` is its deviation. */
  points?: SyntheticPoint[] | SyntheticPoint[][];
}

export type FollowHarness = Awaited<ReturnType<typeof createFollowHarness>>;

export function createFix(eastM: number, northM: number, overrides: Partial<Fix> = {}): Fix {
  const { lat, lon } = createPoint(eastM, northM);
  return { lat, lon, speedMps: 1.2, accuracyM: 5, timestamp: Date.now(), ...overrides };
}

/** Advances the fake clock and runs every pending promise. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app on screen with real stores, fake services, fake timers and one saved track. */
export async function createFollowHarness(options: HarnessOptions = {}) {
  jest.useFakeTimers({ now: Date.UTC(2026, 5, 1, 8) });
  const services = createFakeServices();
  const { location, alerts, system } = services;
  location.setAccess(options.access ?? {});

  /** Does what the phone's entry point does. */
  function startProcess(): Stores {
    // Clearing the previous process's timers also resets the fake clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    for (const service of [location, alerts, system]) service.simulateProcessExit();
    const newStores = createStores(services);
    location.setBackgroundHandler(newStores.follow.getState().processBackgroundFixes);
    return newStores;
  }

  let stores = startProcess();
  await loadStores(stores);
  await stores.settings.getState().updateSettings(options.settings ?? {});

  async function addTrack(name: string, points?: HarnessOptions['points']): Promise<string> {
    const draft = await createSyntheticDraft(points ?? [createPoint(0, 0), createPoint(0, 5000)], {
      name,
    });
    const [track] = await stores.library.getState().addTracks([draft], 'file', immediateCheckpoint);
    await advanceTime();
    return track!.id;
  }

  /** Emits a fix 5 s after the previous one, which satisfies the cadence of both profiles. */
  async function moveTo(eastM: number, northM: number, overrides?: Partial<Fix>): Promise<void> {
    await advanceTime(5000);
    await location.emitFix(createFix(eastM, northM, overrides));
    await advanceTime();
  }

  return {
    ...services,
    trackId: await addTrack('Ridge', options.points),
    addTrack,
    moveTo,
    getStores: () => stores,
    getFollow: () => stores.follow.getState(),
    getPosition: () => stores.position.getState(),
    getPermissions: () => stores.permissions.getState(),
    getLibrary: () => stores.library.getState(),
    getLastToastKey: () => stores.toasts.getState().lastToast?.messageKey,
    /** Emits the two fixes that raise an alert, 80 m east of the track. */
    async leaveTrack() {
      await moveTo(80, 100);
      await moveTo(80, 100);
    },
    async updateSettings(changes: Partial<Settings>) {
      await stores.settings.getState().updateSettings(changes);
      await advanceTime();
    },
    async setAppActive(isActive: boolean) {
      system.setAppActive(isActive);
      await advanceTime();
    },
    async setMapVisible(isVisible: boolean) {
      stores.follow.getState().setMapVisible(isVisible);
      await advanceTime();
    },
    /** Replaces the process with one that has loaded nothing and shows no screen. */
    startHeadless() {
      system.simulateProcessExit();
      system.setAppActive(false);
      stores = startProcess();
    },
    async restartApp() {
      system.simulateProcessExit();
      system.setAppActive(true);
      stores = startProcess();
      await loadStores(stores);
      await advanceTime();
    },
  };
}

/** Like `createFollowHarness`, with the track being followed. */
export async function createFollowingHarness(options?: HarnessOptions): Promise<FollowHarness> {
  const harness = await createFollowHarness(options);
  await harness.getFollow().startFollow(harness.trackId);
  return harness;
}
