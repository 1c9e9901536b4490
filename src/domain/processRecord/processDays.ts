import type { LocalDate, Timestamp, ValueRange } from '../../types/compost';
import { addDays, getLocalDate, getStartOfDay } from '../calendar';
import { getEntryTime, type LogEntry, type Reading } from '../log/logEntry';
import { isAbove, isAtLeast } from '../ranges';

export type RangeStatus = 'inRange' | 'below' | 'above' | 'belowAndAbove';
/** A day qualifies if it is `inRange`. A `missing` day has no temperature. */
export type DayStatus = RangeStatus | 'missing';

/** A temperature or probe point, and the reading that contains it. */
interface Extreme {
  tempC: number;
  reading: Reading;
}

interface DayTemperatures {
  lowest: Extreme;
  highest: Extreme;
  firstTakenAt: Timestamp;
  lastTakenAt: Timestamp;
  readingCount: number;
}

export interface ProcessDay {
  date: LocalDate;
  status: DayStatus;
  temperatures?: DayTemperatures;
  turnCount: number;
}

type DaySummary = Omit<ProcessDay, 'status'>;

/** Returns the probe points if there are any, because `tempC` is their mean. */
export function listTemperatures({ tempC, probeTempsC }: Reading): number[] {
  return probeTempsC ?? (tempC === undefined ? [] : [tempC]);
}

export function classifyTemperatures(
  lowestC: number,
  highestC: number,
  rangeC: ValueRange,
): RangeStatus {
  const isBelowRange = !isAtLeast(lowestC, rangeC.min);
  if (isAbove(highestC, rangeC.max)) {
    return isBelowRange ? 'belowAndAbove' : 'above';
  }
  return isBelowRange ? 'below' : 'inRange';
}

function addReading(day: DaySummary, reading: Reading): void {
  const tempsC = listTemperatures(reading);
  const lowest = { tempC: Math.min(...tempsC), reading };
  const highest = { tempC: Math.max(...tempsC), reading };
  day.temperatures ??= {
    lowest,
    highest,
    firstTakenAt: reading.takenAt,
    lastTakenAt: reading.takenAt,
    readingCount: 0,
  };
  const { temperatures } = day;
  temperatures.lastTakenAt = reading.takenAt;
  temperatures.readingCount += 1;
  if (lowest.tempC < temperatures.lowest.tempC) {
    temperatures.lowest = lowest;
  }
  if (highest.tempC > temperatures.highest.tempC) {
    temperatures.highest = highest;
  }
}

function isCountedEntry(entry: LogEntry): boolean {
  return (
    entry.kind === 'turn' ||
    (entry.kind === 'reading' && entry.tempC !== undefined)
  );
}

function summarizeLoggedDays(entries: readonly LogEntry[]): DaySummary[] {
  const days: DaySummary[] = [];
  let day: DaySummary | undefined;
  // One date conversion per day, because a logger has hundreds of entries each.
  let nextDayStartsAt = 0;
  for (const entry of entries.filter(isCountedEntry)) {
    const time = getEntryTime(entry);
    if (!day || time >= nextDayStartsAt) {
      day = { date: getLocalDate(time), turnCount: 0 };
      days.push(day);
      nextDayStartsAt = getStartOfDay(addDays(day.date, 1));
    }
    if (entry.kind === 'reading') {
      addReading(day, entry);
    } else {
      day.turnCount += 1;
    }
  }
  return days;
}

function classifyDay(
  { temperatures }: DaySummary,
  rangeC: ValueRange,
): DayStatus {
  return temperatures
    ? classifyTemperatures(
        temperatures.lowest.tempC,
        temperatures.highest.tempC,
        rangeC,
      )
    : 'missing';
}

/**
 * Returns every local date from the first to the last temperature or turn.
 * `entries` must be ordered oldest first.
 */
export function listProcessDays(
  entries: readonly LogEntry[],
  rangeC: ValueRange,
): ProcessDay[] {
  const days: ProcessDay[] = [];
  for (const day of summarizeLoggedDays(entries)) {
    const previousDate = days.at(-1)?.date ?? day.date;
    for (
      let date = addDays(previousDate, 1);
      date < day.date;
      date = addDays(date, 1)
    ) {
      days.push({ date, status: 'missing', turnCount: 0 });
    }
    days.push({ ...day, status: classifyDay(day, rangeC) });
  }
  return days;
}
