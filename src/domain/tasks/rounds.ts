import type { Assessment } from '../assessment/assessProject';
import { getLocalDate } from '../calendar';
import { compareByName } from '../project/compareByName';

/** With fewer unfinished projects, a round saves no taps and is not offered. */
export const MIN_ROUND_PROJECT_COUNT = 3;

/** Returns the unfinished projects, in the order in which a round logs them. */
export function listRoundCandidates(assessments: Assessment[]): Assessment[] {
  return assessments
    .filter(({ project }) => project.phase !== 'finished')
    .sort(compareByName);
}

function hasReadingToday({ summary, today }: Assessment): boolean {
  return (
    summary.lastReadingAt !== undefined &&
    getLocalDate(summary.lastReadingAt) === today
  );
}

/**
 * Selects the candidates without a reading today, which resumes an interrupted
 * round. If there are none, it selects all of them.
 */
export function selectDefaultProjectIds(candidates: Assessment[]): string[] {
  const candidatesWithoutReading = candidates.filter(
    (candidate) => !hasReadingToday(candidate),
  );
  const selectedCandidates =
    candidatesWithoutReading.length > 0 ? candidatesWithoutReading : candidates;
  return selectedCandidates.map(({ project }) => project.id);
}
