import { AmbiguityError } from '../csvErrors';
import type { CsvAnswer, CsvChoice, CsvOptions } from '../csvTypes';
import type { CsvColumn } from './csvTable';

const PREVIEW_CELL_COUNT = 3;

const FIELD_LABELS = {
  dateColumnIndex: 'Date',
  timeColumnIndex: 'Time',
};

export interface ColumnSelection {
  columns: CsvColumn[];
  /** Present if the header, not an option, selected `columns`. */
  inferredAnswer?: CsvAnswer;
}

export function buildColumnChoice(
  { name, sampleCells }: CsvColumn,
  options: CsvOptions,
): CsvChoice {
  return {
    label: name,
    detail: sampleCells.slice(0, PREVIEW_CELL_COUNT).join(' · '),
    options,
  };
}

/** Throws an `AmbiguityError` if `options` selects none of several `candidates`. */
export function selectColumn(
  candidates: CsvColumn[],
  optionName: keyof typeof FIELD_LABELS,
  options: CsvOptions,
): CsvColumn | undefined {
  const selected = candidates.find(
    ({ index }) => index === options[optionName],
  );
  if (selected || candidates.length <= 1) {
    return selected ?? candidates[0];
  }
  const fieldLabel = FIELD_LABELS[optionName];
  throw new AmbiguityError({
    answerLabel: `${fieldLabel} column`,
    title: `Which column has the ${fieldLabel.toLowerCase()}?`,
    explanation: 'More than one column in this file could be it.',
    choices: candidates.map((column) =>
      buildColumnChoice(column, { [optionName]: column.index }),
    ),
  });
}
