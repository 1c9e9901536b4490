import { findValueRole } from './columnRoles';
import {
  type CsvColumn,
  type CsvRow,
  type CsvTable,
  getCell,
} from './csvTable';

// A mixed column, such as "Temp F / notes", has the role `note` and also holds
// values. Any cell with a digit counts as a value, so "142 turned" is reported
// as a skipped row instead of being stored as a note.

const LEADING_NUMBER_PATTERN = /^[-−]?\d/;

function hasDigit(cell: string): boolean {
  return /\d/.test(cell);
}

/** Like `listColumns`, but includes the mixed columns for `role`. */
export function listValueColumns(
  table: CsvTable,
  role: 'temperature' | 'moisture',
): CsvColumn[] {
  const isMixed = (column: CsvColumn): boolean =>
    column.role === 'note' &&
    findValueRole(column.name) === role &&
    column.sampleCells.some((cell) => LEADING_NUMBER_PATTERN.test(cell));
  return table.columns.filter(
    (column) => column.role === role || isMixed(column),
  );
}

/** Returns an empty string for a note in a mixed column. */
export function getValueCell(
  row: CsvRow,
  column: CsvColumn | undefined,
): string {
  const cell = getCell(row, column);
  return column?.role === 'note' && !hasDigit(cell) ? '' : cell;
}

/** Returns an empty string for a value in one of the selected `valueColumns`. */
export function getNoteCell(
  row: CsvRow,
  column: CsvColumn,
  valueColumns: (CsvColumn | undefined)[],
): string {
  const cell = getCell(row, column);
  return valueColumns.includes(column) && hasDigit(cell) ? '' : cell;
}
