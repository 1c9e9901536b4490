import type { Measurement } from '../../types/compost';
import type { Steps } from '../../utils/steps';
import { classifyReadings, type ImportCandidate } from './classifyReadings';
import type { ImportedReading, ParsedCsv } from './csvTypes';

/** A log with four readings an hour keeps about half of them. */
const MAX_DENSE_KEPT_FRACTION = 0.6;
/** Above this count, the chart is drawn from the hourly extremes. */
const LARGE_LOG_READING_COUNT = 10_000;

export interface ImportPreview extends ParsedCsv {
  candidates: ImportCandidate[];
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

/** True if an earlier import stored only the hourly extremes of this log. */
function wasImportedHourly(candidates: ImportCandidate[]): boolean {
  const duplicates = candidates.filter(({ isDuplicate }) => isDuplicate);
  return (
    duplicates.length > 0 &&
    duplicates.every(({ isKeptHourly }) => isKeptHourly)
  );
}

export function* buildPreview(
  parsed: ParsedCsv,
  storedReadings: ImportedReading[],
): Steps<ImportPreview> {
  const candidates = yield* classifyReadings(parsed.readings, storedReadings);
  const hourlyCandidates = candidates.filter(
    ({ isKeptHourly }) => isKeptHourly,
  );
  const isDense =
    hourlyCandidates.length < candidates.length * MAX_DENSE_KEPT_FRACTION;
  const isLarge = candidates.length > LARGE_LOG_READING_COUNT;
  const plottedCandidates = isLarge ? hourlyCandidates : candidates;
  return {
    ...parsed,
    candidates,
    hourlyCount: isDense ? hourlyCandidates.length : undefined,
    isHourlySuggested: isDense && wasImportedHourly(candidates),
    temperatures: listMeasurements(plottedCandidates, 'tempC'),
    moistures: listMeasurements(plottedCandidates, 'moisturePct'),
  };
}
