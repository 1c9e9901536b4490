const INITIAL_DELAY_MS = 2000;
const MAX_BACKOFF_DELAY_MS = 300_000;

/**
 * Doubles with `failureCount`, which starts at 1. The jitter of up to half the
 * delay keeps devices from retrying together after an outage.
 */
export function computeBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_BACKOFF_DELAY_MS,
  );
  return Math.round(delayMs * (1 - Math.random() / 2));
}
