import type { PreparedTrack } from '@core/track/preparedTrack';
import type { TrackSummary } from '@core/track/track';

/** Enough for the followed track and both directions of the one on screen. */
const MAX_ENTRY_COUNT = 3;

interface CacheEntry {
  summary: TrackSummary;
  track: Promise<PreparedTrack>;
}

/** A least-recently-used cache. Concurrent requests share one load, and failures are not kept. */
export function createPreparedTrackCache(
  loadTrack: (summary: TrackSummary) => Promise<PreparedTrack>,
) {
  let entries: CacheEntry[] = [];

  function createEntry(summary: TrackSummary): CacheEntry {
    const entry = { summary, track: loadTrack(summary) };
    entry.track.catch(() => {
      entries = entries.filter((other) => other !== entry);
    });
    return entry;
  }

  function getTrack(summary: TrackSummary): Promise<PreparedTrack> {
    const entry =
      entries.find(
        ({ summary: { id, profile, isReversed } }) =>
          id === summary.id && profile === summary.profile && isReversed === summary.isReversed,
      ) ?? createEntry(summary);
    entries = [entry, ...entries.filter((other) => other !== entry)].slice(0, MAX_ENTRY_COUNT);
    return entry.track;
  }

  function evictTrack(trackId: string): void {
    entries = entries.filter(({ summary }) => summary.id !== trackId);
  }

  return { getTrack, evictTrack };
}
