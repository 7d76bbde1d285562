import { createCheckpoint, forEachRange } from './checkpoint';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sets no timer within the time slice', async () => {
  const result = createCheckpoint()();

  expect(jest.getTimerCount()).toBe(0);
  await result;
});

test('yields to a timer once per time slice', async () => {
  const checkpoint = createCheckpoint();
  jest.advanceTimersByTime(50);

  const result = checkpoint();
  expect(jest.getTimerCount()).toBe(1);
  jest.runAllTimers();
  await result;

  void checkpoint();
  expect(jest.getTimerCount()).toBe(0);
});

test('rejects when the job is cancelled while it yields', async () => {
  const controller = new AbortController();
  const checkpoint = createCheckpoint(controller.signal);
  jest.advanceTimersByTime(50);

  const result = checkpoint();
  controller.abort();
  jest.runAllTimers();

  await expect(result).rejects.toThrow('cancelled');
});

test('forEachRange visits every index once, in order', async () => {
  const indices: number[] = [];

  await forEachRange(5, 10_005, createCheckpoint(), (start, end) => {
    for (let index = start; index < end; index += 1) indices.push(index);
  });

  expect(indices).toEqual(Array.from({ length: 10_000 }, (_, offset) => 5 + offset));
});

test('forEachRange stops at the first checkpoint after a cancellation', async () => {
  const controller = new AbortController();
  const visitRange = jest.fn(() => controller.abort());

  const result = forEachRange(0, 100_000, createCheckpoint(controller.signal), visitRange);

  await expect(result).rejects.toThrow('cancelled');
  expect(visitRange).toHaveBeenCalledTimes(1);
});
