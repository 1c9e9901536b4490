import {
  THERMOPHILIC_RANGE_C,
  TUMBLER_RANGE_C,
} from '../../data/methodProfiles';
import type { CareType } from '../../types/care';
import type {
  Measurement,
  Method,
  SqueezeLevel,
  Timestamp,
} from '../../types/compost';
import { HOUR_MS } from '../calendar';
import { isAbove, isAtLeast } from '../ranges';
import {
  getEntryTime,
  type LogEntry,
  type PartialHarvest,
  type Reading,
  type SymptomEntry,
} from './logEntry';
import { getMaxTempC } from './probePoints';

/** Increment when a field or its meaning changes: stored summaries are rebuilt. */
export const LOG_SUMMARY_VERSION = 3;

const RECENT_MEASUREMENT_COUNT = 8;
const RECENT_MEASUREMENT_SPACING_MS = 6 * HOUR_MS;
const RECENT_TURN_COUNT = 4;
const REHEAT_RISE_C = 10;
export const REHEAT_THRESHOLD_C = 45;

/** The methods that are ready to cure once a turn no longer reheats them. */
const COOLING_THRESHOLDS = [
  { method: 'hot', minTempC: THERMOPHILIC_RANGE_C.min },
  { method: 'tumbler', minTempC: TUMBLER_RANGE_C.min },
] as const;

/** The period since the temperature last fell from a range to below it. */
export interface Cooling {
  firstTurnAt?: Timestamp;
}

/**
 * Everything that the rules need from a project's log, in constant space. It
 * is stored beside the log, so that launch does not read any history.
 */
export interface LogSummary {
  /** The phase change that `phaseBaseline` and `reheatStartedAt` refer to. */
  phaseChangedAt?: Timestamp;
  readingCount: number;
  turnCount: number;
  partialHarvestCount: number;
  photoCount: number;
  photoByteCount: number;
  firstEntryAt?: Timestamp;
  lastEntryAt?: Timestamp;
  lastReadingAt?: Timestamp;
  lastTurnAt?: Timestamp;
  /** Oldest first. */
  recentTurnTimes: Timestamp[];
  lastCareAt: Partial<Record<CareType, Timestamp>>;
  /** The latest observation of each symptom that has not been resolved since. */
  openSymptoms: Pick<SymptomEntry, 'symptomId' | 'observedAt'>[];
  /** The sum of the partial harvests in each unit. */
  partialYields: Partial<Record<PartialHarvest['yieldUnit'], number>>;
  /** Oldest first. The last element is always the latest measurement. */
  recentTemperatures: Measurement[];
  recentMoistures: Measurement[];
  /** The highest probe point of the latest temperature. */
  latestMaxTempC?: number;
  /** Present if the latest moisture came from a squeeze test. */
  latestSqueezeLevel?: SqueezeLevel;
  /** The earliest occurrence of the maximum temperature. */
  peakTemperature?: Measurement;
  /** Has an entry for each method whose range was reached and then left. */
  coolingByMethod: Partial<Record<Method, Cooling>>;
  /** The first temperature at or after `phaseChangedAt`. */
  phaseBaseline?: Measurement;
  /** The first reading of the reheat episode in progress. */
  reheatStartedAt?: Timestamp;
}

/** `entries` must be sorted with `compareEntries`. */
export function summarizeLog(
  entries: readonly LogEntry[],
  phaseChangedAt?: Timestamp,
): LogSummary {
  const emptySummary: LogSummary = {
    phaseChangedAt,
    readingCount: 0,
    turnCount: 0,
    partialHarvestCount: 0,
    photoCount: 0,
    photoByteCount: 0,
    recentTurnTimes: [],
    lastCareAt: {},
    openSymptoms: [],
    partialYields: {},
    coolingByMethod: {},
    recentTemperatures: [],
    recentMoistures: [],
  };
  return extendSummary(emptySummary, entries);
}

