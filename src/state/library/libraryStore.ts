import { createStore, type StoreApi } from 'zustand';

import { createCheckpoint, type Checkpoint } from '@core/scheduling/checkpoint';
import { createSerialQueue } from '@core/scheduling/serialQueue';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { prepareTrack } from '@core/track/prepareTrack';
import type { SourceType, TrackDraft, TrackSummary } from '@core/track/track';
import { getNextTrackColor } from '@core/track/trackColors';
import { compareCreationTimes } from '@core/track/trackList';
import { normalizeTrackName } from '@core/track/trackName';
import { createTrackRepository, type UnreadableTrack } from '@data/trackRepository';
import type { Services } from '@services/services';

import type { SettingsStore } from '../settingsStore';
import type { ToastStore } from '../toastStore';
import { createPreparedTrackCache } from './preparedTrackCache';

type TrackChanges = Partial<Pick<TrackSummary, 'name' | 'color' | 'profile' | 'isReversed'>>;

interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** Oldest first. Complete only when `status` is 'ready'. */
  tracks: TrackSummary[];
  /** Stored tracks that cannot be read. They stay in storage untouched. */
  unreadableTracks: UnreadableTrack[];
  /** Reads the summaries and no points. Never rejects; call it again to retry after a failure. */
  loadLibrary(): Promise<void>;
  /**
   * Saves every draft or none, and returns their summaries in the order of `drafts`. Rejects when
   * a write fails or `checkpoint` cancels.
   */
  addTracks(
    drafts: TrackDraft[],
    sourceType: SourceType,
    checkpoint: Checkpoint,
  ): Promise<TrackSummary[]>;
  /** Applies at once. A failed write shows a toast and keeps the change in memory. */
  updateTrack(trackId: string, changes: TrackChanges): Promise<void>;
  /** Resolves to false, with a toast and the track kept, when the removal fails. */
  deleteTrack(trackId: string): Promise<boolean>;
  /**
   * Works before `loadLibrary`, as in a headless start. Null when the track does not exist;
   * rejects when it cannot be read.
   */
  loadTrackSummary(trackId: string): Promise<TrackSummary | null>;
  /** Loads and prepares a track for `summary.profile` and `summary.isReversed`, with a small cache. */
  openTrack(summary: TrackSummary): Promise<PreparedTrack>;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(
  { keyValueStore, system }: Pick<Services, 'keyValueStore' | 'system'>,
  { settings, toasts }: { settings: SettingsStore; toasts: ToastStore },
): LibraryStore {
  const repository = createTrackRepository(keyValueStore);
  // Loading and all writes share one queue, so the orphan clean-up never meets a running import
  // and a late rename cannot restore a deleted track.
  const enqueue = createSerialQueue();
  const preparedTracks = createPreparedTrackCache(async (summary) => {
    const checkpoint = createCheckpoint();
    return prepareTrack(summary, await repository.readContent(summary, checkpoint), checkpoint);
  });

  function findTrack(trackId: string): TrackSummary | undefined {
    return store.getState().tracks.find(({ id }) => id === trackId);
  }

  async function readLibrary() {
    if (store.getState().status === 'failed') store.setState({ status: 'loading' });
    try {
      const { summaries, unreadableTracks } = await repository.listSummaries(createCheckpoint());
      // A track in memory may hold a change that is not written yet.
      const tracksById = new Map(store.getState().tracks.map((track) => [track.id, track]));
      const tracks = summaries.map((summary) => tracksById.get(summary.id) ?? summary);
      tracks.sort(compareCreationTimes);
      store.setState({ status: 'ready', tracks, unreadableTracks });
    } catch {
      store.setState({ status: 'failed' });
      return;
    }
    // Orphans only use space, and the next start tries again.
    await repository.removeOrphans().catch(() => undefined);
  }

  function createSummaries(drafts: TrackDraft[], sourceType: SourceType): TrackSummary[] {
    const { tracks } = store.getState();
    const nowMs = Date.now();
    let color = tracks[tracks.length - 1]?.color;
    return drafts.map(({ name, sourceFormat, statistics }, index) => {
      // Distinct times keep the order after a restart.
      const createdAt = new Date(nowMs + index).toISOString();
      color = getNextTrackColor(color);
      return {
        ...statistics,
        id: system.createUuid(),
        name,
        sourceType,
        sourceFormat,
        color,
        profile: settings.getState().settings.defaultProfile,
        isReversed: false,
        createdAt,
        updatedAt: createdAt,
      };
    });
  }

  async function saveTracks(drafts: TrackDraft[], sourceType: SourceType, checkpoint: Checkpoint) {
    await settings.getState().loadSettings();
    // The first stage of a trek is saved as the newest, so that the library shows the file's order.
    const oldestFirst = [...drafts].reverse();
    const summaries = createSummaries(oldestFirst, sourceType);
    await repository.addTracks(
      summaries.map((summary, index) => ({ summary, content: oldestFirst[index]!.content })),
      checkpoint,
    );
    store.setState(({ tracks }) => ({ tracks: [...tracks, ...summaries] }));
    return [...summaries].reverse();
  }

  async function loadTrackSummary(trackId: string) {
    return findTrack(trackId) ?? repository.readSummary(trackId);
  }

  function replaceTrack(track: TrackSummary) {
    store.setState(({ tracks }) => ({
      tracks: tracks.map((other) => (other.id === track.id ? track : other)),
    }));
  }

  async function updateTrack(trackId: string, changes: TrackChanges) {
    const loadedTrack = findTrack(trackId);
    if (loadedTrack) replaceTrack(applyChanges(loadedTrack, changes));
    try {
      await enqueue(async () => {
        const currentTrack = await loadTrackSummary(trackId);
        if (currentTrack === null) return;
        // Before the library has loaded, the change could not be applied above.
        const track = loadedTrack ? currentTrack : applyChanges(currentTrack, changes);
        if (!loadedTrack) replaceTrack(track);
        await repository.writeSummary(track);
      });
    } catch {
      toasts.getState().showToast({ kind: 'error', messageKey: 'writeFailed' });
    }
  }

  async function removeTrack(trackId: string) {
    try {
      await repository.removeTracks([trackId]);
    } catch {
      toasts.getState().showToast({ kind: 'error', messageKey: 'deleteFailed' });
      return false;
    }
    preparedTracks.evictTrack(trackId);
    store.setState(({ tracks, unreadableTracks }) => ({
      tracks: tracks.filter(({ id }) => id !== trackId),
      unreadableTracks: unreadableTracks.filter(({ id }) => id !== trackId),
    }));
    return true;
  }

  const store = createStore<LibraryState>(() => ({
    status: 'loading',
    tracks: [],
    unreadableTracks: [],
    loadLibrary: () => enqueue(readLibrary),
    addTracks: (drafts, sourceType, checkpoint) =>
      enqueue(() => saveTracks(drafts, sourceType, checkpoint)),
    updateTrack,
    deleteTrack: (trackId) => enqueue(() => removeTrack(trackId)),
    loadTrackSummary,
    openTrack: preparedTracks.getTrack,
  }));
  return store;
}

/** A blank name keeps the current one. */
function applyChanges(track: TrackSummary, changes: TrackChanges): TrackSummary {
  const name = normalizeTrackName(changes.name ?? '') || track.name;
  return { ...track, ...changes, name, updatedAt: new Date().toISOString() };
}
