import Papa from 'papaparse';
import type { Timestamp } from '../../types/compost';
import { addUtcOffset } from '../calendar';
import { roundNumber } from '../format/formatQuantities';
import { TEMPERATURE_UNITS } from '../format/units';
import type { Reading } from '../log/logEntry';
import { formatIsoTimestamp } from './exportFormat';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_TERMINATOR = '\r\n';
/** Also matches after leading apostrophes, so that escaping is reversible. */
const FORMULA_PATTERN = /^'*\s*[=+\-@]/;
export const PROBE_SEPARATOR = '|';

const COLUMN_NAMES = [
  'projectName',
  'localTime',
  'tempC',
  'tempF',
  'probeTempsC',
  'moisturePct',
  'squeezeLevel',
  'note',
  'takenAt',
  'id',
  'projectId',
  'photoId',
];

type Cell = string | undefined;

/** Papa's `escapeFormulae` would also escape a number such as "-5,5". */
function escapeFormula(text: string | undefined): Cell {
  return text && FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}

/** Returns "2027-05-15 09:41:00", which spreadsheets read as a date and time. */
function formatLocalTime(timestamp: Timestamp): string {
  return formatIsoTimestamp(addUtcOffset(timestamp))
    .slice(0, 19)
    .replace('T', ' ');
}

/** Where the decimal separator is a comma, spreadsheets expect semicolons. */
function formatRows(rows: Cell[][], decimalSeparator: string): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return (
    Papa.unparse(rows, { delimiter, newline: LINE_TERMINATOR }) +
    LINE_TERMINATOR
  );
}

export function formatCsvHeader(decimalSeparator: string): string {
  return BYTE_ORDER_MARK + formatRows([COLUMN_NAMES], decimalSeparator);
}

/** `readings` must not be empty. */
export function formatCsvRows(
  projectName: string | undefined,
  readings: Reading[],
  decimalSeparator: string,
): string {
  const formatDecimal = (value: number | undefined): Cell =>
    value?.toString().replace('.', decimalSeparator);
  const rows = readings.map((reading) => [
    escapeFormula(projectName),
    formatLocalTime(reading.takenAt),
    formatDecimal(reading.tempC),
    reading.tempC === undefined
      ? undefined
      : formatDecimal(
          roundNumber(TEMPERATURE_UNITS.F.convertToDisplay(reading.tempC), 2),
        ),
    escapeFormula(
      reading.probeTempsC?.map(formatDecimal).join(PROBE_SEPARATOR),
    ),
    formatDecimal(reading.moisturePct),
    reading.squeezeLevel,
    escapeFormula(reading.note),
    formatIsoTimestamp(reading.takenAt),
    reading.id,
    reading.projectId,
    reading.photoId,
  ]);
  return formatRows(rows, decimalSeparator);
}
