import { z } from 'zod';
import type { ValueRange } from '../../types/compost';
import type { DisplayFormat } from '../format/displayFormat';
import { roundNumber } from '../format/formatQuantities';
import { createScaledUnit, type DisplayUnit } from '../format/units';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { isInRange } from '../ranges';

export const nameFieldSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  // Counts code points, so that an emoji is one character.
  .refine(
    (name) => Array.from(name).length <= MAX_NAME_LENGTH,
    `Keep the name to ${MAX_NAME_LENGTH} characters or fewer.`,
  );

export const noteFieldSchema = z
  .string()
  .trim()
  .max(
    MAX_NOTE_LENGTH,
    `Keep the note to ${MAX_NOTE_LENGTH} characters or fewer.`,
  )
  .transform((note) => note || undefined);

interface NumberFieldOptions {
  format: DisplayFormat;
  /** Accepted values, in the stored unit. */
  limits: ValueRange;
  /** Receives the rejected number as it was typed, in the display unit. */
  describeLimits: (typedValue: number) => string;
  unit?: DisplayUnit;
  /** The value being edited. It is returned unrounded if the text is unchanged. */
  storedValue?: number;
  maxDecimalCount?: number;
}

export interface NumberField {
  initialText: string;
  /** Parses text to a value in the stored unit, or to undefined if blank. */
  schema: z.ZodType<number | undefined, string>;
}

const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^[-+]?[1-9]\d{0,2}([.,\s]\d{3})+([.,]\d+)?$/;

/** Formats `value` as editable text, without grouping separators. */
export function formatFieldNumber(
  value: number,
  format: DisplayFormat,
  maxDecimalCount: number,
): string {
  return String(roundNumber(value, maxDecimalCount)).replace(
    '.',
    format.decimalSeparator,
  );
}

/** Defines a text field that accepts a comma or a point as decimal separator. */
export function createNumberField({
  format,
  limits,
  describeLimits,
  unit = createScaledUnit(''),
  storedValue,
  maxDecimalCount = 1,
}: NumberFieldOptions): NumberField {
  const isAccepted = (value: number): boolean =>
    isInRange(unit.convertToStored(value), limits);

  const initialText =
    storedValue === undefined
      ? ''
      : formatFieldNumber(
          unit.convertToDisplay(storedValue),
          format,
          maxDecimalCount,
        );

  const schema = z.string().transform((rawText, context) => {
    if (rawText === initialText) {
      return storedValue;
    }
    const text = rawText
      .trim()
      .replace('−', '-')
      .replace(format.decimalSeparator, '.');
    if (text === '') {
      return undefined;
    }
    const value = Number(text.replace(',', '.'));
    const valueIfGrouped = Number(text.replace(/[.,]/, ''));
    const isAmbiguous =
      THOUSANDS_PATTERN.test(text) &&
      !rawText.includes(format.decimalSeparator) &&
      isAccepted(valueIfGrouped);

    if (!DECIMAL_PATTERN.test(text)) {
      context.addIssue(
        GROUPED_PATTERN.test(text)
          ? 'Leave out the thousands separators.'
          : `Enter a number, such as 12 or ${formatFieldNumber(12.5, format, 1)}.`,
      );
    } else if (isAmbiguous) {
      context.addIssue(
        `That could mean two numbers. Type ${valueIfGrouped} or ${formatFieldNumber(value, format, 3)}.`,
      );
    } else if (!isAccepted(value)) {
      context.addIssue(describeLimits(value));
    }
    return unit.convertToStored(value);
  });

  return { initialText, schema };
}

/** Defines an optional field for a whole number of days within `limits`. */
export function createDayCountField(
  format: DisplayFormat,
  limits: ValueRange,
  storedValue?: number,
): NumberField {
  const message = `Enter a whole number of days from ${limits.min} to ${limits.max}.`;
  const { initialText, schema } = createNumberField({
    format,
    limits,
    describeLimits: () => message,
    storedValue,
  });
  return { initialText, schema: schema.pipe(z.int(message).optional()) };
}
