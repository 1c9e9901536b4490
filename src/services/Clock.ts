import type { Timestamp } from '../types/compost';

export interface Clock {
  getCurrentTime(): Timestamp;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels it. */
  startTimer(callback: () => void, delayMs: number): () => void;
  /** Resolves in a later macrotask, so that queued touches and renders can run. */
  yieldToEventLoop(): Promise<void>;
}
