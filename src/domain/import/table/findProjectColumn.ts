import {
  scaleProgress,
  type Steps,
  visitInSteps,
} from '../../../utils/async/steps';
import type { TimeColumns } from '../time/selectTimeColumns';
import { type ColumnRole, findStatedUnit, hasOtherUnit } from './columnRoles';
import { type CsvColumn, type CsvRow, getCell } from './csvTable';

/** "Probe" and "Room" can head a column of names as well as temperatures. */
const CANDIDATE_ROLES: (ColumnRole | undefined)[] = [
  undefined,
  'temperature',
  'otherTemperature',
];

/** True if `column` differs between most rows that have equal times. */
function* isGroupingColumn(
  rows: CsvRow[],
  column: CsvColumn,
  { date, time, suffixes }: TimeColumns,
): Steps<boolean> {
  const firstCellByTime = new Map<string, string>();
  const distinctCells = new Set<string>();
  let repeatCount = 0;
  let separatedCount = 0;
  yield* visitInSteps(rows, (row) => {
    const cell = getCell(row, column);
    if (cell === '' || getCell(row, date) === '') {
      return;
    }
    const timeKey = `${getCell(row, date)} ${getCell(row, time)} ${getCell(row, suffixes[0])}`;
    const firstCell = firstCellByTime.get(timeKey);
    distinctCells.add(cell);
    if (firstCell === undefined) {
      firstCellByTime.set(timeKey, cell);
    } else {
      repeatCount += 1;
      separatedCount += Number(cell !== firstCell);
    }
  });
  const isRowId =
    distinctCells.size === rows.length && firstCellByTime.size > 1;
  return separatedCount > repeatCount / 2 && !isRowId;
}

/** Finds the column that names each row's project, by its name or its cells. */
export function* findProjectColumn(
  rows: CsvRow[],
  unusedColumns: CsvColumn[],
  timeColumns: TimeColumns,
): Steps<CsvColumn | undefined> {
  const namedColumn = unusedColumns.find(({ role }) => role === 'projectName');
  if (namedColumn) {
    return namedColumn;
  }
  const candidates = unusedColumns.filter(
    (column) =>
      CANDIDATE_ROLES.includes(column.role) &&
      !hasOtherUnit(column.name) &&
      !findStatedUnit(column.name) &&
      !column.sampleCells.some((cell) => /^-?\d+[.,]\d+$/.test(cell)),
  );
  for (const [index, column] of candidates.entries()) {
    const steps = isGroupingColumn(rows, column, timeColumns);
    const { length } = candidates;
    if (yield* scaleProgress(steps, index / length, (index + 1) / length)) {
      return column;
    }
  }
  return undefined;
}
