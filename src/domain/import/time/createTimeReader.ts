import { memoizeByText } from '../../../utils/memoizeByText';
import { MINUTE_MS } from '../../calendar';
import { quoteCell, RowError } from '../csvErrors';
import type { DateOrder } from '../csvTypes';
import { type CsvRow, getCell, isMissingValue } from '../table/csvTable';
import {
  convertLocalTime,
  createLocalDay,
  type LocalDay,
  type RowTime,
} from './localTime';
import { isSerialDate, parseDate, splitDateCell } from './parseDate';
import { expandDayFraction, parseTime, type TimeOfDay } from './parseTime';
import type { TimeColumns } from './selectTimeColumns';

function readDay(dateText: string, order: DateOrder): LocalDay {
  if (dateText === '') {
    throw new RowError('It has no date.');
  }
  const utcMidnight = parseDate(dateText, order);
  if (utcMidnight === undefined) {
    throw new RowError(
      `${quoteCell(dateText)} isn’t a date with a day, month and year, such as 2027-05-15.`,
    );
  }
  return createLocalDay(utcMidnight);
}

function readTimeOfDay(timeText: string): TimeOfDay {
  const time = isMissingValue(timeText) ? { clockMs: 0 } : parseTime(timeText);
  if (!time) {
    throw new RowError(
      `${quoteCell(timeText)} isn’t a time such as 14:30 or 2:30 PM.`,
    );
  }
  return time;
}

/** The returned function throws a `RowError` for an unreadable date or time. */
export function createTimeReader(
  columns: TimeColumns,
  order: DateOrder,
): (row: CsvRow) => RowTime {
  const getDay = memoizeByText((dateText) => readDay(dateText, order));
  const getTimeOfDay = memoizeByText(readTimeOfDay);

  return (row) => {
    const dateCell = getCell(row, columns.date);
    const timeCell = getCell(row, columns.time);
    const dateParts = splitDateCell(dateCell);
    const day = getDay(dateParts.dateText);
    const timeText =
      (isSerialDate(dateCell) ? expandDayFraction(timeCell) : timeCell) ||
      dateParts.timeText;
    // An offset would move a date without a time to the previous local day.
    if (timeText === '') {
      return { takenAt: day.startedAt };
    }
    const suffix = columns.suffixes
      .map((column) => getCell(row, column))
      .join(' ');
    const { clockMs, utcOffsetMinutes = columns.utcOffsetMinutes } =
      getTimeOfDay(suffix ? `${timeText} ${suffix}`.trim() : timeText);
    return utcOffsetMinutes === undefined
      ? convertLocalTime(day, clockMs)
      : { takenAt: day.utcMidnight + clockMs - utcOffsetMinutes * MINUTE_MS };
  };
}
