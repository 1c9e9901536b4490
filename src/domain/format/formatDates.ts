import dayjs from 'dayjs';
import type { LocalDate, Timestamp } from '../../types/compost';
import { formatCount } from '../../utils/formatCount';
import {
  countDaysBetween,
  getDayIndex,
  getLocalDate,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '../calendar';
import type { DisplayFormat } from './displayFormat';

/** Returns "15 May 2027". */
export function formatFullDate(date: LocalDate, format: DisplayFormat): string {
  return dayjs(date).format(
    format.isMonthFirst ? 'MMMM D, YYYY' : 'D MMMM YYYY',
  );
}

/** Returns "15 May", followed by the year if it differs from `today`'s. */
export function formatCalendarDate(
  date: LocalDate,
  today: LocalDate,
  format: DisplayFormat,
): string {
  if (dayjs(date).isSame(today, 'year')) {
    return dayjs(date).format(format.isMonthFirst ? 'MMMM D' : 'D MMMM');
  }
  return formatFullDate(date, format);
}

/** Returns "Saturday 15 May". */
export function formatWeekdayDate(
  date: LocalDate,
  format: DisplayFormat,
): string {
  return dayjs(date).format(
    format.isMonthFirst ? 'dddd, MMMM D' : 'dddd D MMMM',
  );
}

const ADJACENT_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Returns "Today", a weekday within six days of `today`, or the date. */
export function formatRelativeDate(
  date: LocalDate,
  today: LocalDate,
  format: DisplayFormat,
): string {
  const dayOffset = countDaysBetween(today, date);
  if (Math.abs(dayOffset) > 6) {
    return formatCalendarDate(date, today, format);
  }
  return ADJACENT_DAY_NAMES[dayOffset] ?? dayjs(date).format('dddd');
}

export function formatClockTime(
  timestamp: Timestamp,
  format: DisplayFormat,
): string {
  return dayjs(timestamp).format(format.uses24HourClock ? 'H:mm' : 'h:mm A');
}

/** Returns "Today 8:05" or "2 March 18:20". */
export function formatTimestamp(
  timestamp: Timestamp,
  today: LocalDate,
  format: DisplayFormat,
): string {
  const date = formatRelativeDate(getLocalDate(timestamp), today, format);
  return `${date} ${formatClockTime(timestamp, format)}`;
}

/** Returns "just now", "2 hours ago" or "3 days ago". */
export function formatAge(timestamp: Timestamp, now: Timestamp): string {
  const ageMs = now - timestamp;
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${formatCount(Math.floor(ageMs / MINUTE_MS), 'minute')} ago`;
  }
  const dayCount = getDayIndex(getLocalDate(timestamp), now);
  if (ageMs < DAY_MS || dayCount === 0) {
    return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  }
  return `${formatCount(dayCount, 'day')} ago`;
}
