import type { Checkpoint } from '@core/scheduling/checkpoint';
import type { TrackContent, TrackSummary, Waypoint } from '@core/track/track';
import { createTrackGeometry } from '@core/track/trackGeometry';
import type { KeyValueStore } from '@services/keyValueStore';

import { parseRecord, readRecord, serializeRecord, type UnreadableReason } from './storedRecord';
import {
  createEmptyColumns,
  decodeChunk,
  encodeChunk,
  getChunkCount,
  trackChunkSchema,
} from './trackChunks';
import { trackSummarySchema } from './trackSummarySchema';

const SUMMARY_PREFIX = 'track:';
const CHUNK_PREFIX = 'trackChunk:';
const PENDING_PREFIX = 'trackPending:';

/** About 130 KB, which fits one Android cursor window and parses within a time slice. */
const SUMMARIES_PER_READ = 100;

export interface UnreadableTrack {
  id: string;
  reason: UnreadableReason;
}

const getSummaryKey = (trackId: string) => SUMMARY_PREFIX + trackId;
const getPendingKey = (trackId: string) => PENDING_PREFIX + trackId;
const getChunkKey = (trackId: string, index: number) => `${CHUNK_PREFIX}${trackId}:${index}`;
const getTrackId = (key: string) => key.split(':')[1]!;

/** A track exists when it has a summary, readable or not, and no pending marker. */
function getCommittedTrackIds(keys: readonly string[]): string[] {
  const keySet = new Set(keys);
  return keys
    .filter((key) => key.startsWith(SUMMARY_PREFIX))
    .map(getTrackId)
    .filter((trackId) => !keySet.has(getPendingKey(trackId)));
}

/** Every method rejects when the storage fails. Callers must not overlap the methods that write. */
export function createTrackRepository(keyValueStore: KeyValueStore) {
  async function listSummaries(checkpoint: Checkpoint) {
    const trackIds = getCommittedTrackIds(await keyValueStore.listKeys());
    const summaries: TrackSummary[] = [];
    const unreadableTracks: UnreadableTrack[] = [];
    for (let start = 0; start < trackIds.length; start += SUMMARIES_PER_READ) {
      const batchIds = trackIds.slice(start, start + SUMMARIES_PER_READ);
      const texts = await keyValueStore.getItems(batchIds.map(getSummaryKey));
      batchIds.forEach((id, index) => {
        const record = parseRecord(texts[index] ?? null, trackSummarySchema);
        if (record.status === 'valid' && record.value.id === id) {
          summaries.push(record.value);
        } else {
          const reason = record.status === 'unreadable' ? record.reason : 'corrupt';
          unreadableTracks.push({ id, reason });
        }
      });
      await checkpoint();
    }
    return { summaries, unreadableTracks };
  }

  /** Returns null when the track does not exist, and rejects when its record is unreadable. */
  async function readSummary(trackId: string): Promise<TrackSummary | null> {
    const key = getSummaryKey(trackId);
    const record = await readRecord(keyValueStore, key, trackSummarySchema);
    if (record.status === 'unreadable') throw new Error(`Record "${key}" is ${record.reason}.`);
    return record.status === 'valid' ? record.value : null;
  }

  async function writeSummary(summary: TrackSummary): Promise<void> {
    const record = serializeRecord(trackSummarySchema.parse(summary));
    await keyValueStore.setItem(getSummaryKey(summary.id), record);
  }

  async function readContent(summary: TrackSummary, checkpoint: Checkpoint): Promise<TrackContent> {
    const { id, pointCount } = summary;
    const columns = createEmptyColumns(pointCount);
    const waypoints: Waypoint[] = [];
    let decodedCount = 0;
    let chunkCount = 1;
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      const key = getChunkKey(id, chunkIndex);
      const record = await readRecord(keyValueStore, key, trackChunkSchema);
      if (record.status !== 'valid') throw new Error(`Record "${key}" is ${record.status}.`);
      const chunk = record.value;
      decodeChunk(chunk, columns, decodedCount);
      waypoints.push(...chunk.waypoints);
      decodedCount += chunk.lats.length;
      chunkCount = chunk.chunkCount;
      await checkpoint();
    }
    if (decodedCount !== pointCount) {
      throw new Error(`Track "${id}" has ${decodedCount} stored points, expected ${pointCount}.`);
    }
    if (!areSegmentStartsValid(columns.segmentStartIndices, pointCount)) {
      throw new Error(`Track "${id}" has invalid segmentStartIndices.`);
    }
    return { geometry: await createTrackGeometry(columns, checkpoint), waypoints };
  }

  /** Saves every track or none, also when the process is killed between two writes. */
  async function addTracks(
    tracks: { summary: TrackSummary; content: TrackContent }[],
    checkpoint: Checkpoint,
  ): Promise<void> {
    const trackIds = tracks.map(({ summary }) => summary.id);
    // One summary commits one track. Several are hidden by markers, which one write removes.
    const pendingKeys = trackIds.length > 1 ? trackIds.map(getPendingKey) : [];
    try {
      for (const key of pendingKeys) await keyValueStore.setItem(key, serializeRecord({}));
      for (const { summary, content } of tracks) {
        for (let chunkIndex = 0; chunkIndex < getChunkCount(content); chunkIndex++) {
          const record = serializeRecord(encodeChunk(content, chunkIndex));
          await keyValueStore.setItem(getChunkKey(summary.id, chunkIndex), record);
          await checkpoint();
        }
        await writeSummary(summary);
      }
      if (pendingKeys.length > 0) await keyValueStore.removeItems(pendingKeys);
    } catch (error) {
      // If the rollback fails too, `removeOrphans` completes it at the next start.
      await removeTracks(trackIds).catch(() => undefined);
      throw error;
    }
  }

  /** Resolves once the summaries are gone. Chunks that remain are orphans for the next clean-up. */
  async function removeTracks(trackIds: string[]): Promise<void> {
    await keyValueStore.removeItems(trackIds.map(getSummaryKey));
    await removeOrphans().catch(() => undefined);
  }

  /** Removes what belongs to no committed track. It decides from the keys and reads no record. */
  async function removeOrphans(): Promise<void> {
    const keys = await keyValueStore.listKeys();
    const committedIds = new Set(getCommittedTrackIds(keys));
    // Markers go last, so an interruption never exposes the summary of an uncommitted track.
    for (const prefix of [SUMMARY_PREFIX, CHUNK_PREFIX, PENDING_PREFIX]) {
      const orphanKeys = keys.filter(
        (key) => key.startsWith(prefix) && !committedIds.has(getTrackId(key)),
      );
      if (orphanKeys.length > 0) await keyValueStore.removeItems(orphanKeys);
    }
  }

  return {
    listSummaries,
    readSummary,
    writeSummary,
    readContent,
    addTracks,
    removeTracks,
    removeOrphans,
  };
}

function areSegmentStartsValid(startIndices: number[], pointCount: number): boolean {
  return (
    startIndices[0] === 0 &&
    startIndices.every((start, index) => start < (startIndices[index + 1] ?? pointCount))
  );
}
