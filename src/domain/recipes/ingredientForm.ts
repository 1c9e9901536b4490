import { z } from 'zod';
import { VOLUME_MEASURES } from '../../data/volumeMeasures';
import type { ValueRange } from '../../types/compost';
import type { DisplayFormat } from '../format/displayFormat';
import { formatQuantity } from '../format/formatQuantities';
import { createScaledUnit, MASS_UNITS } from '../format/units';
import {
  createNumberField,
  nameFieldSchema,
  type NumberField,
} from '../forms/fieldSchemas';
import type { FormDefinition } from '../forms/formDefinition';
import { PERCENTAGE_LIMITS } from '../limits';
import { isAbove } from '../ranges';
import { type Basis, basisSchema } from '../records/recipeSchemas';
import type { RecordBody } from '../records/recordKinds';
import { getDryFraction } from './ingredient';
import { LITRES_PER_CUBIC_METRE, MEASURES_BY_UNIT_SYSTEM } from './itemAmounts';

const DENSITY_LIMITS_KG_M3: ValueRange = { min: 10, max: 2500 };

type IngredientBody = RecordBody<'ingredient'>;

export interface IngredientFormValues {
  name: string;
  carbonPct: string;
  nitrogenPct: string;
  moisturePct: string;
  enteredBasis: Basis | null;
  /** Entered as the mass of one bucket. */
  densityKgM3: string;
}

export function getBucketVolumeL({ unitSystem }: DisplayFormat): number {
  return VOLUME_MEASURES[MEASURES_BY_UNIT_SYSTEM[unitSystem].bucket].volumeL;
}

/** Returns the factor from an entered percentage to the stored one. */
function getBasisFactor({
  enteredBasis,
  moisturePct = 0,
}: Partial<IngredientBody>): number {
  return enteredBasis === 'dryMatter' ? getDryFraction(moisturePct) : 1;
}

function createPercentageField(
  format: DisplayFormat,
  storedValue?: number,
): NumberField {
  return createNumberField({
    format,
    limits: PERCENTAGE_LIMITS,
    describeLimits: () => 'Enter a percentage from 0 to 100.',
    storedValue,
    maxDecimalCount: 3,
  });
}

function createDensityField(
  format: DisplayFormat,
  storedValue?: number,
): NumberField {
  const massUnit = MASS_UNITS[format.unitSystem];
  const bucketVolumeM3 = getBucketVolumeL(format) / LITRES_PER_CUBIC_METRE;
  const unit = createScaledUnit(
    massUnit.symbol,
    massUnit.convertToStored(1) / bucketVolumeM3,
  );
  const { min, max } = DENSITY_LIMITS_KG_M3;
  return createNumberField({
    format,
    unit,
    limits: DENSITY_LIMITS_KG_M3,
    describeLimits: () =>
      `Enter a weight from ${formatQuantity(min, unit, format)} to ${formatQuantity(max, unit, format)}.`,
    storedValue,
    maxDecimalCount: 2,
  });
}

/** `entered` holds the percentages on `entered.enteredBasis`. */
function validateComposition(
  entered: IngredientBody,
  context: z.RefinementCtx,
): void {
  const { carbonPct, nitrogenPct, moisturePct, enteredBasis } = entered;
  const addIssue = (
    fieldName: keyof IngredientFormValues,
    message: string,
  ): void => context.addIssue({ code: 'custom', path: [fieldName], message });

  if (isAbove(carbonPct + nitrogenPct, 100)) {
    addIssue(
      'nitrogenPct',
      'Carbon and nitrogen can’t add up to more than 100%.',
    );
  }
  if (moisturePct === undefined) {
    return;
  }
  if (enteredBasis === undefined) {
    addIssue(
      'enteredBasis',
      'Choose what your carbon and nitrogen figures refer to.',
    );
  } else if (enteredBasis === 'dryMatter' && !isAbove(100, moisturePct)) {
    addIssue('moisturePct', 'At 100% moisture there is no dry matter.');
  } else if (
    enteredBasis === 'asWeighed' &&
    isAbove(carbonPct + nitrogenPct + moisturePct, 100)
  ) {
    addIssue(
      'enteredBasis',
      'With the moisture, these add up to more than 100%. They are probably dry matter figures.',
    );
  }
}

function convertToStoredBasis(entered: IngredientBody): IngredientBody {
  const factor = getBasisFactor(entered);
  return {
    ...entered,
    carbonPct: entered.carbonPct * factor,
    nitrogenPct: entered.nitrogenPct * factor,
    // The basis field is hidden without a moisture value, so it is discarded.
    enteredBasis:
      entered.moisturePct === undefined ? undefined : entered.enteredBasis,
  };
}

export function defineIngredientForm(
  format: DisplayFormat,
  stored: Partial<IngredientBody> = {},
): FormDefinition<IngredientFormValues, IngredientBody> {
  const convertToEnteredBasis = (storedPct?: number): number | undefined =>
    storedPct === undefined ? undefined : storedPct / getBasisFactor(stored);
  const carbon = createPercentageField(
    format,
    convertToEnteredBasis(stored.carbonPct),
  );
  const nitrogen = createPercentageField(
    format,
    convertToEnteredBasis(stored.nitrogenPct),
  );
  const moisture = createPercentageField(format, stored.moisturePct);
  const density = createDensityField(format, stored.densityKgM3);

  return {
    schema: z
      .object({
        name: nameFieldSchema,
        carbonPct: carbon.schema.pipe(z.number('Enter the carbon.')),
        nitrogenPct: nitrogen.schema.pipe(z.number('Enter the nitrogen.')),
        moisturePct: moisture.schema,
        enteredBasis: basisSchema
          .nullable()
          .transform((basis) => basis ?? undefined),
        densityKgM3: density.schema,
      })
      .superRefine(validateComposition)
      .transform(convertToStoredBasis),
    initialValues: {
      name: stored.name ?? '',
      carbonPct: carbon.initialText,
      nitrogenPct: nitrogen.initialText,
      moisturePct: moisture.initialText,
      enteredBasis: stored.enteredBasis ?? null,
      densityKgM3: density.initialText,
    },
  };
}
