import { SQUEEZE_LABELS } from '../../data/labels';
import type { SqueezeLevel, ValueRange } from '../../types/compost';
import type { DisplayFormat } from './displayFormat';
import {
  type DisplayUnit,
  MASS_UNITS,
  TEMPERATURE_UNITS,
  VOLUME_UNITS,
} from './units';

export function roundNumber(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Applies the locale's separators to `decimalText`, such as "-1240.5". */
function localizeDecimal(decimalText: string, format: DisplayFormat): string {
  const [integerText = '', fractionDigits] = decimalText.split('.');
  const integer = integerText
    .replace(/\B(?=(\d{3})+$)/g, format.groupingSeparator)
    .replace('-', '−');
  return fractionDigits
    ? integer + format.decimalSeparator + fractionDigits
    : integer;
}

/** Formats with the locale's separators and without trailing zeros. */
export function formatNumber(
  value: number,
  format: DisplayFormat,
  maxDecimalCount = 0,
): string {
  return localizeDecimal(String(roundNumber(value, maxDecimalCount)), format);
}

/** Like `formatNumber`, but keeps trailing zeros. */
export function formatFixedNumber(
  value: number,
  format: DisplayFormat,
  decimalCount: number,
): string {
  return localizeDecimal(value.toFixed(decimalCount), format);
}

/** Returns "12.5 kg" or "1,240 kg": one decimal below 100, none above. */
export function formatQuantity(
  storedValue: number,
  unit: DisplayUnit,
  format: DisplayFormat,
): string {
  const value = unit.convertToDisplay(storedValue);
  return `${formatNumber(value, format, value < 100 ? 1 : 0)} ${unit.symbol}`;
}

export function formatMass(massKg: number, format: DisplayFormat): string {
  return formatQuantity(massKg, MASS_UNITS[format.unitSystem], format);
}

export function formatVolume(volumeL: number, format: DisplayFormat): string {
  return formatQuantity(volumeL, VOLUME_UNITS[format.unitSystem], format);
}

export function formatPercentage(value: number, format: DisplayFormat): string {
  return `${formatNumber(value, format, 1)}%`;
}

/** Returns the number alone, such as "61.5". */
export function formatTemperatureValue(
  tempC: number,
  format: DisplayFormat,
  maxDecimalCount = 1,
): string {
  const unit = TEMPERATURE_UNITS[format.temperatureUnit];
  return formatNumber(unit.convertToDisplay(tempC), format, maxDecimalCount);
}

/** Returns "61.5°C". */
export function formatTemperature(
  tempC: number,
  format: DisplayFormat,
): string {
  return `${formatTemperatureValue(tempC, format)}°${format.temperatureUnit}`;
}

/** Returns whole degrees without the unit, such as "61°". */
export function formatDegrees(tempC: number, format: DisplayFormat): string {
  return `${formatTemperatureValue(tempC, format, 0)}°`;
}

/** Returns "55–65°C". */
export function formatTemperatureRange(
  rangeC: ValueRange,
  format: DisplayFormat,
): string {
  const min = formatTemperatureValue(rangeC.min, format, 0);
  return `${min}–${formatDegrees(rangeC.max, format)}${format.temperatureUnit}`;
}

/** Returns the squeeze test's word if there is one, such as "Damp". */
export function formatMoisture(
  moisturePct: number,
  squeezeLevel: SqueezeLevel | undefined,
  format: DisplayFormat,
): string {
  return squeezeLevel
    ? SQUEEZE_LABELS[squeezeLevel]
    : `${formatPercentage(moisturePct, format)} moisture`;
}

export function formatMoistureRange(rangePct: ValueRange): string {
  return `${rangePct.min}–${rangePct.max}%`;
}

/** Converts each "55°C" and "55–65°C" in bundled `text` to the user's unit. */
export function localizeTemperatures(
  text: string,
  format: DisplayFormat,
): string {
  return text.replace(
    /(?:(\d+)–)?(\d+)°C/g,
    (_match, min: string | undefined, max: string) =>
      min
        ? formatTemperatureRange({ min: Number(min), max: Number(max) }, format)
        : formatDegrees(Number(max), format) + format.temperatureUnit,
  );
}
