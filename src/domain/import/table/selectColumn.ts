import { AmbiguityError } from '../csvErrors';
import type { CsvChoice, CsvOptions } from '../csvTypes';
import type { CsvColumn } from './csvTable';

const SHOWN_CELL_COUNT = 3;

const COLUMN_TOPICS = {
  dateColumnIndex: 'Date',
  timeColumnIndex: 'Time',
  moistureColumnIndex: 'Moisture',
};

export function buildColumnChoice(
  { name, sampleCells }: CsvColumn,
  options: CsvOptions,
): CsvChoice {
  return {
    label: name,
    detail: sampleCells.slice(0, SHOWN_CELL_COUNT).join(' · '),
    options,
  };
}

/** Throws an `AmbiguityError` if `options` selects none of several `candidates`. */
export function selectColumn(
  candidates: CsvColumn[],
  optionName: keyof typeof COLUMN_TOPICS,
  options: CsvOptions,
): CsvColumn | undefined {
  const selected = candidates.find(
    ({ index }) => index === options[optionName],
  );
  if (selected || candidates.length <= 1) {
    return selected ?? candidates[0];
  }
  const topic = COLUMN_TOPICS[optionName];
  throw new AmbiguityError({
    topic: `${topic} column`,
    title: `Which column has the ${topic.toLowerCase()}?`,
    explanation: 'More than one column in this file could be it.',
    choices: candidates.map((column) =>
      buildColumnChoice(column, { [optionName]: column.index }),
    ),
  });
}
