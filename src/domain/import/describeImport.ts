import dayjs from 'dayjs';
import type { Timestamp } from '../../types/compost';
import { getLocalDate, getStartOfDay } from '../calendar';
import type { DisplayFormat } from '../format/displayFormat';
import { formatClockTime } from '../format/formatDates';
import {
  formatMoisture,
  formatNumber,
  formatTemperature,
} from '../format/formatQuantities';
import type { ImportedReading } from './csvTypes';

/** Returns "1 reading" or "12,500 readings". */
export function formatReadingCount(
  count: number,
  format: DisplayFormat,
): string {
  return `${formatNumber(count, format)} ${count === 1 ? 'reading' : 'readings'}`;
}

/** Always names the month and the year, so that a misread date is visible. */
export function formatFullTimestamp(
  timestamp: Timestamp,
  format: DisplayFormat,
): string {
  const date = dayjs(timestamp).format(
    format.isMonthFirst ? 'MMM D, YYYY' : 'D MMM YYYY',
  );
  const hasTime = timestamp !== getStartOfDay(getLocalDate(timestamp));
  return hasTime ? `${date}, ${formatClockTime(timestamp, format)}` : date;
}

/** Returns "61°C · Damp", or an empty string for a note alone. */
export function describeValues(
  { tempC, moisturePct, squeezeLevel }: ImportedReading,
  format: DisplayFormat,
): string {
  return [
    tempC !== undefined && formatTemperature(tempC, format),
    moisturePct !== undefined &&
      formatMoisture(moisturePct, squeezeLevel, format),
  ]
    .filter(Boolean)
    .join(' · ');
}
