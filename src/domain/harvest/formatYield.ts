import { clampValue } from '../../utils/clampValue';
import type { DisplayFormat } from '../format/displayFormat';
import { formatFixedNumber, formatNumber } from '../format/formatQuantities';
import { type DisplayUnit, MASS_UNITS, VOLUME_UNITS } from '../format/units';
import { harvestBodySchema } from '../records/projectSchemas';
import type { RecordBody } from '../records/recordKinds';

export const YIELD_UNITS = harvestBodySchema.shape.yieldUnit.options;

export type Yield = Pick<RecordBody<'harvest'>, 'yieldAmount' | 'yieldUnit'>;
export type YieldUnit = Yield['yieldUnit'];

export const YIELD_UNIT_LABELS: Record<YieldUnit, string> = {
  kg: 'By weight',
  L: 'By volume',
};

interface FormattedQuantity {
  value: string;
  unit: string;
}

export function getYieldDisplayUnit(
  yieldUnit: YieldUnit,
  { unitSystem }: DisplayFormat,
): DisplayUnit {
  return (yieldUnit === 'kg' ? MASS_UNITS : VOLUME_UNITS)[unitSystem];
}

/** Never negative, so the integer part of `value` is not rounded. */
function getDecimalCount(value: number, significantDigitCount: number): number {
  const integerDigitCount = Math.floor(Math.log10(value)) + 1;
  return clampValue(significantDigitCount - integerDigitCount, 0, 4);
}

export function formatYieldParts(
  { yieldAmount, yieldUnit }: Yield,
  format: DisplayFormat,
): FormattedQuantity {
  const unit = getYieldDisplayUnit(yieldUnit, format);
  const amount = unit.convertToDisplay(yieldAmount);
  return {
    value: formatNumber(amount, format, getDecimalCount(amount, 3)),
    unit: unit.symbol,
  };
}

/** Returns "340 kg" or "2.25 gal". */
export function formatYield(amount: Yield, format: DisplayFormat): string {
  const { value, unit } = formatYieldParts(amount, format);
  return `${value} ${unit}`;
}

/** Formats a yield per litre of starting volume, as in "0.40" and "kg/L". */
export function formatYieldPerVolume(
  yieldPerLitre: number,
  yieldUnit: YieldUnit,
  format: DisplayFormat,
): FormattedQuantity {
  const unit = getYieldDisplayUnit(yieldUnit, format);
  const volumeUnit = VOLUME_UNITS[format.unitSystem];
  const ratio =
    unit.convertToDisplay(yieldPerLitre) / volumeUnit.convertToDisplay(1);
  return {
    value: formatFixedNumber(ratio, format, getDecimalCount(ratio, 2)),
    unit: `${unit.symbol}/${volumeUnit.symbol}`,
  };
}
