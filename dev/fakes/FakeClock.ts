import type { Clock } from '../../src/services/Clock';
import type { Timestamp } from '../../src/types/compost';

interface Timer {
  dueAt: Timestamp;
  callback: () => void;
}

/** Time passes, and timers fire, only in `setCurrentTime` and `advanceTime`. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();

  constructor(private currentTime: Timestamp) {}

  getCurrentTime(): Timestamp {
    return this.currentTime;
  }

  startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueAt: this.currentTime + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  yieldToEventLoop(): Promise<void> {
    return Promise.resolve();
  }

  setCurrentTime(timestamp: Timestamp): void {
    this.currentTime = timestamp;
    for (const timer of Array.from(this.timers)) {
      if (timer.dueAt <= timestamp && this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  advanceTime(durationMs: number): void {
    this.setCurrentTime(this.currentTime + durationMs);
  }
}
