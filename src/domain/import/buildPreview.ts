import { group, sum } from 'd3-array';
import { METHOD_PROFILES } from '../../data/methodProfiles';
import type { Measurement, Timestamp } from '../../types/compost';
import type { Steps } from '../../utils/async/steps';
import { getLocalDate } from '../calendar';
import type { LogEntry } from '../log/logEntry';
import type { Project } from '../project/project';
import { classifyReadings, type ImportCandidate } from './classifyReadings';
import type { ParsedCsv } from './csvTypes';

/** At four readings an hour, about half are in the hourly sample. */
const MAX_DENSE_SAMPLE_FRACTION = 0.6;
/** Above this count, the chart is drawn from the hourly extremes. */
const LARGE_LOG_READING_COUNT = 10_000;

export interface ImportPreview extends ParsedCsv {
  candidates: ImportCandidate[];
  /** The `turnTimes` that the project lacks. Empty if its method never turns. */
  newTurnTimes: Timestamp[];
  /** The count of hourly minima and maxima. Present if the log is dense. */
  hourlyCount?: number;
  isHourlySuggested: boolean;
  temperatures: Measurement[];
  moistures: Measurement[];
}

function listMeasurements(
  candidates: ImportCandidate[],
  field: 'tempC' | 'moisturePct',
): Measurement[] {
  return candidates.flatMap(({ reading }) => {
    const value = reading[field];
    return value === undefined ? [] : { takenAt: reading.takenAt, value };
  });
}

/**
 * True if most of the rows outside the hourly sample are absent from the period
 * that is already stored. A few are present: the extremes of an incomplete hour.
 */
function wasImportedHourly(candidates: ImportCandidate[]): boolean {
  const duplicateFlags = candidates.map(({ isDuplicate }) => isDuplicate);
  const firstIndex = duplicateFlags.indexOf(true);
  const unsampledCandidates = candidates
    .slice(firstIndex, duplicateFlags.lastIndexOf(true) + 1)
    .filter(({ isInHourlySample }) => !isInHourlySample);
  const storedCount = sum(unsampledCandidates, ({ isDuplicate }) =>
    Number(isDuplicate),
  );
  return firstIndex >= 0 && storedCount <= unsampledCandidates.length / 2;
}

/** Matches by date, because a row's time is that of its reading, not its turn. */
function listNewTurnTimes(
  turnTimes: Timestamp[],
  entries: readonly LogEntry[],
): Timestamp[] {
  const unmatchedByDate = group(
    entries.filter((entry) => entry.kind === 'turn'),
    ({ turnedAt }) => getLocalDate(turnedAt),
  );
  return turnTimes.filter((time) => {
    const storedTurn = unmatchedByDate.get(getLocalDate(time))?.pop();
    return storedTurn === undefined;
  });
}

/** Compares `parsed` with `entries`, the log of a project that uses `method`. */
export function* buildPreview(
  parsed: ParsedCsv,
  entries: readonly LogEntry[],
  method: Project['method'],
): Steps<ImportPreview> {
  const candidates = yield* classifyReadings(
    parsed.readings,
    entries.filter((entry) => entry.kind === 'reading'),
  );
  const isTurnedMethod = METHOD_PROFILES[method].turnIntervalDays !== undefined;
  const hourlyCandidates = candidates.filter(
    ({ isInHourlySample }) => isInHourlySample,
  );
  const isDense =
    hourlyCandidates.length < candidates.length * MAX_DENSE_SAMPLE_FRACTION;
  const isLarge = candidates.length > LARGE_LOG_READING_COUNT;
  const plottedCandidates = isLarge ? hourlyCandidates : candidates;
  return {
    ...parsed,
    candidates,
    newTurnTimes: isTurnedMethod
      ? listNewTurnTimes(parsed.turnTimes, entries)
      : [],
    hourlyCount: isDense ? hourlyCandidates.length : undefined,
    isHourlySuggested: isDense && wasImportedHourly(candidates),
    temperatures: listMeasurements(plottedCandidates, 'tempC'),
    moistures: listMeasurements(plottedCandidates, 'moisturePct'),
  };
}
