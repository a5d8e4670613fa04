export interface Deferred {
  promise: Promise<void>;
  resolve(): void;
}

/** Lets a test decide when a fake answers. */
export function createDeferred(): Deferred {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
