import dayjs from 'dayjs';
import type { Timestamp } from '../../types/compost';
import { formatCount } from '../../utils/formatCount';
import { pluralizeNoun } from '../../utils/pluralizeNoun';
import type { DisplayFormat } from '../format/displayFormat';
import { formatClockTime } from '../format/formatDates';
import {
  formatMoisture,
  formatNumber,
  formatTemperature,
} from '../format/formatQuantities';
import { hasTimeOfDay } from '../records/hasTimeOfDay';
import type { ImportedReading } from './csvTypes';
import type { EntryCounts } from './importReceipt';
import type { ImportPlan } from './planImport';

/** Returns "1 reading" or "12,500 readings". */
export function formatReadingCount(
  count: number,
  format: DisplayFormat,
): string {
  return `${formatNumber(count, format)} ${pluralizeNoun(count, 'reading')}`;
}

/** Returns "12 readings and 1 turn", or an empty string if both are zero. */
export function formatEntryCounts(
  { readingCount, turnCount }: EntryCounts,
  format: DisplayFormat,
): string {
  return [
    readingCount > 0 && formatReadingCount(readingCount, format),
    turnCount > 0 && formatCount(turnCount, 'turn'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Returns an empty string if the plan writes nothing. */
export function describePlan(
  { newReadings, updates, turnTimes }: ImportPlan,
  format: DisplayFormat,
): string {
  return formatEntryCounts(
    {
      readingCount: newReadings.length + updates.length,
      turnCount: turnTimes.length,
    },
    format,
  );
}

/** Always names the month and the year, so that a misread date is visible. */
function formatDateWithYear(
  timestamp: Timestamp,
  format: DisplayFormat,
): string {
  return dayjs(timestamp).format(
    format.isMonthFirst ? 'MMM D, YYYY' : 'D MMM YYYY',
  );
}

/** Returns the two dates, or the times of a period within one day. */
export function formatPeriodEdges(
  startTime: Timestamp,
  endTime: Timestamp,
  format: DisplayFormat,
): [string, string] {
  const startDate = formatDateWithYear(startTime, format);
  const endDate = formatDateWithYear(endTime, format);
  return startDate === endDate
    ? [formatFullTimestamp(startTime, format), formatClockTime(endTime, format)]
    : [startDate, endDate];
}

export function formatFullTimestamp(
  timestamp: Timestamp,
  format: DisplayFormat,
): string {
  const date = formatDateWithYear(timestamp, format);
  return hasTimeOfDay(timestamp)
    ? `${date}, ${formatClockTime(timestamp, format)}`
    : date;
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
