import type { Forecast } from '../../services/sync/ApiClient';
import type { DisplayFormat, UnitSystem } from '../format/displayFormat';
import {
  formatDegrees,
  formatNumber,
  roundNumber,
} from '../format/formatQuantities';
import { RAINFALL_UNITS } from '../format/units';

const RAINFALL_DECIMAL_COUNTS: Record<UnitSystem, number> = {
  metric: 1,
  us: 2,
};

/** Returns "15 mm of rain", "0.59 in of rain" or "No rain". */
export function describeRainfall(
  rainMm: number,
  format: DisplayFormat,
): string {
  const unit = RAINFALL_UNITS[format.unitSystem];
  const decimalCount = RAINFALL_DECIMAL_COUNTS[format.unitSystem];
  const amount = roundNumber(unit.convertToDisplay(rainMm), decimalCount);
  return amount === 0
    ? 'No rain'
    : `${formatNumber(amount, format, decimalCount)} ${unit.symbol} of rain`;
}

/** Returns "15 mm of rain in the next 24 hours · 9° to 17°". */
export function describeForecast(
  forecast: Forecast,
  format: DisplayFormat,
): string {
  const rainfall = describeRainfall(forecast.rainNext24hMm, format);
  const minimum = formatDegrees(forecast.minTempNext24hC, format);
  const maximum = formatDegrees(forecast.maxTempNext24hC, format);
  return `${rainfall} in the next 24 hours · ${minimum}\u00A0to\u00A0${maximum}`;
}
