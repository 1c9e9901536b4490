import type { Timestamp } from '../../types/compost';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { getDayIndex, getLocalDate } from '../calendar';
import type { DisplayFormat, UnitSystem } from '../format/displayFormat';
import { formatClockTime } from '../format/formatDates';
import {
  formatDegrees,
  formatNumber,
  roundNumber,
} from '../format/formatQuantities';
import { RAINFALL_UNITS } from '../format/units';
import {
  FORECAST_PERIOD_MS,
  getFreshness,
  type WeatherSnapshot,
} from './forecast';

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

/** Part of a stale snapshot's period has passed, so this names its end. */
function describePeriod(
  snapshot: WeatherSnapshot,
  now: Timestamp,
  format: DisplayFormat,
): string {
  if (getFreshness(snapshot, now) === 'fresh') {
    return 'in the next 24 hours';
  }
  const endTime = snapshot.fetchedAt + FORECAST_PERIOD_MS;
  const day =
    getDayIndex(getLocalDate(now), endTime) === 0 ? 'today' : 'tomorrow';
  return `by ${formatClockTime(endTime, format)} ${day}`;
}

/** Returns "15 mm of rain in the next 24 hours · 9° to 17°". */
export function describeForecast(
  snapshot: WeatherSnapshot,
  now: Timestamp,
  format: DisplayFormat,
): string {
  const rainfall = describeRainfall(snapshot.rainNext24hMm, format);
  const minimum = formatDegrees(snapshot.minTempNext24hC, format);
  const maximum = formatDegrees(snapshot.maxTempNext24hC, format);
  const rangeSuffix = preventLineBreaks(` · ${minimum} to ${maximum}`);
  return `${rainfall} ${describePeriod(snapshot, now, format)}${rangeSuffix}`;
}
