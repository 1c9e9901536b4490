import { SQUEEZE_LEVELS } from '../../../types/compost';
import { unescapeFormula } from '../../export/readingsCsv';
import type { TemperatureUnit } from '../../format/displayFormat';
import { roundNumber } from '../../format/formatQuantities';
import { TEMPERATURE_UNITS } from '../../format/units';
import {
  MAX_NOTE_LENGTH,
  PERCENTAGE_LIMITS,
  TEMPERATURE_LIMITS_C,
} from '../../limits';
import { SQUEEZE_MOISTURE_PCT } from '../../log/entryForms';
import { isInRange } from '../../ranges';
import { AmbiguityError, quoteCell, RowError } from '../csvErrors';
import type { CsvQuestion, ImportedReading } from '../csvTypes';
import { findStatedUnit } from '../table/columnRoles';
import { isMissingValue } from '../table/csvTable';

const UNIT_SUFFIX_PATTERN = /([°º˚\uFFFD]|deg(rees)?)?\s?[cf℃℉]?$/i;

/** A comma is always decimal, because no valid value reaches a thousand. */
export function parseDecimal(cell: string): number | undefined {
  const value = Number(
    cell
      .normalize('NFKC')
      .replace(/^'/, '')
      .replace(/^[−–]/, '-')
      .replace(',', '.'),
  );
  return /\d/.test(cell) && Number.isFinite(value) ? value : undefined;
}

/** Reads "61.5", "61,5°" or "140 °F". */
export function splitTemperature(cell: string): {
  value?: number;
  unit?: TemperatureUnit;
} {
  const suffixIndex = cell.search(UNIT_SUFFIX_PATTERN);
  return {
    value: parseDecimal(cell.slice(0, suffixIndex)),
    unit:
      suffixIndex < cell.length
        ? findStatedUnit(`(${cell.slice(suffixIndex).trim()})`)
        : undefined,
  };
}

function buildUnitQuestion(cell: string): CsvQuestion {
  const numberText = cell.replace(UNIT_SUFFIX_PATTERN, '').trim();
  return {
    answerLabel: 'Unit',
    title: 'Celsius or Fahrenheit?',
    explanation: 'This file doesn’t say which unit its temperatures are in.',
    choices: [
      {
        label: 'Celsius',
        detail: `${numberText} means ${numberText}°C`,
        options: { temperatureUnit: 'C' },
      },
      {
        label: 'Fahrenheit',
        detail: `${numberText} means ${numberText}°F`,
        options: { temperatureUnit: 'F' },
      },
    ],
  };
}

/** Returns °C. A unit in `cell` overrides `defaultUnit`. */
export function parseTemperature(
  cell: string,
  defaultUnit: TemperatureUnit | undefined,
): number | undefined {
  if (isMissingValue(cell)) {
    return undefined;
  }
  const { value, unit = defaultUnit } = splitTemperature(cell);
  if (value === undefined) {
    throw new RowError(
      `The temperature ${quoteCell(cell)} isn’t a plain number.`,
    );
  }
  if (unit === undefined) {
    throw new AmbiguityError(buildUnitQuestion(cell));
  }
  const { symbol, convertToDisplay, convertToStored } = TEMPERATURE_UNITS[unit];
  const tempC = convertToStored(value);
  if (!isInRange(tempC, TEMPERATURE_LIMITS_C)) {
    const { min, max } = TEMPERATURE_LIMITS_C;
    throw new RowError(
      `The temperature ${quoteCell(cell)} isn’t between ${convertToDisplay(min)}${symbol} and ${convertToDisplay(max)}${symbol}.`,
    );
  }
  return tempC;
}

function normalizeWord(cell: string): string {
  return cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/([.!]|\uFE0F)$/, '');
}

export function parseSqueezeLevel(
  cell: string,
): ImportedReading['squeezeLevel'] {
  const word = normalizeWord(cell);
  return SQUEEZE_LEVELS.find((level) => level === word);
}

/** An empty cell is false. Returns undefined for neither yes nor no. */
export function parseBoolean(cell: string): boolean | undefined {
  const word = normalizeWord(cell);
  if (/^(y|yes|x|1|true|turn(ed)?|done|[✓✔✅])$/.test(word)) {
    return true;
  }
  return isMissingValue(cell) || /^(n|no|0|false)$/.test(word)
    ? false
    : undefined;
}

/** Reads a percentage or the word of a squeeze test. */
export function parseMoisture(
  cell: string,
  isFraction: boolean,
): Pick<ImportedReading, 'moisturePct' | 'squeezeLevel'> {
  if (isMissingValue(cell)) {
    return {};
  }
  const squeezeLevel = parseSqueezeLevel(cell);
  if (squeezeLevel) {
    return { moisturePct: SQUEEZE_MOISTURE_PCT[squeezeLevel], squeezeLevel };
  }
  const value = parseDecimal(cell.replace(/%$/, ''));
  if (value === undefined || !isInRange(value, PERCENTAGE_LIMITS)) {
    throw new RowError(
      `The moisture ${quoteCell(cell)} isn’t 0–100%, dry, damp or wet.`,
    );
  }
  // Rounding removes the floating-point error of 0.55 * 100.
  return {
    moisturePct: isFraction && value <= 1 ? roundNumber(value * 100, 6) : value,
  };
}

export function parseNote(cells: string[]): string | undefined {
  const note = cells.filter(Boolean).map(unescapeFormula).join('\n');
  if (note.length > MAX_NOTE_LENGTH) {
    throw new RowError(
      `Its note is longer than ${MAX_NOTE_LENGTH} characters.`,
    );
  }
  if (note.includes('\uFFFD')) {
    throw new RowError(
      'Its note has letters that Tilth can’t read. Save the file as “CSV UTF-8”.',
    );
  }
  return note || undefined;
}
