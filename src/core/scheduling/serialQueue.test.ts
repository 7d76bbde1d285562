import { createSerialQueue } from './serialQueue';

test('starts a job only once the one before it has settled', async () => {
  const enqueue = createSerialQueue();
  const events: string[] = [];

  await Promise.all([
    enqueue(async () => {
      await new Promise((resolve) => setImmediate(resolve));
      events.push('first ends');
    }),
    enqueue(async () => events.push('second starts')),
  ]);

  expect(events).toEqual(['first ends', 'second starts']);
});

test('passes a rejection to its caller and runs the next job', async () => {
  const enqueue = createSerialQueue();

  const failedResult = enqueue(() => Promise.reject(new Error('Simulated job failure.')));
  const nextResult = enqueue(async () => 42);

  await expect(failedResult).rejects.toThrow('Simulated job failure.');
  await expect(nextResult).resolves.toBe(42);
});
