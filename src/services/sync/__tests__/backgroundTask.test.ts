import { createBackgroundTask } from '../backgroundTask';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function startTask(outcome) {
  const lifetime = new AbortController();
  const runTimesMs = [];
  const work = () => {
    runTimesMs.push(Date.now());
    return outcome();
  };
  const task = createBackgroundTask({
    work,
    repeatMs: 30_000,
    onError: () => {},
    closed: lifetime.signal,
  });
  task.start();
  task.request();
  return { runTimesMs, close: () => lifetime.abort() };
}

it('repeats regularly while all goes well', async () => {
  const { runTimesMs } = startTask(async () => {});

  await jest.advanceTimersByTimeAsync(60_000);

  expect(runTimesMs).toEqual([0, 30_000, 60_000]);
});

it('retries soon after a failure, then ever later, but at least once a minute', async () => {
  const { runTimesMs } = startTask(() => Promise.reject(new Error('Down')));

  await jest.advanceTimersByTimeAsync(600_000);

  const gapsMs = runTimesMs.slice(1).map((timeMs, index) => timeMs - runTimesMs[index]);
  expect(gapsMs[0]).toBeLessThanOrEqual(2000);
  expect(gapsMs.at(-1)).toBeGreaterThanOrEqual(45_000);
  expect(Math.max(...gapsMs)).toBeLessThanOrEqual(60_000);
});

it('leaves no timer behind when it is closed', async () => {
  const { close } = startTask(async () => {});
  await jest.advanceTimersByTimeAsync(0);

  close();

  expect(jest.getTimerCount()).toBe(0);
});
