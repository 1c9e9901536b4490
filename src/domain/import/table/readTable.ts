import Papa from 'papaparse';
import type { Steps } from '../../../utils/steps';
import { UserFacingError } from '../../errors';
import { findColumnRole, findStatedUnit } from './columnRoles';
import { appendRow, type CsvTable } from './csvTable';
import { findHeader } from './findHeader';

const CHUNK_LENGTH = 32_000;
/** Workbooks and UTF-16 text have a zero byte within this many characters. */
const SIGNATURE_LENGTH = 16;

interface Chunk extends Papa.ParseResult<string[]> {
  endOffset: number;
}

function checkIsText(text: string): void {
  if (!/\S/.test(text)) {
    throw new UserFacingError('This file is empty.');
  }
  if (text.slice(0, SIGNATURE_LENGTH).includes('\0')) {
    throw new UserFacingError(
      'This looks like a workbook or UTF-16 text. Open it in your spreadsheet app and save it as “CSV UTF-8”.',
    );
  }
}

/** Parses from `offset` to the first end of a row after `minLength` characters. */
function parseChunk(
  text: string,
  delimiter: string,
  offset: number,
  minLength = CHUNK_LENGTH,
): Chunk {
  const lineBreakPattern = /\r\n?|\n/g;
  lineBreakPattern.lastIndex = offset + minLength;
  const endOffset = lineBreakPattern.test(text)
    ? lineBreakPattern.lastIndex
    : text.length;
  const result = Papa.parse<string[]>(
    text.slice(offset, endOffset).replace(/\r\n?/g, '\n'),
    { delimiter, newline: '\n' },
  );
  const endsInsideQuotes = result.errors[0]?.code === 'MissingQuotes';
  return endsInsideQuotes && endOffset < text.length
    ? parseChunk(text, delimiter, offset, minLength * 2)
    : { ...result, endOffset };
}

function isUnitRow(cells: string[]): boolean {
  return (
    cells.every((cell) => !/\d/.test(cell)) &&
    cells.some((cell) => findStatedUnit(`(${cell})`))
  );
}

function appendUnitsToNames({ columns }: CsvTable, cells: string[]): void {
  for (const column of columns) {
    const unit = cells[column.index]?.trim();
    if (unit) {
      column.name += ` (${unit})`;
    }
  }
}

/** Splits `text` into cells. Throws a `UserFacingError` if it is not a table. */
export function* readTable(text: string): Steps<CsvTable> {
  checkIsText(text);
  const header = findHeader(text);
  const { delimiter, names } = header;
  const table: CsvTable = {
    preamble: text.slice(0, header.offset),
    delimiter,
    columns: names.map((name, index) => ({
      index,
      name: name.trim().replace(/\s+/g, ' ') || `Column ${index + 1}`,
      role: findColumnRole(name),
      sampleCells: [],
    })),
    rows: [],
  };

  let { offset, lineIndex: rowNumber } = header;
  while (offset < text.length) {
    yield offset / text.length;
    const { data, errors, endOffset } = parseChunk(text, delimiter, offset);
    if (errors[0]) {
      throw new UserFacingError(
        `Row ${rowNumber + (errors[0].row ?? 0) + 1} has a stray quotation mark ("), so the rows after it can’t be told apart. Remove it and try again.`,
      );
    }
    // Papa reports an empty row after the chunk's final line break.
    for (const cells of endOffset < text.length ? data.slice(0, -1) : data) {
      rowNumber += 1;
      const isEmpty = cells.every((cell) => cell.trim() === '');
      const isHeader = names.every((name, index) => name === cells[index]);
      if (isEmpty || isHeader) {
        continue;
      }
      if (table.rows.length === 0 && isUnitRow(cells)) {
        appendUnitsToNames(table, cells);
      } else {
        appendRow(table, { rowNumber, cells });
      }
    }
    offset = endOffset;
  }
  if (table.rows.length === 0) {
    throw new UserFacingError(
      'This file has column headings but no readings below them.',
    );
  }
  return table;
}
