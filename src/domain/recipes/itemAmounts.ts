import {
  VOLUME_MEASURES,
  type VolumeMeasureId,
} from '../../data/volumeMeasures';
import type { ValueRange } from '../../types/compost';
import type { DisplayFormat, UnitSystem } from '../format/displayFormat';
import { formatNumber, roundNumber } from '../format/formatQuantities';
import {
  createScaledUnit,
  type DisplayUnit,
  MASS_UNITS,
} from '../format/units';
import { isInRange } from '../ranges';
import type { RecipeItem } from '../records/recipeSchemas';

export const ITEM_MASS_LIMITS_KG: ValueRange = { min: 0.001, max: 1_000_000 };
export const LITRES_PER_CUBIC_METRE = VOLUME_MEASURES.cubicMetre.volumeL;

type MeasureSize = 'bucket' | 'wheelbarrow' | 'liquid' | 'bulk';

export const MEASURES_BY_UNIT_SYSTEM: Record<
  UnitSystem,
  Record<MeasureSize, VolumeMeasureId>
> = {
  metric: {
    bucket: 'bucket',
    wheelbarrow: 'wheelbarrow',
    liquid: 'litre',
    bulk: 'cubicMetre',
  },
  us: {
    bucket: 'usBucket',
    wheelbarrow: 'wheelbarrow',
    liquid: 'usGallon',
    bulk: 'cubicYard',
  },
};

/** Returns the unit that converts between `massKg` and the displayed amount. */
export function getAmountUnit(
  {
    volumeMeasure,
    densityKgM3,
  }: Pick<RecipeItem, 'volumeMeasure' | 'densityKgM3'>,
  format: DisplayFormat,
): DisplayUnit {
  if (volumeMeasure === undefined || densityKgM3 === undefined) {
    return MASS_UNITS[format.unitSystem];
  }
  const { symbol, volumeL } = VOLUME_MEASURES[volumeMeasure];
  return createScaledUnit(
    symbol,
    (volumeL / LITRES_PER_CUBIC_METRE) * densityKgM3,
  );
}

/** Keeps two significant digits below 1, so that 0.04 is not shown as 0. */
export function getAmountDecimalCount(amount: number): number {
  if (amount < 1) {
    return Math.min(1 - Math.floor(Math.log10(amount)), 6);
  }
  return amount < 100 ? 1 : 0;
}

export function getDisplayedAmount(
  item: RecipeItem,
  format: DisplayFormat,
): number {
  const amount = getAmountUnit(item, format).convertToDisplay(item.massKg);
  return roundNumber(amount, getAmountDecimalCount(amount));
}

/** Returns "18 kg", "1 bucket" or "0.25 m³". */
export function formatAmount(item: RecipeItem, format: DisplayFormat): string {
  const amount = getDisplayedAmount(item, format);
  const singularSymbol =
    amount === 1 && item.volumeMeasure
      ? VOLUME_MEASURES[item.volumeMeasure].singularSymbol
      : undefined;
  const symbol = singularSymbol ?? getAmountUnit(item, format).symbol;
  return `${formatNumber(amount, format, getAmountDecimalCount(amount))} ${symbol}`;
}

/** Returns 0.25 below 1, then 1 below 100, 10 below 1,000, and so on. */
function getStepSize(amount: number): number {
  return amount < 1
    ? 0.25
    : 10 ** Math.max(0, Math.floor(Math.log10(amount)) - 1);
}

/**
 * Moves the displayed amount to the next multiple of its step size. Returns
 * undefined if the resulting mass is outside `ITEM_MASS_LIMITS_KG`.
 */
export function stepAmount(
  item: RecipeItem,
  direction: 1 | -1,
  format: DisplayFormat,
): RecipeItem | undefined {
  // The offset moves an exact multiple into the adjacent interval.
  const amount = getDisplayedAmount(item, format) + direction * 1e-6;
  const stepSize = getStepSize(amount);
  const stepCount =
    direction === 1
      ? Math.ceil(amount / stepSize)
      : Math.floor(amount / stepSize);
  const massKg = getAmountUnit(item, format).convertToStored(
    stepCount * stepSize,
  );
  return isInRange(massKg, ITEM_MASS_LIMITS_KG)
    ? { ...item, massKg }
    : undefined;
}
