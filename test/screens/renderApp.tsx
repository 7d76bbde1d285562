import { router } from 'expo-router';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { readFileSync } from 'node:fs';
import { Profiler, type ReactNode } from 'react';

import type { Fix } from '@core/follow/fix';
import type { Settings } from '@core/settings/settings';
import { createFakeServices, type FakeServices } from '@dev/fakes/createFakeServices';
import { createFakeFileService } from '@dev/fakes/fakeFileService';
import { FakeMapView } from '@dev/fakes/FakeMapView';
import { AppProviders } from '@features/app/AppProviders';
import type { Unsubscribe } from '@services/subscription';
import { createStores, loadStores, type Stores } from '@state/stores';

import { createFix } from '@test/stores/followHarness';
import { advanceTime, pressButton, runAction } from '@test/screens/screenDriver';
import { RIDGE, type TrackSeed } from '@test/screens/screenTracks';
import { createSyntheticDraft, immediateCheckpoint } from '@test/tracks/syntheticTracks';

interface AppOptions {
  /** Saved before the app starts, oldest first. */
  tracks?: TrackSeed[];
  settings?: Partial<Settings>;
  services?: Partial<FakeServices>;
  /** Sets the fakes' conditions once the tracks are saved, before the app starts. */
  configureServices?: (services: FakeServices) => unknown;
  initialUrl?: string;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

const START_TIME_MS = Date.UTC(2026, 5, 1, 8);
/** Satisfies the cadence of both profiles. */
const FIX_INTERVAL_MS = 5000;
const ROUTES_DIRECTORY = './app';

// With an empty cache, compiling the routes takes long. At import, no test's timeout applies.
const routes = getMockContext(ROUTES_DIRECTORY);
for (const routeKey of routes.keys()) routes(routeKey);

/** Does what the phone's entry point does. `exit` drops what the end of a process drops. */
function startProcess(services: FakeServices) {
  const { alerts, files, location, network, system } = services;
  const subscriptions: Unsubscribe[] = [];
  const addSubscription = (unsubscribe: Unsubscribe) => {
    subscriptions.push(unsubscribe);
    return unsubscribe;
  };
  const stores = createStores({
    ...services,
    files: {
      ...files,
      subscribeToIncomingFiles: (listener) =>
        addSubscription(files.subscribeToIncomingFiles(listener)),
    },
    network: {
      ...network,
      subscribeToConnectivity: (listener) =>
        addSubscription(network.subscribeToConnectivity(listener)),
    },
  });
  location.setBackgroundHandler(stores.follow.getState().processBackgroundFixes);

  function exit(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    for (const service of [alerts, location, system]) service.simulateProcessExit();
    // Clearing the timers also resets the fake clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
  }

  return { stores, exit };
}

async function saveInitialData(services: FakeServices, { tracks = [], settings }: AppOptions) {
  const { stores, exit } = startProcess(services);
  await loadStores(stores);
  if (settings) await stores.settings.getState().updateSettings(settings);
  const drafts = await Promise.all(tracks.map((seed) => createSyntheticDraft(seed.points, seed)));
  // The first of the drafts that are added together counts as the newest.
  const summaries = await stores.library
    .getState()
    .addTracks(drafts.reverse(), 'file', immediateCheckpoint);
  await jest.advanceTimersByTimeAsync(0);
  exit();
  return summaries.map(({ id }) => id).reverse();
}

/** Starts the app's real routes and stores on fake services and fake timers. */
export async function renderApp(options: AppOptions = {}) {
  jest.useFakeTimers({ now: START_TIME_MS });
  const services = createFakeServices({
    MapView: FakeMapView,
    files: createFakeFileService({
      loadSampleBytes: () => new Uint8Array(readFileSync('assets/data/sample-hike.gpx')),
    }),
    ...options.services,
  });
  const trackIds = await saveInitialData(services, options);
  await options.configureServices?.(services);
  let appProcess = startProcess(services);
  let commitCount = 0;

  async function renderScreens(stores: Stores, initialUrl?: string) {
    const wrapper = ({ children }: { children: ReactNode }) => (
      <Profiler id="app" onRender={() => (commitCount += 1)}>
        <AppProviders services={services} stores={stores}>
          {children}
        </AppProviders>
      </Profiler>
    );
    const view = renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper });
    await advanceTime();
    return view;
  }

  function replaceProcess(isAppActive: boolean): void {
    view.unmount();
    appProcess.exit();
    services.system.setAppActive(isAppActive);
    appProcess = startProcess(services);
  }

  let view = await renderScreens(appProcess.stores, options.initialUrl);

  return {
    ...services,
    trackIds,
    getStores: () => appProcess.stores,
    getPathname: () => view.getPathname(),
    /** Counts React's commits anywhere in the app. */
    getCommitCount: () => commitCount,
    /** Newest first, as the library lists them. */
    listTrackNames: () =>
      appProcess.stores.library
        .getState()
        .tracks.map(({ name }) => name)
        .reverse(),
    navigateTo: (path: string) => runAction(() => router.navigate(path)),
    setAppActive: (isActive: boolean) => runAction(() => services.system.setAppActive(isActive)),

    setOnline: (isOnline: boolean) =>
      runAction(() => {
        services.maps.setOnline(isOnline);
        services.network.setOnline(isOnline);
      }),

    /** Emits the next fix, at an offset in metres from the start of the synthetic tracks. */
    async moveTo(eastM: number, northM: number, overrides?: Partial<Fix>) {
      await advanceTime(FIX_INTERVAL_MS);
      await runAction(() => services.location.emitFix(createFix(eastM, northM, overrides)));
    },

    /** Ends the process and starts one with the same storage and nothing in memory. */
    async restart() {
      replaceProcess(true);
      view = await renderScreens(appProcess.stores);
    },

    /** Like `restart`, but the new process loads nothing and renders no screen. */
    restartHeadless: () => replaceProcess(false),
  };
}

/** Starts the app and opens the Track Detail of the first track, `RIDGE` by default. */
export async function renderTrackDetail({ tracks = [RIDGE], ...options }: AppOptions = {}) {
  const app = await renderApp({ ...options, tracks });
  await pressButton(tracks[0]!.name);
  return app;
}

/** Starts the app on the Map tab and follows the first track, `RIDGE` by default. */
export async function renderFollowedTrack({ tracks = [RIDGE], ...options }: AppOptions = {}) {
  const app = await renderApp({ ...options, tracks, initialUrl: '/map' });
  await runAction(() => app.getStores().follow.getState().startFollow(app.trackIds[0]!));
  return app;
}

/** Downloads the track's area from its open Track Detail. */
export async function downloadArea(app: TestApp): Promise<void> {
  await pressButton('Download offline area');
  await pressButton('Download');
  await runAction(() => app.maps.advanceDownload(1));
}
