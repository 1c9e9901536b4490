import { z } from 'zod';
import {
  VOLUME_MEASURES,
  type VolumeMeasureId,
} from '../../data/volumeMeasures';
import type { DisplayFormat } from '../format/displayFormat';
import { formatMass, formatVolume } from '../format/formatQuantities';
import { createNumberField, type NumberField } from '../forms/fieldSchemas';
import type { FormDefinition } from '../forms/formDefinition';
import type { RecipeItem } from '../records/recipeSchemas';
import type { Ingredient } from './ingredient';
import {
  getAmountDecimalCount,
  getAmountUnit,
  getDisplayedAmount,
  ITEM_MASS_LIMITS_KG,
  MEASURES_BY_UNIT_SYSTEM,
} from './itemAmounts';

const MASS_LABELS = { metric: 'Kilograms', us: 'Pounds' };

export interface AmountFormValues {
  amount: string;
  /** Null if `amount` is a mass. */
  volumeMeasure: VolumeMeasureId | null;
}

/** Returns the measures of the user's unit system, and that of `storedItem`. */
export function listMeasureOptions(
  format: DisplayFormat,
  storedItem?: RecipeItem,
): { value: VolumeMeasureId | null; label: string }[] {
  const measureIds = new Set(
    Object.values(MEASURES_BY_UNIT_SYSTEM[format.unitSystem]),
  );
  if (storedItem?.volumeMeasure) {
    measureIds.add(storedItem.volumeMeasure);
  }
  return [
    { value: null, label: MASS_LABELS[format.unitSystem] },
    ...Array.from(measureIds, (value) => ({
      value,
      label: VOLUME_MEASURES[value].label,
    })),
  ];
}

/** `massKg` is undefined while the amount field is blank or invalid. */
export function describeEstimate(
  volumeMeasure: VolumeMeasureId,
  massKg: number | undefined,
  format: DisplayFormat,
): string {
  const wheelbarrowVolume = formatVolume(
    VOLUME_MEASURES.wheelbarrow.volumeL,
    format,
  );
  const sentences = [
    massKg !== undefined && `About ${formatMass(massKg, format)}.`,
    volumeMeasure === 'wheelbarrow' &&
      `A wheelbarrow counts as ${wheelbarrowVolume}.`,
    'The weight is an estimate: packed or wet material weighs more.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function defineAmountForm(
  ingredient: Ingredient,
  format: DisplayFormat,
  storedItem?: RecipeItem,
): FormDefinition<AmountFormValues, RecipeItem> {
  const storedAmount = storedItem ? getDisplayedAmount(storedItem, format) : 1;

  function createAmountField(volumeMeasure?: VolumeMeasureId): NumberField {
    return createNumberField({
      format,
      unit: getAmountUnit({ ...ingredient, volumeMeasure }, format),
      limits: ITEM_MASS_LIMITS_KG,
      describeLimits: () =>
        `Enter an amount that weighs from 1 gram to ${formatMass(ITEM_MASS_LIMITS_KG.max, format)}.`,
      // In another measure, the same text is a different mass.
      storedValue:
        volumeMeasure === storedItem?.volumeMeasure
          ? storedItem?.massKg
          : undefined,
      maxDecimalCount: Math.max(2, getAmountDecimalCount(storedAmount)),
    });
  }

  const schema = z.custom<AmountFormValues>().transform((values, context) => {
    const volumeMeasure = values.volumeMeasure ?? undefined;
    const { data: massKg, error } = createAmountField(
      volumeMeasure,
    ).schema.safeParse(values.amount);
    if (massKg === undefined) {
      context.addIssue({
        code: 'custom',
        path: ['amount'],
        message: error?.issues[0]?.message ?? 'Enter an amount.',
      });
      return z.NEVER;
    }
    return { ...ingredient, massKg, volumeMeasure };
  });

  return {
    schema,
    initialValues: {
      amount: createAmountField(storedItem?.volumeMeasure).initialText,
      volumeMeasure: storedItem?.volumeMeasure ?? null,
    },
  };
}
