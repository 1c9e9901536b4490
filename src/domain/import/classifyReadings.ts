import { greatest, group, least } from 'd3-array';
import {
  scaleProgress,
  type Steps,
  visitInSteps,
} from '../../utils/async/steps';
import { HOUR_MS } from '../calendar';
import type { Reading } from '../log/logEntry';
import { getMaxTempC, getMinTempC } from '../log/probePoints';
import type { ImportedReading } from './csvTypes';
import {
  getDuplicateKey,
  getEpochSecond,
  hasMeasurement,
  mergeValues,
} from './readingValues';

export interface ImportCandidate {
  reading: ImportedReading;
  /** The project holds an equal reading. */
  isDuplicate: boolean;
  /** The project's reading with the same time and other values. */
  conflictingReading?: Reading;
  /** It is a minimum or maximum of its hour, or has a note. */
  isInHourlySample: boolean;
}

function markExtremes(hourCandidates: ImportCandidate[]): void {
  // The process record rates each probe point, and the peak uses their mean.
  const extremes = [
    least(hourCandidates, ({ reading }) => getMinTempC(reading)),
    greatest(hourCandidates, ({ reading }) => getMaxTempC(reading)),
    greatest(hourCandidates, ({ reading }) => reading.tempC),
    least(hourCandidates, ({ reading }) => reading.moisturePct),
    greatest(hourCandidates, ({ reading }) => reading.moisturePct),
  ];
  for (const extreme of extremes) {
    if (extreme) {
      extreme.isInHourlySample = true;
    }
  }
}

/** Pairs each new measurement with an unmatched reading of the same second. */
function* markConflicts(
  candidates: ImportCandidate[],
  unmatchedReadings: Reading[],
): Steps<void> {
  const readingsBySecond = group(
    unmatchedReadings.filter(hasMeasurement),
    getEpochSecond,
  );
  yield* visitInSteps(candidates, (candidate) => {
    const { reading, isDuplicate } = candidate;
    if (isDuplicate || !hasMeasurement(reading)) {
      return;
    }
    const stored = readingsBySecond.get(getEpochSecond(reading))?.shift();
    if (!stored) {
      return;
    }
    if (
      getDuplicateKey(mergeValues(reading, stored)) === getDuplicateKey(stored)
    ) {
      candidate.isDuplicate = true;
    } else {
      candidate.conflictingReading = stored;
    }
  });
}

/** `readings` must be chronological. Each stored reading matches at most one. */
export function* classifyReadings(
  readings: ImportedReading[],
  storedReadings: Reading[],
): Steps<ImportCandidate[]> {
  const unmatchedByKey = new Map<string, Reading[]>();
  function indexStoredReading(reading: Reading): void {
    const key = getDuplicateKey(reading);
    const equalReadings = unmatchedByKey.get(key) ?? [];
    equalReadings.push(reading);
    unmatchedByKey.set(key, equalReadings);
  }
  yield* scaleProgress(
    visitInSteps(storedReadings, indexStoredReading),
    0,
    0.3,
  );

  const candidates: ImportCandidate[] = [];
  let hourStartIndex = 0;
  let currentHour: number | undefined;
  function classifyReading(reading: ImportedReading): void {
    const hour = Math.floor(reading.takenAt / HOUR_MS);
    if (hour !== currentHour) {
      markExtremes(candidates.slice(hourStartIndex));
      hourStartIndex = candidates.length;
      currentHour = hour;
    }
    const duplicate = unmatchedByKey.get(getDuplicateKey(reading))?.pop();
    candidates.push({
      reading,
      isDuplicate: duplicate !== undefined,
      isInHourlySample: reading.note !== undefined,
    });
  }
  yield* scaleProgress(visitInSteps(readings, classifyReading), 0.3, 0.9);
  markExtremes(candidates.slice(hourStartIndex));
  yield* scaleProgress(
    markConflicts(candidates, [...unmatchedByKey.values()].flat()),
    0.9,
    1,
  );
  return candidates;
}
