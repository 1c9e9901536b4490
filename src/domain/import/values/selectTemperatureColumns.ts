import { AmbiguityError } from '../csvErrors';
import type { CsvChoice, CsvOptions } from '../csvTypes';
import {
  type ColumnRole,
  findStatedUnit,
  normalizeName,
} from '../table/columnRoles';
import {
  type CsvColumn,
  type CsvTable,
  getCell,
  listColumns,
} from '../table/csvTable';
import { buildColumnChoice } from '../table/selectColumn';
import { splitTemperature } from './parseValues';

/** Columns that are offered if no name identifies the pile's temperature. */
const FALLBACK_ROLES: (ColumnRole | undefined)[] = [
  undefined,
  'otherTemperature',
  'projectName',
];

function hasNumbers({ sampleCells }: CsvColumn): boolean {
  return sampleCells.some((cell) => splitTemperature(cell).value !== undefined);
}

function getNameWithoutUnit({ name }: CsvColumn): string {
  return normalizeName(name).replace(/(celsius|fahrenheit|c|f)$/, '');
}

/** True for a °F column that only repeats a °C column, as in an export. */
function isConversion(column: CsvColumn, table: CsvTable): boolean {
  const celsiusColumn = table.columns.find(
    (other) =>
      findStatedUnit(other.name) === 'C' &&
      getNameWithoutUnit(other) === getNameWithoutUnit(column),
  );
  return (
    findStatedUnit(column.name) === 'F' &&
    celsiusColumn !== undefined &&
    table.rows.every(
      (row) => getCell(row, celsiusColumn) || !getCell(row, column),
    )
  );
}

function buildLastChoice(namedColumns: CsvColumn[]): CsvChoice {
  return namedColumns.length > 0
    ? {
        label: 'All of them',
        detail: 'Keeps each as a probe point and uses their average',
        options: {
          temperatureColumnIndexes: namedColumns.map(({ index }) => index),
        },
      }
    : {
        label: 'None of them',
        detail: 'Imports only moisture and notes',
        options: { temperatureColumnIndexes: [] },
      };
}

export function selectTemperatureColumns(
  table: CsvTable,
  { temperatureColumnIndexes }: CsvOptions,
): CsvColumn[] {
  if (temperatureColumnIndexes) {
    return table.columns.filter(({ index }) =>
      temperatureColumnIndexes.includes(index),
    );
  }
  const namedColumns = listColumns(table, 'temperature').filter(
    (column) => column.sampleCells.length > 0 && !isConversion(column, table),
  );
  const candidates =
    namedColumns.length > 0
      ? namedColumns
      : table.columns.filter(
          (column) =>
            FALLBACK_ROLES.includes(column.role) && hasNumbers(column),
        );
  if (namedColumns.length === 1 || candidates.length === 0) {
    return namedColumns;
  }
  throw new AmbiguityError({
    topic: 'Temperature column',
    title: 'Which column has this batch’s temperature?',
    explanation: 'The column headings don’t settle it.',
    choices: [
      ...candidates.map((column) =>
        buildColumnChoice(column, { temperatureColumnIndexes: [column.index] }),
      ),
      buildLastChoice(namedColumns),
    ],
  });
}
