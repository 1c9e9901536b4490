import { AmbiguityError } from '../csvErrors';
import type { CsvChoice, CsvOptions } from '../csvTypes';
import {
  type ColumnRole,
  findStatedUnit,
  normalizeName,
} from '../table/columnRoles';
import { type CsvColumn, type CsvTable, listColumns } from '../table/csvTable';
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

/** Finds the °F column that repeats the °C `column`, as in an export. */
export function findConvertedColumn(
  table: CsvTable,
  column: CsvColumn,
): CsvColumn | undefined {
  return table.columns.find(
    (other) =>
      findStatedUnit(column.name) === 'C' &&
      findStatedUnit(other.name) === 'F' &&
      getNameWithoutUnit(other) === getNameWithoutUnit(column),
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
  const filledColumns = listColumns(table, 'temperature').filter(
    ({ sampleCells }) => sampleCells.length > 0,
  );
  const convertedColumns = filledColumns.map((column) =>
    findConvertedColumn(table, column),
  );
  const namedColumns = filledColumns.filter(
    (column) => !convertedColumns.includes(column),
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
    explanation: 'Tilth can’t tell from the headings alone.',
    choices: [
      ...candidates.map((column) =>
        buildColumnChoice(column, { temperatureColumnIndexes: [column.index] }),
      ),
      buildLastChoice(namedColumns),
    ],
  });
}
