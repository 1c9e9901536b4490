import {
  completeSteps,
  scaleProgress,
  type Steps,
} from '../../utils/async/steps';
import { AmbiguityError } from './csvErrors';
import type { CsvOptions, ParsedCsv } from './csvTypes';
import { readRows } from './readRows';
import type { CsvColumn, CsvRow, CsvTable } from './table/csvTable';
import { findProjectColumn } from './table/findProjectColumn';
import { readTables } from './table/readTables';
import { selectProjectRows } from './table/selectProjectRows';
import { selectTable } from './table/selectTable';
import { createTimeReader } from './time/createTimeReader';
import { selectDateOrder } from './time/selectDateOrder';
import { selectTimeColumns, type TimeColumns } from './time/selectTimeColumns';
import { createValueReader, isRowTurned } from './values/createValueReader';
import {
  selectValueColumns,
  type ValueColumns,
} from './values/selectValueColumns';

function listUnusedColumns(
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
      column.role !== 'projectId' &&
      !usedColumns.includes(column),
  );
}

/** The part of `parseReadingsCsv` that depends on `options`. */
export function* interpretTables(
  tables: CsvTable[],
  options: CsvOptions,
): Steps<ParsedCsv> {
  try {
    const table = selectTable(tables, options);
    const timeColumns = selectTimeColumns(table, options);
    const { valueColumns, inferredAnswers } = selectValueColumns(
      table,
      options,
    );
    const unusedColumns = listUnusedColumns(table, timeColumns, valueColumns);
    const projectColumn = yield* scaleProgress(
      findProjectColumn(table.rows, unusedColumns, timeColumns),
      0,
      0.05,
    );
    const rows = yield* scaleProgress(
      selectProjectRows(table, timeColumns.date, projectColumn, options),
      0.05,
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
      isTurned: (row: CsvRow) => isRowTurned(row, valueColumns),
    };
    return {
      ...(yield* scaleProgress(readRows(rows, readers, options.now), 0.2, 1)),
      inferredAnswers,
      ignoredColumnNames: unusedColumns
        .filter((column) => column !== projectColumn)
        .map(({ name }) => name),
      utcOffsetMinutes: timeColumns.utcOffsetMinutes,
    };
  } catch (error) {
    if (!(error instanceof AmbiguityError)) {
      throw error;
    }
    return {
      readings: [],
      turnTimes: [],
      skippedRows: [],
      inferredAnswers: [],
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
  const tables = completeSteps(readTables(text));
  return completeSteps(interpretTables(tables, options));
}
