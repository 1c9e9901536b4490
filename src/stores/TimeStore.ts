import dayjs from 'dayjs';
import {
  actionBound,
  compareShallow,
  computed,
  makeObservable,
  observable,
} from 'mobx';
import { getLocalDate, MINUTE_MS } from '../domain/calendar';
import type { AppLifecycle } from '../services/AppLifecycle';
import type { Clock } from '../services/Clock';
import type { LocalDate, Timestamp } from '../types/compost';

/** The observable time, for display. Writes take their time from `Clock`. */
export class TimeStore {
  /** Updated each minute and on each return to the foreground. */
  now: Timestamp;
  private utcOffsetMinutes: number;

  constructor(
    private readonly clock: Clock,
    lifecycle: AppLifecycle,
  ) {
    this.now = clock.getCurrentTime();
    this.utcOffsetMinutes = dayjs(this.now).utcOffset();
    makeObservable<this, 'localDay' | 'utcOffsetMinutes'>(this, {
      now: observable,
      utcOffsetMinutes: observable,
      localDay: computed({ equals: compareShallow, keepAlive: true }),
      refreshTime: actionBound,
    });
    this.scheduleRefresh();
    lifecycle.subscribeToForeground(this.refreshTime);
  }

  /**
   * Its observers also rerun after a time zone change, which can move a log
   * entry to another local date while `today` stays the same.
   */
  get today(): LocalDate {
    return this.localDay.date;
  }

  refreshTime(): void {
    this.now = this.clock.getCurrentTime();
    this.utcOffsetMinutes = dayjs(this.now).utcOffset();
  }

  private get localDay(): { date: LocalDate; utcOffsetMinutes: number } {
    return {
      date: getLocalDate(this.now),
      utcOffsetMinutes: this.utcOffsetMinutes,
    };
  }

  private scheduleRefresh(): void {
    const delayUntilNextMinuteMs = MINUTE_MS - (this.now % MINUTE_MS);
    this.clock.startTimer(() => {
      this.refreshTime();
      this.scheduleRefresh();
    }, delayUntilNextMinuteMs);
  }
}
