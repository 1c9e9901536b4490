import { throwIfAborted } from './throwIfAborted';

/** Settles like `promise`, but rejects as soon as `signal` is aborted. */
export function waitUnlessAborted<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const handleAbort = (): void =>
      reject(new Error('signal was aborted before promise settled'));
    signal.addEventListener('abort', handleAbort);
    promise
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}
