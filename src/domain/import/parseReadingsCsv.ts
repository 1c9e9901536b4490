import { completeSteps, scaleProgress, type Steps } from '../../utils/steps';
import { AmbiguityError } from './csvErrors';
import type { CsvOptions, ParsedCsv } from './csvTypes';
import { readRows } from './readRows';
import type { CsvColumn, CsvTable } from './table/csvTable';
import { readTable } from './table/readTable';
import { selectProjectRows } from './table/selectProjectRows';
import { createTimeReader } from './time/createTimeReader';
import { selectDateOrder } from './time/selectDateOrder';
import { selectTimeColumns, type TimeColumns } from './time/selectTimeColumns';
import { createValueReader } from './values/createValueReader';
import {
  selectValueColumns,
  type ValueColumns,
} from './values/selectValueColumns';

function listIgnoredColumns(
  table: CsvTable,
  { date, time, suffixes }: TimeColumns,
  valueColumns: ValueColumns,
): CsvColumn[] {
  const usedColumns = [
    date,
    time,
    suffixes,
    ...Object.values(valueColumns),
  ].flat();
  return table.columns.filter(
    (column) =>
      column.sampleCells.length > 0 &&
      column.role !== 'projectName' &&
      column.role !== 'projectId' &&
      !usedColumns.includes(column),
  );
}

/** The part of `parseReadingsCsv` that depends on `options`. */
export function* interpretTable(
  table: CsvTable,
  options: CsvOptions,
): Steps<ParsedCsv> {
  try {
    const timeColumns = selectTimeColumns(table, options);
    const valueColumns = selectValueColumns(table, options);
    const rows = yield* scaleProgress(
      selectProjectRows(table, timeColumns.date, options),
      0,
      0.1,
    );
    const dateOrder =
      options.dateOrder ??
      (yield* scaleProgress(
        selectDateOrder(table.rows, timeColumns.date),
        0.1,
        0.2,
      ));
    const readers = {
      readTime: createTimeReader(timeColumns, dateOrder),
      readValues: createValueReader(table, valueColumns, options),
    };
    return {
      ...(yield* scaleProgress(readRows(rows, readers, options.now), 0.2, 1)),
      ignoredColumnNames: listIgnoredColumns(
        table,
        timeColumns,
        valueColumns,
      ).map(({ name }) => name),
      utcOffsetMinutes: timeColumns.utcOffsetMinutes,
    };
  } catch (error) {
    if (!(error instanceof AmbiguityError)) {
      throw error;
    }
    return {
      readings: [],
      skippedRows: [],
      ignoredColumnNames: [],
      question: error.question,
    };
  }
}

/**
 * Reads a Tilth export, a logger export or a typed spreadsheet. An ambiguous
 * file returns a `question`, and an unusable one throws a `UserFacingError`.
 * Times without an offset are in the device's time zone.
 */
export function parseReadingsCsv(
  text: string,
  options: CsvOptions = {},
): ParsedCsv {
  const table = completeSteps(readTable(text));
  return completeSteps(interpretTable(table, options));
}
