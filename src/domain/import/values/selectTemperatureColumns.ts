import { isInRange } from '../../ranges';
import { AmbiguityError } from '../csvErrors';
import type { CsvChoice, CsvOptions, CsvQuestion } from '../csvTypes';
import {
  type ColumnRole,
  findStatedUnit,
  hasOtherUnit,
  normalizeName,
} from '../table/columnRoles';
import type { CsvColumn, CsvTable } from '../table/csvTable';
import { listValueColumns } from '../table/mixedColumns';
import { buildColumnChoice, type ColumnSelection } from '../table/selectColumn';
import { splitTemperature } from './parseValues';

/** From 10 °C to 194 °F. It excludes pH values and the start of a row counter. */
const PLAUSIBLE_RANGE = { min: 10, max: 194 };
const MIN_PLAUSIBLE_FRACTION = 0.6;

/** Columns that are offered although their names do not say "temperature". */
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

/** Omits the °F columns that repeat a °C column. */
function listNamedColumns(table: CsvTable): CsvColumn[] {
  const nonEmptyColumns = listValueColumns(table, 'temperature').filter(
    ({ sampleCells }) => sampleCells.length > 0,
  );
  const convertedColumns = nonEmptyColumns.map((column) =>
    findConvertedColumn(table, column),
  );
  return nonEmptyColumns.filter((column) => !convertedColumns.includes(column));
}

function hasPlausibleTemperatures({
  name,
  role,
  sampleCells,
}: CsvColumn): boolean {
  const values = sampleCells.flatMap(
    (cell) => splitTemperature(cell).value ?? [],
  );
  const plausibleValues = values.filter((value) =>
    isInRange(value, PLAUSIBLE_RANGE),
  );
  return (
    role !== 'otherTemperature' &&
    !hasOtherUnit(name) &&
    plausibleValues.length >= values.length * MIN_PLAUSIBLE_FRACTION
  );
}

function buildSingleChoice(column: CsvColumn): CsvChoice {
  return buildColumnChoice(column, {
    temperatureColumnIndexes: [column.index],
  });
}

function buildQuestion(
  columns: CsvColumn[],
  probeColumns: CsvColumn[],
): CsvQuestion {
  const choices = columns.map(buildSingleChoice);
  if (probeColumns.length > 1) {
    choices.push({
      label:
        probeColumns.length === columns.length
          ? 'All of them'
          : probeColumns.map(({ name }) => name).join(' + '),
      detail: 'Keeps each as a probe point and uses their average',
      options: {
        temperatureColumnIndexes: probeColumns.map(({ index }) => index),
      },
    });
  }
  choices.push({
    label: 'No temperature',
    detail: 'Imports the rest of each row',
    options: { temperatureColumnIndexes: [] },
  });
  return {
    answerLabel: 'Temperature column',
    title: 'Which column has this batch’s temperature?',
    explanation: 'Tilth can’t tell from the headings alone.',
    choices,
  };
}

/** Throws an `AmbiguityError` unless just one column can be the temperature. */
export function selectTemperatureColumns(
  table: CsvTable,
  { temperatureColumnIndexes }: CsvOptions,
): ColumnSelection {
  if (temperatureColumnIndexes) {
    return {
      columns: table.columns.filter(({ index }) =>
        temperatureColumnIndexes.includes(index),
      ),
    };
  }
  const namedColumns = listNamedColumns(table);
  const numericColumns = table.columns.filter(
    (column) => FALLBACK_ROLES.includes(column.role) && hasNumbers(column),
  );
  const offeredColumns = [...namedColumns, ...numericColumns];
  if (offeredColumns.length === 0) {
    return { columns: [] };
  }
  const plausibleColumns = [
    ...namedColumns,
    ...numericColumns.filter(hasPlausibleTemperatures),
  ];
  const question = buildQuestion(offeredColumns, plausibleColumns);
  const [column] = namedColumns;
  if (!column || plausibleColumns.length > 1) {
    throw new AmbiguityError(question);
  }
  return {
    columns: [column],
    inferredAnswer: { question, choice: buildSingleChoice(column) },
  };
}
