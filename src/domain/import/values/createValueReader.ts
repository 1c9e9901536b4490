import { mean } from 'd3-array';
import type { Timestamp } from '../../../types/compost';
import { memoizeByText } from '../../../utils/memoizeByText';
import { PROBE_SEPARATOR } from '../../export/readingsCsv';
import { quoteCell, RowError } from '../csvErrors';
import type { CsvOptions, ImportedReading } from '../csvTypes';
import { type CsvRow, type CsvTable, getCell } from '../table/csvTable';
import { getNoteCell, getValueCell } from '../table/mixedColumns';
import { createTemperatureReader } from './createTemperatureReader';
import {
  parseBoolean,
  parseMoisture,
  parseNote,
  parseTemperature,
} from './parseValues';
import type { ValueColumns } from './selectValueColumns';

/** An unquoted "61,5" in a comma-separated file shifts the cells after it. */
function assertCellCount(
  { cells }: CsvRow,
  table: CsvTable,
  { temperatures }: ValueColumns,
): void {
  if (cells.length <= table.columns.length) {
    return;
  }
  const hasExtraValue = cells
    .slice(table.columns.length)
    .some((cell) => cell.trim() !== '');
  const hasSplitDecimal =
    table.delimiter === ',' &&
    temperatures.some(({ index }) =>
      /^\d+,\d$/.test(cells.slice(index, index + 2).join()),
    );
  if (hasExtraValue || hasSplitDecimal) {
    throw new RowError(
      'It has more cells than there are headings. A number or note with a comma in it needs quotation marks.',
    );
  }
}

function parseProbePoints(cell: string): number[] {
  return cell === ''
    ? []
    : cell
        .split(PROBE_SEPARATOR)
        .flatMap((text) => parseTemperature(text, 'C') ?? []);
}

/** Throws a `RowError` if the cell says neither yes nor no. */
export function isRowTurned(row: CsvRow, { turn }: ValueColumns): boolean {
  const cell = getCell(row, turn);
  const isTurned = cell !== '' && parseBoolean(cell);
  if (isTurned === undefined) {
    throw new RowError(`The turn ${quoteCell(cell)} isn’t yes or no.`);
  }
  return isTurned;
}

/**
 * The returned function gives undefined for a row without values, and throws a
 * `RowError` for an invalid value.
 */
export function createValueReader(
  table: CsvTable,
  columns: ValueColumns,
  { temperatureUnit, isMoistureFraction = false }: CsvOptions,
): (row: CsvRow, takenAt: Timestamp) => ImportedReading | undefined {
  const getMoisture = memoizeByText((cell) =>
    parseMoisture(cell, isMoistureFraction),
  );

  const temperatureReaders = columns.temperatures.map((column) =>
    createTemperatureReader(table, column, columns.unit, temperatureUnit),
  );
  const valueColumns = [...columns.temperatures, columns.moisture];

  return (row, takenAt) => {
    assertCellCount(row, table, columns);
    const tempsC = temperatureReaders
      .map((readTemperature) => readTemperature(row))
      .filter((tempC) => tempC !== undefined);
    const probeTempsC =
      tempsC.length > 1
        ? tempsC
        : parseProbePoints(getCell(row, columns.probePoints));
    const moisture = getMoisture(getValueCell(row, columns.moisture));
    const squeezeTest = getMoisture(getCell(row, columns.squeezeLevel));
    const note = parseNote(
      columns.notes.map((column) => getNoteCell(row, column, valueColumns)),
    );

    const reading: ImportedReading = { takenAt, ...squeezeTest, ...moisture };
    if (probeTempsC.length > 1) {
      reading.tempC = mean(probeTempsC);
      reading.probeTempsC = probeTempsC;
    } else if (tempsC.length === 1) {
      reading.tempC = tempsC[0];
    }
    if (note !== undefined) {
      reading.note = note;
    }
    const isEmpty =
      (reading.tempC ?? reading.moisturePct ?? note) === undefined;
    return isEmpty ? undefined : reading;
  };
}
