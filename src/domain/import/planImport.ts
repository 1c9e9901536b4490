import type { LocalDate } from '../../types/compost';
import { getLocalDate, getStartOfDay } from '../calendar';
import type { ImportCandidate } from './classifyReadings';
import type { ImportedReading } from './csvTypes';
import type { ImportReceipt } from './importReceipt';

export const MAX_IMPORT_BYTE_COUNT = 20_000_000;

export interface ImportSettings {
  movesStart: boolean;
  keepsHourlyExtremes: boolean;
}

export interface ImportPlan {
  newReadings: ImportedReading[];
  duplicateCount: number;
  /** Present if readings precede the project's start, whether it moves or not. */
  earlierStart?: { date: LocalDate; readingCount: number };
  startChange?: ImportReceipt['startChange'];
}

/** `candidates` must be chronological. */
export function planImport(
  candidates: ImportCandidate[],
  startedAt: LocalDate,
  { movesStart, keepsHourlyExtremes }: ImportSettings,
): ImportPlan {
  const startTime = getStartOfDay(startedAt);
  const readings: ImportedReading[] = [];
  let duplicateCount = 0;
  let earlyCount = 0;
  for (const { reading, isDuplicate, isKeptHourly } of candidates) {
    if (isDuplicate) {
      duplicateCount += 1;
    } else if (isKeptHourly || !keepsHourlyExtremes) {
      readings.push(reading);
      earlyCount += Number(reading.takenAt < startTime);
    }
  }
  if (!readings[0] || earlyCount === 0) {
    return { newReadings: readings, duplicateCount };
  }
  const date = getLocalDate(readings[0].takenAt);
  return {
    newReadings: movesStart ? readings : readings.slice(earlyCount),
    duplicateCount,
    earlierStart: { date, readingCount: earlyCount },
    startChange: movesStart ? { previousDate: startedAt, date } : undefined,
  };
}
