/** Runs `job` after every job enqueued before it has settled, and returns its result. */
export type SerialQueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    // The caller receives the rejection; it must not block later jobs.
    lastJob = result.catch(() => undefined);
    return result;
  };
}
