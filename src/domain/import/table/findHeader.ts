import { greatest } from 'd3-array';
import Papa from 'papaparse';
import { UserFacingError } from '../../errors';
import { isDateCell } from '../time/parseDate';
import { type ColumnRole, findValueRole, isDateName } from './columnRoles';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_SEARCHED_LINE_COUNT = 200;
const MAX_SEARCHED_LENGTH = 50_000;
/** A quoted column name may contain line breaks. */
const MAX_HEADER_LINE_COUNT = 10;
const VALUE_ROLES: ColumnRole[] = ['temperature', 'moisture', 'squeezeLevel'];

export interface CsvHeader {
  /** The index in the text at which the header starts. */
  offset: number;
  lineIndex: number;
  delimiter: string;
  names: string[];
}

function parseFirstRow(text: string, delimiter: string): string[] {
  return Papa.parse<string[]>(text, { delimiter, preview: 1 }).data[0] ?? [];
}

export function isHeaderRow(cells: string[]): boolean {
  return cells.length > 1 && !cells.some(isDateCell) && cells.some(isDateName);
}

function hasValueColumn({ names }: CsvHeader): boolean {
  const roles = names.map(findValueRole);
  return VALUE_ROLES.some((role) => roles.includes(role));
}

/** Lists the lines that name a date column and at least one other column. */
function listCandidates(lines: string[]): CsvHeader[] {
  return lines.flatMap((line, lineIndex) => {
    if (!/[a-z]{3}/i.test(line)) {
      return [];
    }
    const offset = lines.slice(0, lineIndex).join('').length;
    const nextLines = lines.slice(lineIndex, lineIndex + MAX_HEADER_LINE_COUNT);
    const text = nextLines.join('').replace(/\r\n?/g, '\n');
    const headers = DELIMITERS.map((delimiter) => ({
      offset,
      lineIndex,
      delimiter,
      names: parseFirstRow(text, delimiter),
    })).filter(({ names }) => isHeaderRow(names));
    // A name such as "Temp, °C" lets a wrong delimiter split the line too.
    return (
      headers.find((header) => hasDateRow(header, nextLines)) ??
      greatest(headers, ({ names }) => names.length) ??
      []
    );
  });
}

function hasDateRow({ names, delimiter }: CsvHeader, lines: string[]): boolean {
  return lines.some((line) =>
    parseFirstRow(line, delimiter).some(
      (cell, index) => isDateCell(cell) && isDateName(names[index] ?? ''),
    ),
  );
}

/** Throws a `UserFacingError` if no line can be the header. */
export function findHeader(text: string): CsvHeader {
  const lines = (
    text.slice(0, MAX_SEARCHED_LENGTH).match(/[^\r\n]*(\r\n?|\n|$)/g) ?? []
  ).slice(0, MAX_SEARCHED_LINE_COUNT);
  const candidates = listCandidates(lines);
  // A title or a logger's summary can resemble a header, but no dates follow it.
  const datedCandidates = candidates.filter((candidate, index) =>
    hasDateRow(
      candidate,
      lines.slice(candidate.lineIndex + 1, candidates[index + 1]?.lineIndex),
    ),
  );
  const header =
    datedCandidates.find(hasValueColumn) ??
    datedCandidates.at(-1) ??
    candidates.filter(hasValueColumn).at(-1);
  if (!header) {
    throw new UserFacingError(
      'Tilth couldn’t find the column headings. Above the readings, the file needs a row such as “Date, Temperature °C”, separated by commas, semicolons or tabs.',
    );
  }
  return header;
}
