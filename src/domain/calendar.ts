import dayjs from 'dayjs';
import type { LocalDate, Timestamp } from '../types/compost';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// `Date.parse` reads a LocalDate as UTC midnight. Every UTC day is DAY_MS
// long, so the arithmetic below is unaffected by daylight-saving changes.

export function formatUtcDate(timestamp: Timestamp): LocalDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Adds the device's UTC offset, so the result's UTC fields are the local ones. */
export function addUtcOffset(timestamp: Timestamp): Timestamp {
  return timestamp - new Date(timestamp).getTimezoneOffset() * MINUTE_MS;
}

/** Returns the date of `timestamp` in the device's current time zone. */
export function getLocalDate(timestamp: Timestamp): LocalDate {
  return formatUtcDate(addUtcOffset(timestamp));
}

export function getStartOfDay(date: LocalDate): Timestamp {
  return dayjs(date).valueOf();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** The result is negative if `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Never negative, although a time zone change can move `date` backwards. */
export function countElapsedDays(
  startDate: LocalDate,
  date: LocalDate,
): number {
  return Math.max(0, countDaysBetween(startDate, date));
}

/** Returns the zero-based day of `timestamp`, counted from `startDate`. */
export function getDayIndex(
  startDate: LocalDate,
  timestamp: Timestamp,
): number {
  return countElapsedDays(startDate, getLocalDate(timestamp));
}
