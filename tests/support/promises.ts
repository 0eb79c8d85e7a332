import { setImmediate } from 'node:timers/promises';

/** Resolves when every pending promise callback has run. Fake timers do not affect it. */
export function flushPromises() {
  return setImmediate();
}

export function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
