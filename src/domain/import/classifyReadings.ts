import { greatest, least } from 'd3-array';
import { scaleProgress, type Steps, visitInSteps } from '../../utils/steps';
import { HOUR_MS } from '../calendar';
import type { ImportedReading } from './csvTypes';

export interface ImportCandidate {
  reading: ImportedReading;
  /** The project holds an equal reading. */
  isDuplicate: boolean;
  /** It is a minimum or maximum of its hour, or has a note. */
  isKeptHourly: boolean;
}

/** Ignores the precision that a spreadsheet drops, and notes added to a value. */
function getDuplicateKey({
  takenAt,
  tempC,
  moisturePct,
  note,
}: ImportedReading): string {
  const second = Math.floor(takenAt / 1000);
  return tempC === undefined && moisturePct === undefined
    ? `${second}/${note}`
    : `${second}/${Math.round((tempC ?? NaN) * 100)}/${Math.round((moisturePct ?? NaN) * 100)}`;
}

function markExtremes(hourCandidates: ImportCandidate[]): void {
  for (const field of ['tempC', 'moisturePct'] as const) {
    const getValue = ({ reading }: ImportCandidate): number | undefined =>
      reading[field];
    for (const extreme of [
      least(hourCandidates, getValue),
      greatest(hourCandidates, getValue),
    ]) {
      if (extreme) {
        extreme.isKeptHourly = true;
      }
    }
  }
}

/** `readings` must be chronological. Each stored reading matches at most one. */
export function* classifyReadings(
  readings: ImportedReading[],
  storedReadings: ImportedReading[],
): Steps<ImportCandidate[]> {
  const storedCounts = new Map<string, number>();
  function countStoredReading(reading: ImportedReading): void {
    const key = getDuplicateKey(reading);
    storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
  }
  yield* scaleProgress(
    visitInSteps(storedReadings, countStoredReading),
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
    const key = getDuplicateKey(reading);
    const storedCount = storedCounts.get(key) ?? 0;
    if (storedCount > 0) {
      storedCounts.set(key, storedCount - 1);
    }
    candidates.push({
      reading,
      isDuplicate: storedCount > 0,
      isKeptHourly: reading.note !== undefined,
    });
  }
  yield* scaleProgress(visitInSteps(readings, classifyReading), 0.3, 1);
  markExtremes(candidates.slice(hourStartIndex));
  return candidates;
}
