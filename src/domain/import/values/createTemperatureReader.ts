import { memoizeByText } from '../../../utils/memoizeByText';
import type { TemperatureUnit } from '../../format/displayFormat';
import { findStatedUnit } from '../table/columnRoles';
import {
  type CsvColumn,
  type CsvRow,
  type CsvTable,
  getCell,
} from '../table/csvTable';
import { getValueCell } from '../table/mixedColumns';
import { parseTemperature } from './parseValues';
import { findConvertedColumn } from './selectTemperatureColumns';

/** A title such as "Keep above 131°F" does not state the unit of the readings. */
const QUANTITY_PATTERN = /\d ?([°º˚℃℉]|deg(rees?)? ?\w*)/gi;

/** The returned function gives °C, or undefined for an empty cell. */
export function createTemperatureReader(
  table: CsvTable,
  column: CsvColumn,
  unitColumn: CsvColumn | undefined,
  defaultUnit: TemperatureUnit | undefined,
): (row: CsvRow) => number | undefined {
  const unit =
    findStatedUnit(column.name) ??
    findStatedUnit(table.preamble.replace(QUANTITY_PATTERN, '')) ??
    defaultUnit;
  const convertedColumn = findConvertedColumn(table, column);
  const getTemperature = memoizeByText((cell) => parseTemperature(cell, unit));
  const getRowUnit = memoizeByText((cell) => findStatedUnit(`(${cell})`));

  return (row) => {
    const cell = getValueCell(row, column);
    const rowUnit = unitColumn && getRowUnit(getCell(row, unitColumn));
    const tempC = rowUnit
      ? parseTemperature(cell, rowUnit)
      : getTemperature(cell);
    return tempC ?? parseTemperature(getValueCell(row, convertedColumn), 'F');
  };
}
