import { pairs, sum } from 'd3-array';
import type { Timestamp } from '../../types/compost';
import { type Steps, visitInSteps } from '../../utils/async/steps';
import { RowError } from './csvErrors';
import type { ImportedReading, ParsedCsv, SkippedRow } from './csvTypes';
import type { CsvRow } from './table/csvTable';
import {
  type RepeatedHourReading,
  resolveRepeatedHours,
  type RowTime,
} from './time/localTime';

const DIRECTION_SAMPLE_COUNT = 1000;

interface RowReaders {
  readTime: (row: CsvRow) => RowTime;
  readValues: (row: CsvRow, takenAt: Timestamp) => ImportedReading | undefined;
  isTurned: (row: CsvRow) => boolean;
}

/** Compares adjacent pairs, because a repeated hour can reverse the endpoints. */
function isNewestFirst(readings: ImportedReading[]): boolean {
  const directions = pairs(
    readings.slice(0, DIRECTION_SAMPLE_COUNT),
    (first, second) => Math.sign(second.takenAt - first.takenAt),
  );
  return sum(directions) < 0;
}

function sortChronologically(readings: ImportedReading[]): void {
  // A sort cannot be paused, and most logs are in order already.
  const isSorted = readings.every(
    ({ takenAt }, index) =>
      takenAt <= (readings[index + 1]?.takenAt ?? takenAt),
  );
  if (!isSorted) {
    readings.sort((first, second) => first.takenAt - second.takenAt);
  }
}

/** Converts each row to a reading, a turn, both, or a skipped row. */
export function* readRows(
  rows: CsvRow[],
  { readTime, readValues, isTurned }: RowReaders,
  now: Timestamp = Infinity,
): Steps<Pick<ParsedCsv, 'readings' | 'turnTimes' | 'skippedRows'>> {
  const readings: ImportedReading[] = [];
  const turnTimes: Timestamp[] = [];
  const skippedRows: SkippedRow[] = [];
  const repeatedHourReadings: RepeatedHourReading[] = [];
  yield* visitInSteps(rows, (row) => {
    try {
      const { takenAt, repeatedAt } = readTime(row);
      if (takenAt > now) {
        throw new RowError('Its date or time is in the future.');
      }
      const reading = readValues(row, takenAt);
      if (isTurned(row)) {
        turnTimes.push(takenAt);
      } else if (!reading) {
        throw new RowError('It has no temperature, moisture or note.');
      }
      if (reading) {
        readings.push(reading);
        if (repeatedAt !== undefined) {
          repeatedHourReadings.push({ reading, repeatedAt });
        }
      }
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      skippedRows.push({ rowNumber: row.rowNumber, reason: error.message });
    }
  });

  if (isNewestFirst(readings)) {
    readings.reverse();
    repeatedHourReadings.reverse();
  }
  resolveRepeatedHours(repeatedHourReadings);
  sortChronologically(readings);
  turnTimes.sort((first, second) => first - second);
  return { readings, turnTimes, skippedRows };
}
