import { AmbiguityError, quoteCell } from '../csvErrors';
import type { CsvChoice, CsvOptions } from '../csvTypes';
import type { CsvColumn, CsvTable } from '../table/csvTable';
import { listValueColumns } from '../table/mixedColumns';
import { buildColumnChoice, type ColumnSelection } from '../table/selectColumn';
import { parseSqueezeLevel } from './parseValues';

/** Matches "Moisture (gal)" and "Moisture 1-10". */
const STATED_SCALE_PATTERN = /[([]|\d\s*(-|–|to)\s*\d/i;
const PERCENT_SCALE_PATTERN = /%|percent|pct|100/i;

/** Returns why `column` may not hold percentages or squeeze levels, if it may not. */
function describeAmbiguity({
  name,
  role,
  sampleCells,
}: CsvColumn): string | undefined {
  const words = sampleCells.filter((cell) => !/\d/.test(cell));
  const unknownWords = words.filter((word) => !parseSqueezeLevel(word));
  if (
    role !== 'note' &&
    unknownWords[0] &&
    unknownWords.length > sampleCells.length / 2
  ) {
    return `Tilth reads 0–100%, dry, damp or wet. With this column, rows that say ${quoteCell(unknownWords[0])} are skipped.`;
  }
  const hasOtherScale =
    words.length < sampleCells.length &&
    STATED_SCALE_PATTERN.test(name) &&
    !PERCENT_SCALE_PATTERN.test(name);
  return hasOtherScale
    ? `Tilth reads moisture as a percentage, and ${quoteCell(name)} may not be one.`
    : undefined;
}

function buildMoistureChoice(column: CsvColumn): CsvChoice {
  return buildColumnChoice(column, { moistureColumnIndex: column.index });
}

/** Throws an `AmbiguityError` for several columns, or one with another scale. */
export function selectMoistureColumn(
  table: CsvTable,
  { moistureColumnIndex }: CsvOptions,
): ColumnSelection {
  const columns = listValueColumns(table, 'moisture');
  const [column] = columns;
  if (!column || moistureColumnIndex !== undefined) {
    return {
      columns: columns.filter(({ index }) => index === moistureColumnIndex),
    };
  }
  const explanation =
    columns.length > 1
      ? 'More than one column in this file could be it.'
      : describeAmbiguity(column);
  const question = {
    answerLabel: 'Moisture column',
    title: 'Which column has the moisture?',
    explanation: explanation ?? '',
    choices: [
      ...columns.map(buildMoistureChoice),
      {
        label: 'No moisture',
        detail: 'Imports the rest of each row',
        options: { moistureColumnIndex: null },
      },
    ],
  };
  if (explanation) {
    throw new AmbiguityError(question);
  }
  return {
    columns,
    inferredAnswer: { question, choice: buildMoistureChoice(column) },
  };
}
