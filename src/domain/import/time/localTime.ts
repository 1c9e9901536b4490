import { groups } from 'd3-array';
import type { Timestamp } from '../../../types/compost';
import { addUtcOffset, DAY_MS, getLocalDate } from '../../calendar';
import type { ImportedReading } from '../csvTypes';

/** A calendar date in the device's time zone. */
export interface LocalDay {
  utcMidnight: Timestamp;
  startedAt: Timestamp;
  /** Positive if the clocks go back on this day, and negative if forward. */
  extraDurationMs: number;
}

export interface RowTime {
  takenAt: Timestamp;
  /** The second occurrence of a clock time that occurs twice on its day. */
  repeatedAt?: Timestamp;
}

export interface RepeatedHourReading {
  reading: ImportedReading;
  repeatedAt: Timestamp;
}

function getFirstOccurrence(
  utcMidnight: Timestamp,
  clockMs: number,
): Timestamp {
  const date = new Date(utcMidnight);
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    0,
    0,
    0,
    clockMs,
  ).getTime();
}

export function createLocalDay(utcMidnight: Timestamp): LocalDay {
  const startedAt = getFirstOccurrence(utcMidnight, 0);
  const endedAt = getFirstOccurrence(utcMidnight, DAY_MS);
  return {
    utcMidnight,
    startedAt,
    extraDurationMs: endedAt - startedAt - DAY_MS,
  };
}

export function convertLocalTime(day: LocalDay, clockMs: number): RowTime {
  if (day.extraDurationMs === 0) {
    return { takenAt: day.startedAt + clockMs };
  }
  const takenAt = getFirstOccurrence(day.utcMidnight, clockMs);
  const repeatedAt = takenAt + day.extraDurationMs;
  const isRepeated =
    repeatedAt > takenAt &&
    addUtcOffset(repeatedAt) === day.utcMidnight + clockMs;
  return isRepeated ? { takenAt, repeatedAt } : { takenAt };
}

/**
 * Moves the readings that were logged after the clocks went back to the second
 * occurrence of their time. `entries` must be in the order of logging.
 */
export function resolveRepeatedHours(entries: RepeatedHourReading[]): void {
  for (const [, dayEntries] of groups(entries, ({ reading }) =>
    getLocalDate(reading.takenAt),
  )) {
    const times = dayEntries.map(({ reading }) => reading.takenAt);
    const changeIndex = times.findIndex(
      (time, index) => time < (times[index - 1] ?? time),
    );
    dayEntries.forEach(({ reading, repeatedAt }, index) => {
      // An hourly or sorted log repeats a time, and never goes backwards.
      const isSecondOccurrence =
        changeIndex === -1
          ? times[index] === times[index - 1]
          : index >= changeIndex;
      if (isSecondOccurrence) {
        reading.takenAt = repeatedAt;
      }
    });
  }
}
