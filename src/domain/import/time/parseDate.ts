import type { Timestamp } from '../../../types/compost';
import type { DateOrder } from '../csvTypes';
import { parseSerialDays } from './parseTime';

export const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

const ENGLISH_MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MIN_YEAR = 1971;
const MAX_YEAR = 2199;
/** Day 0 of spreadsheet serial dates. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

const DATE_AND_TIME_PATTERN =
  /^(.{5,40}?\d)(?:T|,?\s+(?:at\s+)?)(\d\d?(?:[:.h]\d\d|\s*[ap]\.?m).*)$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const SERIAL_DATE_PATTERN = /^[3-6]\d{4}([.,]\d+)?$/;
/** In seconds or milliseconds. */
const UNIX_TIME_PATTERN = /^[12]\d{9}(\d{3})?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;

export function isSerialDate(cell: string): boolean {
  return SERIAL_DATE_PATTERN.test(cell);
}

/** Converts a spreadsheet's day number or Unix time to ISO 8601. */
function expandNumericDate(cell: string): string {
  if (isSerialDate(cell)) {
    return new Date(SERIAL_EPOCH + parseSerialDays(cell))
      .toISOString()
      .replace('Z', '');
  }
  return UNIX_TIME_PATTERN.test(cell)
    ? new Date(Number(cell.padEnd(13, '0'))).toISOString()
    : cell;
}

/** `timeText` is empty if `cell` has no time of day. */
export function splitDateCell(cell: string): {
  dateText: string;
  timeText: string;
} {
  const match = DATE_AND_TIME_PATTERN.exec(expandNumericDate(cell));
  return { dateText: match?.[1] ?? cell, timeText: match?.[2] ?? '' };
}

/** Returns the day, month and year in the order in which they are written. */
export function splitDateFields(dateText: string): string[] {
  return dateText
    .toLowerCase()
    .replace(/^'/, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .split(/[\s,./\u2010-\u2015-]+/)
    .filter(Boolean);
}

function parseMonthName(text: string): number | undefined {
  const index = ENGLISH_MONTH_NAMES.findIndex((name) => name.startsWith(text));
  return text.length >= 3 && index >= 0 ? index + 1 : undefined;
}

function buildUtcDate(
  yearText: string,
  monthText: string,
  dayText: string,
): Timestamp | undefined {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const monthIndex = (parseMonthName(monthText) ?? Number(monthText)) - 1;
  const day = Number(dayText);
  const date = new Date(Date.UTC(year, monthIndex, day));
  const isValid =
    year >= MIN_YEAR &&
    year <= MAX_YEAR &&
    date.getUTCMonth() === monthIndex &&
    date.getUTCDate() === day;
  return isValid ? date.getTime() : undefined;
}

/**
 * Returns midnight UTC on the date, or undefined if it is invalid. `order` has
 * no effect after a four-digit year, or with a month name.
 */
export function parseDate(
  dateText: string,
  order: DateOrder,
): Timestamp | undefined {
  const [first, second, third, ...extraFields] = splitDateFields(dateText);
  if (!first || !second || !third || extraFields.length > 0) {
    return undefined;
  }
  if (first.length === 4) {
    return buildUtcDate(first, second, third);
  }
  if (parseMonthName(first)) {
    return buildUtcDate(third, first, second);
  }
  if (parseMonthName(second) || order === 'dayFirst') {
    return buildUtcDate(third, second, first);
  }
  return order === 'monthFirst'
    ? buildUtcDate(third, first, second)
    : buildUtcDate(first, second, third);
}

export function isDateCell(cell: string): boolean {
  const { dateText } = splitDateCell(cell.trim());
  return DATE_ORDERS.some((order) => parseDate(dateText, order) !== undefined);
}
