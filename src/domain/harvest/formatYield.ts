import { clampValue } from '../../utils/clampValue';
import type { DisplayFormat } from '../format/displayFormat';
import { formatNumber } from '../format/formatQuantities';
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

/** Adds decimals as `value` gets smaller, but never rounds its integer part. */
function formatSignificantDigits(
  value: number,
  digitCount: number,
  format: DisplayFormat,
): string {
  const integerDigitCount = Math.floor(Math.log10(value)) + 1;
  const decimalCount = clampValue(digitCount - integerDigitCount, 0, 4);
  return formatNumber(value, format, decimalCount);
}

export function formatYieldParts(
  { yieldAmount, yieldUnit }: Yield,
  format: DisplayFormat,
): FormattedQuantity {
  const unit = getYieldDisplayUnit(yieldUnit, format);
  const amount = unit.convertToDisplay(yieldAmount);
  return {
    value: formatSignificantDigits(amount, 3, format),
    unit: unit.symbol,
  };
}

/** Returns "340 kg" or "2.25 gal". */
export function formatYield(amount: Yield, format: DisplayFormat): string {
  const { value, unit } = formatYieldParts(amount, format);
  return `${value} ${unit}`;
}

/** Formats a yield per litre of starting volume, as in "0.38" and "kg/L". */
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
    value: formatSignificantDigits(ratio, 2, format),
    unit: `${unit.symbol}/${volumeUnit.symbol}`,
  };
}
