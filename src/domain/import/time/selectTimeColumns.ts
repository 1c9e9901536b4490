import type { CsvOptions } from '../csvTypes';
import { normalizeName } from '../table/columnRoles';
import { type CsvColumn, type CsvTable, listColumns } from '../table/csvTable';
import { selectColumn } from '../table/selectColumn';
import { isDateCell } from './parseDate';
import { parseTime } from './parseTime';
import { findStatedOffset } from './utcOffset';

export interface TimeColumns {
  /** Its cells may include the time of day. */
  date?: CsvColumn;
  time?: CsvColumn;
  /** Columns that continue the time, such as "AM/PM" or "Time zone". */
  suffixes: CsvColumn[];
  /** Applies to times without an offset of their own. */
  utcOffsetMinutes?: number;
}

function hasName({ name }: CsvColumn, pattern: RegExp): boolean {
  return pattern.test(normalizeName(name));
}

export function selectTimeColumns(
  table: CsvTable,
  options: CsvOptions,
): TimeColumns {
  const columns = listColumns(table, 'dateOrTime');
  const dateColumns = columns.filter(({ sampleCells }) =>
    sampleCells.some(isDateCell),
  );
  const date =
    // An export's `takenAt` is exact, and its `localTime` is not.
    dateColumns.find((column) => hasName(column, /^taken ?at$/)) ??
    selectColumn(dateColumns, 'dateColumnIndex', options) ??
    // No date is readable. Each row is then skipped with its own reason.
    columns.find((column) => hasName(column, /date/)) ??
    columns[0];
  const timeColumns = columns.filter(
    (column) =>
      column !== date &&
      !dateColumns.includes(column) &&
      (hasName(column, /^(time|hour)$/) || column.sampleCells.some(parseTime)),
  );
  const time = selectColumn(timeColumns, 'timeColumnIndex', options);
  return {
    date,
    time,
    suffixes: listColumns(table, 'timeSuffix'),
    utcOffsetMinutes:
      findStatedOffset([date?.name, time?.name].join(' ')) ??
      findStatedOffset(table.preamble),
  };
}
