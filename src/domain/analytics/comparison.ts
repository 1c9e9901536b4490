import { descending, max, min } from 'd3-array';
import type { Method } from '../../types/compost';
import type { ProjectState } from '../assessment/projectState';
import { getDayIndex } from '../calendar';
import type { Project } from '../project/project';
import { isAtLeast } from '../ranges';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

interface Peak {
  tempC: number;
  dayIndex: number;
}

export interface PeakComparison {
  project: Project;
  /** Undefined for a project without temperatures. */
  peak?: Peak;
  isFirstToPeak: boolean;
}

/** Returns the projects of `method` in every phase, the newest first. */
export function listComparableProjects(
  states: readonly ProjectState[],
  method: Method,
): ProjectState[] {
  return states
    .filter(({ project }) => project.method === method)
    .sort((first, second) =>
      descending(first.project.startedAt, second.project.startedAt),
    );
}

/** An active project may still be heating up. */
export function isPeakFinal({ phase }: Project): boolean {
  return phase !== 'active';
}

function findPeak({ project, summary }: ProjectState): Peak | undefined {
  const peak = summary.peakTemperature;
  return (
    peak && {
      tempC: peak.value,
      dayIndex: getDayIndex(project.startedAt, peak.takenAt),
    }
  );
}

/** Ranks by earliest peak day, then highest peak. Tied projects are all first. */
export function comparePeaks(
  states: readonly ProjectState[],
): PeakComparison[] {
  const peaks = states.flatMap((state) => findPeak(state) ?? []);
  const earliestDayIndex = min(peaks, (peak) => peak.dayIndex);
  const maxPeakTempC = max(
    peaks.filter((peak) => peak.dayIndex === earliestDayIndex),
    (peak) => peak.tempC,
  );
  return states.map((state) => {
    const peak = findPeak(state);
    const isFirstToPeak =
      peak !== undefined &&
      peak.dayIndex === earliestDayIndex &&
      isAtLeast(peak.tempC, maxPeakTempC ?? Infinity);
    return { project: state.project, peak, isFirstToPeak };
  });
}
