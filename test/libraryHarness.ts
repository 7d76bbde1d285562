import type { TrackDraft } from '@core/track/track';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { createFakeSystemService } from '@dev/fakes/fakeSystemService';
import { createI18n } from '@i18n/createI18n';
import { createLibraryStore } from '@state/library/libraryStore';
import { createSettingsStore } from '@state/settingsStore';
import { createToastStore } from '@state/toastStore';

import { createRandomWalk, createSyntheticDraft, immediateCheckpoint } from './syntheticTracks';

/** Creates the settings and library stores over a copy of `initialEntries`, and loads nothing. */
export function createLibraryHarness(initialEntries: Record<string, string> = {}) {
  const keyValueStore = createFakeKeyValueStore({ initialEntries });
  const services = { keyValueStore, system: createFakeSystemService() };
  const i18n = createI18n();
  const toasts = createToastStore();
  const settings = createSettingsStore(services, { i18n, toasts });
  const library = createLibraryStore(services, { settings, toasts });
  return {
    keyValueStore,
    i18n,
    getSettings: settings.getState,
    getLibrary: library.getState,
    getToastKey: () => toasts.getState().lastToast?.messageKey,
    getTrackNames: () => library.getState().tracks.map(({ name }) => name),
    addDrafts: (...drafts: TrackDraft[]) =>
      library.getState().addTracks(drafts, 'file', immediateCheckpoint),
  };
}

export type LibraryHarness = ReturnType<typeof createLibraryHarness>;

/** Returns loaded stores that hold one small track for each of `trackNames`. */
export async function startLibrary(...trackNames: string[]): Promise<LibraryHarness> {
  const harness = createLibraryHarness();
  await harness.getLibrary().loadLibrary();
  for (const name of trackNames) await harness.addDrafts(await createNamedDraft(name));
  return harness;
}

/** Starts new stores on what `previous` has stored, with `replacedEntries` written over it. */
export async function restartLibrary(
  previous: LibraryHarness,
  replacedEntries: Record<string, string> = {},
): Promise<LibraryHarness> {
  const harness = createLibraryHarness({
    ...previous.keyValueStore.getEntries(),
    ...replacedEntries,
  });
  await harness.getSettings().loadSettings();
  await harness.getLibrary().loadLibrary();
  return harness;
}

export function createNamedDraft(name: string, pointCount = 50): Promise<TrackDraft> {
  return createSyntheticDraft(createRandomWalk(pointCount), { name });
}
