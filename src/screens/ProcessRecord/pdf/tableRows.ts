import { groups } from 'd3-array';
import { countElapsedDays, getLocalDate } from '../../../domain/calendar';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import {
  formatClockTime,
  formatFullDate,
} from '../../../domain/format/formatDates';
import {
  formatMass,
  formatMoisture,
  formatNumber,
  formatPercentage,
} from '../../../domain/format/formatQuantities';
import { describeEntry } from '../../../domain/log/describeEntry';
import { getEntryTime, type LogEntry } from '../../../domain/log/logEntry';
import {
  DAY_STATUS_LABELS,
  formatRecordedTemperature,
} from '../../../domain/processRecord/describeDays';
import {
  classifyTemperatures,
  type DayStatus,
  listTemperatures,
} from '../../../domain/processRecord/processDays';
import type { ProcessRecord } from '../../../domain/processRecord/processRecord';
import { isMassEstimated } from '../../../domain/recipes/recipeItems';
import { hasTimeOfDay } from '../../../domain/records/hasTimeOfDay';
import type { RecipeItem } from '../../../domain/records/recipeSchemas';
import type { LocalDate, Timestamp, ValueRange } from '../../../types/compost';

const STATUS_SYMBOLS: Record<DayStatus, string> = {
  inRange: '✓',
  below: '↓',
  above: '↑',
  belowAndAbove: '↓↑',
  missing: '–',
};

/** Cell texts by template variable. An undefined cell is printed empty. */
type TableRow = Record<string, string | number | undefined>;

function buildStatusCells(status: DayStatus): TableRow {
  return {
    status,
    statusLabel: `${STATUS_SYMBOLS[status]} ${DAY_STATUS_LABELS[status]}`,
  };
}

export function buildRecipeRow(
  item: RecipeItem,
  format: DisplayFormat,
): TableRow {
  const { moisturePct } = item;
  return {
    name: item.name,
    mass: (isMassEstimated(item) ? '≈' : '') + formatMass(item.massKg, format),
    carbon: formatPercentage(item.carbonPct, format),
    nitrogen: `${formatNumber(item.nitrogenPct, format, 2)}%`,
    moisture:
      moisturePct === undefined
        ? 'Unknown'
        : formatPercentage(moisturePct, format),
  };
}

export function buildDayRows(
  { days, rule }: ProcessRecord,
  startedAt: LocalDate,
  format: DisplayFormat,
): TableRow[] {
  const formatValue = (tempC: number): string =>
    formatRecordedTemperature(tempC, rule.temperatureRangeC, format);
  return days.map(({ date, status, temperatures, turnCount }) => ({
    date: formatFullDate(date, format),
    dayIndex: countElapsedDays(startedAt, date),
    readingCount: temperatures?.readingCount ?? 0,
    lowest: temperatures && formatValue(temperatures.lowest.tempC),
    highest: temperatures && formatValue(temperatures.highest.tempC),
    turnCount: turnCount > 0 ? turnCount : undefined,
    ...buildStatusCells(status),
  }));
}

function buildEntryRow(
  entry: LogEntry,
  rangeC: ValueRange,
  format: DisplayFormat,
): TableRow {
  if (entry.kind !== 'reading' || entry.tempC === undefined) {
    const { title, detail, note } = describeEntry(entry, format);
    return { title: [title, detail].filter(Boolean).join(' · '), note };
  }
  const { tempC, probeTempsC, moisturePct, squeezeLevel, note } = entry;
  const formatValue = (valueC: number): string =>
    formatRecordedTemperature(valueC, rangeC, format);
  const values = [
    formatValue(tempC),
    moisturePct !== undefined &&
      formatMoisture(moisturePct, squeezeLevel, format),
  ];
  const tempsC = listTemperatures(entry);
  return {
    title: values.filter(Boolean).join(' · '),
    probePoints: probeTempsC?.map(formatValue).join(' · '),
    note,
    ...buildStatusCells(
      classifyTemperatures(Math.min(...tempsC), Math.max(...tempsC), rangeC),
    ),
  };
}

export function buildLogRows(
  entries: readonly LogEntry[],
  rangeC: ValueRange,
  format: DisplayFormat,
): TableRow[] {
  return groups(entries, (entry) => getLocalDate(getEntryTime(entry))).flatMap(
    ([localDate, dayEntries]) => {
      const date = formatFullDate(localDate, format);
      // A logger's reading at 00:00 is followed by others on the same day.
      const hasTimedReadings = dayEntries.some(
        (entry) => entry.kind === 'reading' && hasTimeOfDay(entry.takenAt),
      );
      const formatTimeCell = (time: Timestamp): string =>
        hasTimedReadings || hasTimeOfDay(time)
          ? formatClockTime(time, format)
          : '–';
      return dayEntries.map((entry) => ({
        date,
        time: formatTimeCell(getEntryTime(entry)),
        ...buildEntryRow(entry, rangeC, format),
      }));
    },
  );
}
