import { UserFacingError } from '../../errors';
import { AmbiguityError, quoteCell } from '../csvErrors';
import type { CsvAnswer, CsvOptions } from '../csvTypes';
import { type CsvColumn, type CsvTable, listColumns } from '../table/csvTable';
import { parseBoolean, parseDecimal, parseMoisture } from './parseValues';
import { selectMoistureColumn } from './selectMoistureColumn';
import { selectTemperatureColumns } from './selectTemperatureColumns';

export interface ValueColumns {
  temperatures: CsvColumn[];
  unit?: CsvColumn;
  probePoints?: CsvColumn;
  moisture?: CsvColumn;
  squeezeLevel?: CsvColumn;
  turn?: CsvColumn;
  notes: CsvColumn[];
}

/** A spreadsheet saves 55 % as 0.55 once the cell has lost its format. */
function assertUnambiguousScale({ sampleCells }: CsvColumn): void {
  const example = sampleCells.find(parseDecimal);
  const isAmbiguous = sampleCells
    .map(parseDecimal)
    .every((value) => value !== undefined && value >= 0 && value <= 1);
  if (example && isAmbiguous) {
    throw new AmbiguityError({
      answerLabel: 'Moisture',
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
): { valueColumns: ValueColumns; inferredAnswers: CsvAnswer[] } {
  const temperatureSelection = selectTemperatureColumns(table, options);
  const moistureSelection = selectMoistureColumn(table, options);
  const temperatures = temperatureSelection.columns;
  const [moisture] = moistureSelection.columns;
  // A column of turn counts may be cumulative, so only yes and no are read.
  const turn = listColumns(table, 'turn').find(({ sampleCells }) =>
    sampleCells.every((cell) => parseBoolean(cell) !== undefined),
  );
  const [squeezeLevel] = listColumns(table, 'squeezeLevel');
  const [probePoints] = listColumns(table, 'probePoints');
  const [unit] = listColumns(table, 'unit');
  const notes = listColumns(table, 'note');
  if (!(temperatures[0] ?? moisture ?? squeezeLevel ?? turn ?? notes[0])) {
    throw new UserFacingError(
      'This file has no temperatures, moisture or notes. Air humidity isn’t compost moisture, so it doesn’t count.',
    );
  }
  if (moisture && options.isMoistureFraction === undefined) {
    assertUnambiguousScale(moisture);
  }
  return {
    valueColumns: {
      temperatures,
      unit,
      probePoints,
      moisture,
      squeezeLevel,
      turn,
      notes,
    },
    inferredAnswers: [temperatureSelection, moistureSelection].flatMap(
      ({ inferredAnswer }) => inferredAnswer ?? [],
    ),
  };
}
