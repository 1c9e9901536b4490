import type { LocalDate, Timestamp } from '../../types/compost';
import { getLocalDate, getStartOfDay } from '../calendar';
import type { Reading } from '../log/logEntry';
import type { ImportPreview } from './buildPreview';
import type { ImportCandidate } from './classifyReadings';
import type { ImportedReading } from './csvTypes';
import type { ImportReceipt, ReadingUpdate } from './importReceipt';
import { mergeValues } from './readingValues';

export const MAX_IMPORT_BYTE_COUNT = 20_000_000;
/** Bounds the receipt, which holds the previous values in one storage value. */
export const MAX_UPDATE_COUNT = 500;

/** For a row that has the time of a stored reading and other values. */
export type ConflictResolution = 'skip' | 'update' | 'add';

export interface ImportSettings {
  movesStart: boolean;
  keepsHourlyExtremes: boolean;
  logsTurns: boolean;
  conflictResolution: ConflictResolution;
}

export const DEFAULT_IMPORT_SETTINGS: ImportSettings = {
  movesStart: false,
  keepsHourlyExtremes: false,
  logsTurns: true,
  conflictResolution: 'skip',
};

interface ReadingPlan {
  newReadings: ImportedReading[];
  updates: ReadingUpdate[];
  duplicateCount: number;
  conflictCount: number;
}

export interface ImportPlan extends ReadingPlan {
  turnTimes: Timestamp[];
  /** Present if entries precede the project's start, whether it moves or not. */
  earlierStart?: { date: LocalDate; readingCount: number; turnCount: number };
  startChange?: ImportReceipt['startChange'];
}

function buildUpdate(reading: ImportedReading, stored: Reading): ReadingUpdate {
  return {
    id: stored.id,
    values: mergeValues(reading, stored),
    previousValues: mergeValues(stored),
  };
}

function planReadings(
  candidates: ImportCandidate[],
  { keepsHourlyExtremes, conflictResolution }: ImportSettings,
): ReadingPlan {
  const plan: ReadingPlan = {
    newReadings: [],
    updates: [],
    duplicateCount: 0,
    conflictCount: 0,
  };
  for (const candidate of candidates) {
    const { reading, conflictingReading } = candidate;
    plan.conflictCount += Number(conflictingReading !== undefined);
    if (candidate.isDuplicate) {
      plan.duplicateCount += 1;
    } else if (conflictingReading && conflictResolution !== 'add') {
      if (conflictResolution === 'update') {
        plan.updates.push(buildUpdate(reading, conflictingReading));
      }
    } else if (candidate.isInHourlySample || !keepsHourlyExtremes) {
      plan.newReadings.push(reading);
    }
  }
  return plan;
}

export function planImport(
  { candidates, newTurnTimes }: ImportPreview,
  startedAt: LocalDate,
  settings: ImportSettings,
): ImportPlan {
  const plan = {
    ...planReadings(candidates, settings),
    turnTimes: settings.logsTurns ? newTurnTimes : [],
  };
  const startTime = getStartOfDay(startedAt);
  const firstTime = Math.min(
    plan.newReadings[0]?.takenAt ?? Infinity,
    plan.turnTimes[0] ?? Infinity,
  );
  if (firstTime >= startTime) {
    return plan;
  }
  const newReadings = plan.newReadings.filter(
    ({ takenAt }) => takenAt >= startTime,
  );
  const turnTimes = plan.turnTimes.filter((time) => time >= startTime);
  const date = getLocalDate(firstTime);
  const earlierStart = {
    date,
    readingCount: plan.newReadings.length - newReadings.length,
    turnCount: plan.turnTimes.length - turnTimes.length,
  };
  return settings.movesStart
    ? { ...plan, earlierStart, startChange: { previousDate: startedAt, date } }
    : { ...plan, earlierStart, newReadings, turnTimes };
}