/** `entries` must be sorted, and later than `previous.lastEntryAt`. */
export function extendSummary(
  previous: LogSummary,
  entries: readonly LogEntry[],
): LogSummary {
  const summary: LogSummary = {
    ...previous,
    lastCareAt: { ...previous.lastCareAt },
    partialYields: { ...previous.partialYields },
    coolingByMethod: { ...previous.coolingByMethod },
    recentTemperatures: [...previous.recentTemperatures],
    recentMoistures: [...previous.recentMoistures],
  };
  for (const entry of entries) {
    summary.lastEntryAt = getEntryTime(entry);
    summary.firstEntryAt ??= summary.lastEntryAt;
    switch (entry.kind) {
      case 'reading':
        applyReading(summary, entry);
        break;
      case 'turn':
        applyTurn(summary, entry.turnedAt);
        break;
      case 'photo':
        summary.photoCount += 1;
        summary.photoByteCount += entry.byteCount;
        break;
      case 'careEvent':
        summary.lastCareAt[entry.careType] = entry.performedAt;
        break;
      case 'symptom':
        applySymptom(summary, entry);
        break;
      case 'partialHarvest':
        summary.partialHarvestCount += 1;
        summary.partialYields[entry.yieldUnit] =
          (summary.partialYields[entry.yieldUnit] ?? 0) + entry.yieldAmount;
        break;
    }
  }
  return summary;
}

function applyReading(summary: LogSummary, reading: Reading): void {
  const { takenAt, tempC, moisturePct } = reading;
  summary.readingCount += 1;
  summary.lastReadingAt = takenAt;
  if (tempC !== undefined) {
    const temperature = { takenAt, value: tempC };
    appendMeasurement(summary.recentTemperatures, temperature);
    summary.latestMaxTempC = getMaxTempC(reading);
    trackPeakAndCooling(summary, temperature);
    trackReheat(summary, temperature);
  }
  if (moisturePct !== undefined) {
    appendMeasurement(summary.recentMoistures, { takenAt, value: moisturePct });
    summary.latestSqueezeLevel = reading.squeezeLevel;
  }
}

function applyTurn(summary: LogSummary, turnedAt: Timestamp): void {
  summary.turnCount += 1;
  summary.lastTurnAt = turnedAt;
  summary.recentTurnTimes = [...summary.recentTurnTimes, turnedAt].slice(
    -RECENT_TURN_COUNT,
  );
  for (const { method } of COOLING_THRESHOLDS) {
    const cooling = summary.coolingByMethod[method];
    if (cooling && cooling.firstTurnAt === undefined) {
      summary.coolingByMethod[method] = { firstTurnAt: turnedAt };
    }
  }
}

function applySymptom(
  summary: LogSummary,
  { symptomId, observedAt, isResolved }: SymptomEntry,
): void {
  summary.openSymptoms = summary.openSymptoms.filter(
    (symptom) => symptom.symptomId !== symptomId,
  );
  if (!isResolved) {
    summary.openSymptoms.push({ symptomId, observedAt });
  }
}

/** Downsamples dense input, so that a logger's `measurements` still span days. */
function appendMeasurement(
  measurements: Measurement[],
  measurement: Measurement,
): void {
  const last = measurements[measurements.length - 1];
  const secondLast = measurements[measurements.length - 2];
  if (
    last &&
    secondLast &&
    last.takenAt - secondLast.takenAt < RECENT_MEASUREMENT_SPACING_MS
  ) {
    measurements.pop();
  }
  measurements.push(measurement);
  if (measurements.length > RECENT_MEASUREMENT_COUNT) {
    measurements.shift();
  }
}

function trackPeakAndCooling(
  summary: LogSummary,
  temperature: Measurement,
): void {
  if (
    !summary.peakTemperature ||
    isAbove(temperature.value, summary.peakTemperature.value)
  ) {
    summary.peakTemperature = temperature;
  }
  for (const { method, minTempC } of COOLING_THRESHOLDS) {
    if (isAtLeast(temperature.value, minTempC)) {
      summary.coolingByMethod[method] = undefined;
    } else if (isAtLeast(summary.peakTemperature.value, minTempC)) {
      summary.coolingByMethod[method] ??= {};
    }
  }
}

function trackReheat(summary: LogSummary, temperature: Measurement): void {
  if (
    summary.phaseChangedAt === undefined ||
    temperature.takenAt < summary.phaseChangedAt
  ) {
    return;
  }
  summary.phaseBaseline ??= temperature;
  const riseC = temperature.value - summary.phaseBaseline.value;
  if (
    isAtLeast(riseC, REHEAT_RISE_C) ||
    isAbove(temperature.value, REHEAT_THRESHOLD_C)
  ) {
    summary.reheatStartedAt ??= temperature.takenAt;
  } else {
    summary.reheatStartedAt = undefined;
  }
}
