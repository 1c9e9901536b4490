import { HOUR_MS } from '../domain/calendar';
import type { Clock } from '../services/Clock';
import { ApiError } from '../services/sync/ApiError';
import { computeBackoffDelay } from '../utils/async/computeBackoffDelay';

const MAX_RETRY_AFTER_MS = 24 * HOUR_MS;

export type TaskState =
  { status: 'idle' | 'running' } | { status: 'backingOff'; error: unknown };

/** Runs one task on request, never concurrently, and retries its failures. */
export class RetryingTask {
  /** Whether a run was requested after the current one started. */
  isRunRequested = false;
  isStopped = false;
  private currentRun?: Promise<void>;
  private failureCount = 0;
  private isRateLimited = false;
  private cancelRetry?: () => void;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly clock: Clock,
    private readonly onStateChange?: (state: TaskState) => void,
  ) {}

  /**
   * Skips a backoff delay, but not the server's `Retry-After`. Resolves when
   * the task has succeeded or a retry is scheduled, and never rejects.
   */
  async requestRun(): Promise<void> {
    if (this.isStopped || this.isRateLimited) {
      return;
    }
    this.isRunRequested = true;
    this.currentRun ??= this.runWhileRequested();
    await this.currentRun;
  }

  /** A run in progress continues, but it is neither reported nor retried. */
  stopTask(): void {
    this.isStopped = true;
    this.isRunRequested = false;
    this.cancelRetry?.();
  }

  private async runWhileRequested(): Promise<void> {
    this.cancelRetry?.();
    this.onStateChange?.({ status: 'running' });
    let state: TaskState = { status: 'idle' };
    try {
      while (this.isRunRequested) {
        this.isRunRequested = false;
        await this.task();
        this.failureCount = 0;
      }
    } catch (error) {
      state = { status: 'backingOff', error };
    }
    this.currentRun = undefined;
    if (this.isStopped) {
      return;
    }
    if (state.status === 'backingOff') {
      this.scheduleRetry(state.error);
    }
    this.onStateChange?.(state);
  }

  private scheduleRetry(error: unknown): void {
    // A request during the failed run, such as a reconnection, is retried soon.
    this.failureCount = this.isRunRequested ? 1 : this.failureCount + 1;
    const retryAfterMs =
      error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0;
    this.isRateLimited = retryAfterMs > 0;
    const delayMs = Math.max(
      Math.min(retryAfterMs, MAX_RETRY_AFTER_MS),
      computeBackoffDelay(this.failureCount),
    );
    this.cancelRetry = this.clock.startTimer(() => {
      this.isRateLimited = false;
      void this.requestRun();
    }, delayMs);
  }
}
