import Papa from 'papaparse';
import type { Steps } from '../../../utils/async/steps';
import { UserFacingError } from '../../errors';
import type { CsvTable } from './csvTable';
import { findHeader } from './findHeader';
import { TableBuilder } from './TableBuilder';

const CHUNK_LENGTH = 32_000;
/** Workbooks and UTF-16 text have a zero byte within this many characters. */
const SIGNATURE_LENGTH = 16;

interface Chunk extends Papa.ParseResult<string[]> {
  endOffset: number;
}

function assertPlainText(text: string): void {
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

/** Splits `text` into cells. Throws a `UserFacingError` if it is not a table. */
export function* readTables(text: string): Steps<CsvTable[]> {
  assertPlainText(text);
  const header = findHeader(text);
  const { delimiter } = header;
  const builder = new TableBuilder(text.slice(0, header.offset), header);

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
      if (!isEmpty && rowNumber > header.lineIndex + 1) {
        builder.addRow({ rowNumber, cells });
      }
    }
    offset = endOffset;
  }
  return builder.buildTables();
}
