/** A promise that the test resolves, to hold a fake reply in flight. */
export function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
