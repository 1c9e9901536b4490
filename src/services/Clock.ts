import type { Timestamp } from '../types/compost';

export interface Clock {
  getCurrentTime(): Timestamp;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels it. */
  startTimer(callback: () => void, delayMs: number): () => void;
  /** Resolves after pending touches and renders have had a chance to run. */
  yieldToEventLoop(): Promise<void>;
}
