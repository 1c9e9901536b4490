import { UserFacingError } from '../../errors';
import { AmbiguityError, quoteCell } from '../csvErrors';
import type { CsvOptions } from '../csvTypes';
import { type CsvColumn, type CsvTable, listColumns } from '../table/csvTable';
import { selectColumn } from '../table/selectColumn';
import { parseDecimal, parseMoisture } from './parseValues';
import { selectTemperatureColumns } from './selectTemperatureColumns';

export interface ValueColumns {
  temperatures: CsvColumn[];
  unit?: CsvColumn;
  probePoints?: CsvColumn;
  moisture?: CsvColumn;
  squeezeLevel?: CsvColumn;
  notes: CsvColumn[];
}

/** A spreadsheet saves 55 % as 0.55 once the cell has lost its format. */
function checkMoistureScale({ sampleCells }: CsvColumn): void {
  const example = sampleCells.find(parseDecimal);
  const isAmbiguous = sampleCells
    .map(parseDecimal)
    .every((value) => value !== undefined && value >= 0 && value <= 1);
  if (example && isAmbiguous) {
    throw new AmbiguityError({
      topic: 'Moisture',
      title: `How wet is ${quoteCell(example)}?`,
      explanation: 'Spreadsheets sometimes save percentages as fractions.',
      choices: [true, false].map((isMoistureFraction) => ({
        label: isMoistureFraction ? 'A fraction' : 'A percentage',
        detail: `${example} means ${parseMoisture(example, isMoistureFraction).moisturePct}%`,
        options: { isMoistureFraction },
      })),
    });
  }
}

export function selectValueColumns(
  table: CsvTable,
  options: CsvOptions,
): ValueColumns {
  const temperatures = selectTemperatureColumns(table, options);
  const moisture = selectColumn(
    listColumns(table, 'moisture'),
    'moistureColumnIndex',
    options,
  );
  const [squeezeLevel] = listColumns(table, 'squeezeLevel');
  const [probePoints] = listColumns(table, 'probePoints');
  const [unit] = listColumns(table, 'unit');
  const notes = listColumns(table, 'note');
  if (!(temperatures[0] ?? moisture ?? squeezeLevel ?? notes[0])) {
    throw new UserFacingError(
      'This file has no temperatures, moisture or notes. Air humidity isn’t compost moisture, so it doesn’t count.',
    );
  }
  if (moisture && options.isMoistureFraction === undefined) {
    checkMoistureScale(moisture);
  }
  return { temperatures, unit, probePoints, moisture, squeezeLevel, notes };
}
