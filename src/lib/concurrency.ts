export type WithLock = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs each piece of work after the one before it has settled. */
export function createLock(): WithLock {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Never runs `work` twice at once. All the calls made during a run share the next one. */
export function coalesce<Result>(work: () => Promise<Result>): () => Promise<Result> {
  const withLock = createLock();
  let next: Promise<Result> | null = null;
  return () => {
    next ??= withLock(() => {
      next = null;
      return work();
    });
    return next;
  };
}
