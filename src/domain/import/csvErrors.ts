import type { CsvQuestion } from './csvTypes';

const MAX_QUOTED_LENGTH = 40;

/** The file has several interpretations, and no option selects one. */
export class AmbiguityError extends Error {
  constructor(readonly question: CsvQuestion) {
    super(question.title);
  }
}

/** One row is unusable. `message` is the reason that the user sees. */
export class RowError extends Error {}

export function quoteCell(text: string): string {
  return text.length > MAX_QUOTED_LENGTH
    ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${text}”`;
}
