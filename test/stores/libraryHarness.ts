import type { TrackDraft } from '@core/track/track';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { createStores } from '@state/stores';
import {
  createRandomWalk,
  createSyntheticDraft,
  immediateCheckpoint,
} from '@test/tracks/syntheticTracks';

/** Creates the real stores over a copy of `initialEntries`, and loads nothing. */
export function createLibraryHarness(initialEntries: Record<string, string> = {}) {
  const keyValueStore = createFakeKeyValueStore({ initialEntries });
  const { i18n, toasts, settings, library } = createStores(createFakeServices({ keyValueStore }));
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
