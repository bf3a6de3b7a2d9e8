import { coalesce, createLock } from '../concurrency';

it('starts work only after the work before it has settled, even by failing', async () => {
  const withLock = createLock();
  const events = [];

  const first = withLock(async () => {
    await new Promise(setImmediate);
    events.push('first');
    throw new Error('failed');
  });
  await Promise.allSettled([first, withLock(async () => events.push('second'))]);

  expect(events).toEqual(['first', 'second']);
});

it('runs once more for all the calls that were made during a run', async () => {
  const work = jest.fn(() => new Promise(setImmediate));
  const run = coalesce(work);

  const first = run();
  await Promise.resolve();
  await Promise.all([first, run(), run(), run()]);

  expect(work).toHaveBeenCalledTimes(2);
});
