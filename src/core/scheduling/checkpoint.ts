/**
 * Awaited between the steps of a long job. It lets the event loop run when the job has used its
 * time slice, and rejects once the job is cancelled.
 */
export type Checkpoint = () => Promise<void>;

const TIME_SLICE_MS = 24;
const RANGE_LENGTH = 4096;

export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      // A resolved promise is a microtask; only a timer lets touches and renders through.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    if (signal?.aborted) throw new Error('The job was cancelled through its AbortSignal.');
  };
}

/** Calls `visitRange` on consecutive half-open ranges of [start, end), with checkpoints between. */
export async function forEachRange(
  start: number,
  end: number,
  checkpoint: Checkpoint,
  visitRange: (rangeStart: number, rangeEnd: number) => void,
): Promise<void> {
  for (let rangeStart = start; rangeStart < end; rangeStart += RANGE_LENGTH) {
    visitRange(rangeStart, Math.min(rangeStart + RANGE_LENGTH, end));
    await checkpoint();
  }
}
