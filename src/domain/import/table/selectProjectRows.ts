import { type Steps, visitInSteps } from '../../../utils/async/steps';
import { formatCount } from '../../../utils/formatCount';
import { unescapeFormula } from '../../export/readingsCsv';
import { AmbiguityError, quoteCell } from '../csvErrors';
import type { CsvChoice, CsvOptions } from '../csvTypes';
import {
  type CsvColumn,
  type CsvRow,
  type CsvTable,
  getCell,
  listColumns,
} from './csvTable';

/** Returns the rows of one project, and asks which if the file holds several. */
export function* selectProjectRows(
  table: CsvTable,
  dateColumn: CsvColumn | undefined,
  nameColumn: CsvColumn | undefined,
  { projectKey }: CsvOptions,
): Steps<CsvRow[]> {
  // Two projects in an export can have the same name.
  const [idColumn] = listColumns(table, 'projectId');
  const keyColumn = idColumn ?? nameColumn;
  if (!keyColumn || projectKey === null) {
    return table.rows;
  }

  const rowsByKey = new Map<string, [CsvRow, ...CsvRow[]]>();
  let currentKey = '';
  yield* visitInSteps(table.rows, (row) => {
    // A merged cell is saved on its first row, and is empty on the others.
    currentKey =
      getCell(row, keyColumn).normalize('NFKC').toLowerCase() || currentKey;
    const rows = rowsByKey.get(currentKey);
    if (rows) {
      rows.push(row);
    } else {
      rowsByKey.set(currentKey, [row]);
    }
  });
  const namedProjectCount = rowsByKey.size - Number(rowsByKey.has(''));
  if (namedProjectCount <= 1) {
    return table.rows;
  }
  const selectedRows =
    projectKey === undefined ? undefined : rowsByKey.get(projectKey);
  if (selectedRows) {
    return selectedRows;
  }

  const choices = Array.from(rowsByKey, ([key, rows]): CsvChoice => ({
    label:
      unescapeFormula(getCell(rows[0], nameColumn ?? idColumn)) || 'No name',
    detail: `${formatCount(rows.length, 'row')} from ${getCell(rows[0], dateColumn).replace(/T\d.*/, '')}`,
    options: { projectKey: key },
  }));
  if (!idColumn) {
    choices.push({
      label: 'All of them',
      detail: formatCount(table.rows.length, 'row'),
      options: { projectKey: null },
    });
  }
  throw new AmbiguityError({
    answerLabel: 'Batch in the file',
    title: 'Which batch do you want?',
    explanation: idColumn
      ? 'This file has readings from more than one.'
      : `The column ${quoteCell(keyColumn.name)} splits this file’s rows into groups.`,
    choices,
  });
}
