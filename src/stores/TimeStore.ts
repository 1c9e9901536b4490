import { actionBound, computed, makeObservable, observable } from 'mobx';
import { getLocalDate, MINUTE_MS } from '../domain/calendar';
import type { AppLifecycle } from '../services/AppLifecycle';
import type { Clock } from '../services/Clock';
import type { LocalDate, Timestamp } from '../types/compost';

/** The observable time, for display. Writes take their time from `Clock`. */
export class TimeStore {
  /** Updated each minute and on each return to the foreground. */
  now: Timestamp;

  constructor(
    private readonly clock: Clock,
    lifecycle: AppLifecycle,
  ) {
    this.now = clock.getCurrentTime();
    makeObservable(this, {
      now: observable,
      today: computed({ keepAlive: true }),
      refreshTime: actionBound,
    });
    this.scheduleRefresh();
    lifecycle.subscribeToForeground(this.refreshTime);
  }

  get today(): LocalDate {
    return getLocalDate(this.now);
  }

  refreshTime(): void {
    this.now = this.clock.getCurrentTime();
  }

  private scheduleRefresh(): void {
    const delayUntilNextMinuteMs = MINUTE_MS - (this.now % MINUTE_MS);
    this.clock.startTimer(() => {
      this.refreshTime();
      this.scheduleRefresh();
    }, delayUntilNextMinuteMs);
  }
}
