/** Resolves once the store's state passes the test. */
export function until(store, test) {
  return new Promise((resolve) => {
    store.subscribe((state) => test(state) && resolve(state));
    if (test(store.getState())) resolve(store.getState());
  });
}
