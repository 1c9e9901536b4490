import { greatest, group, least } from 'd3-array';
import { scaleProgress, type Steps, visitInSteps } from '../../utils/steps';
import { HOUR_MS } from '../calendar';
import type { Reading } from '../log/logEntry';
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
  isKeptHourly: boolean;
}

type ValueGetter = (candidate: ImportCandidate) => number | undefined;

// The process record judges each probe point, so their mean is not the extreme.
const getLowestTemperature: ValueGetter = ({ reading }) =>
  reading.probeTempsC ? Math.min(...reading.probeTempsC) : reading.tempC;
const getHighestTemperature: ValueGetter = ({ reading }) =>
  reading.probeTempsC ? Math.max(...reading.probeTempsC) : reading.tempC;
const getMeanTemperature: ValueGetter = ({ reading }) => reading.tempC;
const getMoisture: ValueGetter = ({ reading }) => reading.moisturePct;

function markExtremes(hourCandidates: ImportCandidate[]): void {
  for (const extreme of [
    least(hourCandidates, getLowestTemperature),
    greatest(hourCandidates, getHighestTemperature),
    greatest(hourCandidates, getMeanTemperature),
    least(hourCandidates, getMoisture),
    greatest(hourCandidates, getMoisture),
  ]) {
    if (extreme) {
      extreme.isKeptHourly = true;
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
    const stored =
      !isDuplicate &&
      hasMeasurement(reading) &&
      readingsBySecond.get(getEpochSecond(reading))?.shift();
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
      isKeptHourly: reading.note !== undefined,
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
