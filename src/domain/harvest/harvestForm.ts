import { z } from 'zod';
import type { Timestamp } from '../../types/compost';
import type { ProjectState } from '../assessment/projectState';
import type { DisplayFormat } from '../format/displayFormat';
import { formatTimestamp } from '../format/formatDates';
import { formatNumber } from '../format/formatQuantities';
import { createNumberField, noteFieldSchema } from '../forms/fieldSchemas';
import type { FormDefinition } from '../forms/formDefinition';
import {
  createEntryTimeSchema,
  type EntryFormContext,
} from '../log/entryForms';
import { harvestBodySchema } from '../records/projectSchemas';
import type { RecordBody } from '../records/recordKinds';
import { getYieldDisplayUnit, type YieldUnit } from './formatYield';

/** Applies to the number as typed, in any unit. */
const MAX_YIELD_AMOUNT = 10_000_000;

export interface HarvestFormValues {
  harvestedAt: Timestamp | null;
  yieldAmount: string;
  yieldUnit: YieldUnit;
  rating: number | null;
  note: string;
}

export type HarvestInput = Omit<
  RecordBody<'harvest'>,
  'enteredAt' | 'isUndone'
>;

/** `initialAmount` and the parsed amount are both in the display unit. */
function createYieldField(
  format: DisplayFormat,
  initialAmount?: number,
): { initialText: string; schema: z.ZodType<number, string> } {
  const limitsMessage = `Enter a yield above 0, up to ${formatNumber(MAX_YIELD_AMOUNT, format)}.`;
  const { initialText, schema } = createNumberField({
    format,
    limits: { min: 0, max: MAX_YIELD_AMOUNT },
    describeLimits: () => limitsMessage,
    storedValue: initialAmount,
    maxDecimalCount: 2,
  });
  return {
    initialText,
    schema: schema.pipe(
      z
        .number('Enter how much you harvested. A guess is fine.')
        .positive(limitsMessage),
    ),
  };
}

/** A harvest ends the log, so it cannot be backdated past the last event. */
function createHarvestTimeSchema(
  context: EntryFormContext,
  { project, summary, today }: ProjectState,
): z.ZodType<Timestamp, Timestamp | null> {
  const lastEventAt = Math.max(
    summary.lastEntryAt ?? 0,
    project.phaseChangedAt ?? 0,
    project.filledAt ?? 0,
  );
  return z
    .number()
    .min(
      lastEventAt,
      `The harvest can’t be before the last thing you logged (${formatTimestamp(lastEventAt, today, context.format)}).`,
    )
    .nullable()
    .pipe(createEntryTimeSchema(context));
}

export function defineHarvestForm(
  context: EntryFormContext,
  state: ProjectState,
): FormDefinition<HarvestFormValues, HarvestInput> {
  const { format } = context;
  const yieldField = createYieldField(format);
  const schema = z
    .object({
      harvestedAt: createHarvestTimeSchema(context, state),
      yieldAmount: yieldField.schema,
      yieldUnit: harvestBodySchema.shape.yieldUnit,
      rating: z.number().nullable().pipe(z.number('Choose from 1 to 5 stars.')),
      note: noteFieldSchema,
    })
    .transform((values) => ({
      ...values,
      yieldAmount: getYieldDisplayUnit(
        values.yieldUnit,
        format,
      ).convertToStored(values.yieldAmount),
    }));
  return {
    schema,
    initialValues: {
      harvestedAt: null,
      yieldAmount: yieldField.initialText,
      yieldUnit: 'kg',
      rating: null,
      note: '',
    },
  };
}

export function definePartialHarvestForm(
  context: EntryFormContext,
  stored?: RecordBody<'partialHarvest'>,
): FormDefinition<
  Omit<HarvestFormValues, 'rating'>,
  RecordBody<'partialHarvest'>
> {
  const { format } = context;
  const initialAmount =
    stored &&
    getYieldDisplayUnit(stored.yieldUnit, format).convertToDisplay(
      stored.yieldAmount,
    );
  const yieldField = createYieldField(format, initialAmount);
  const schema = z
    .object({
      harvestedAt: createEntryTimeSchema(context, stored?.harvestedAt),
      yieldAmount: yieldField.schema,
      yieldUnit: harvestBodySchema.shape.yieldUnit,
      note: noteFieldSchema,
    })
    .transform((values) => ({
      ...values,
      // An untouched amount skips the conversion, which is not exactly reversible.
      yieldAmount:
        values.yieldUnit === stored?.yieldUnit &&
        values.yieldAmount === initialAmount
          ? stored.yieldAmount
          : getYieldDisplayUnit(values.yieldUnit, format).convertToStored(
              values.yieldAmount,
            ),
    }));
  return {
    schema,
    initialValues: {
      harvestedAt: stored?.harvestedAt ?? null,
      yieldAmount: yieldField.initialText,
      yieldUnit: stored?.yieldUnit ?? 'kg',
      note: stored?.note ?? '',
    },
  };
}
