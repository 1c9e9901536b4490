import { formatCount } from '../../../utils/formatCount';
import { UserFacingError } from '../../errors';
import { AmbiguityError } from '../csvErrors';
import type { CsvChoice, CsvOptions } from '../csvTypes';
import { appendRow, copyLayout, type CsvTable, getLayoutKey } from './csvTable';

function concatenateTables(firstTable: CsvTable, tables: CsvTable[]): CsvTable {
  const table = copyLayout(firstTable);
  tables.flatMap(({ rows }) => rows).forEach((row) => appendRow(table, row));
  return table;
}

/** Throws an `AmbiguityError` if `tableIndex` selects none of several `tables`. */
export function selectTable(
  tables: CsvTable[],
  { tableIndex }: CsvOptions,
): CsvTable {
  const [firstTable] = tables;
  if (!firstTable) {
    throw new UserFacingError(
      'This file has column headings but no readings below them.',
    );
  }
  if (tables.length === 1) {
    return firstTable;
  }
  const hasOneLayout = new Set(tables.map(getLayoutKey)).size === 1;
  if (tableIndex === null && hasOneLayout) {
    return concatenateTables(firstTable, tables);
  }
  const selectedTable = tables.find((_table, index) => index === tableIndex);
  if (selectedTable) {
    return selectedTable;
  }
  const choices = tables.map(({ title, rows }, index): CsvChoice => ({
    label: title || `Table ${index + 1}`,
    detail: `${formatCount(rows.length, 'row')}, starting at row ${rows[0]?.rowNumber}`,
    options: { tableIndex: index },
  }));
  if (hasOneLayout) {
    choices.push({ label: 'All of them', options: { tableIndex: null } });
  }
  throw new AmbiguityError({
    answerLabel: 'Table in the file',
    title: 'Which table do you want?',
    explanation: 'This file has several, one below the other.',
    choices,
  });
}
