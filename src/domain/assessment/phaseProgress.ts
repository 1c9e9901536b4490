import { PHASE_LABELS } from '../../data/labels';
import type { Method, Phase } from '../../types/compost';
import { getNextPhase } from '../project/project';
import { getExpectedDayCount } from '../project/projectSchedule';
import type { ProjectState } from './projectState';

const MAX_SEGMENT_COUNT = 18;
/** A segment is the shortest of these that fits: day, week, month, quarter. */
const SEGMENT_LENGTHS_DAYS = [1, 7, 30, 91];

const ACTIVE_STEP_LABELS: Record<Method, string> = {
  hot: 'Heat and turn',
  vermi: 'Feed',
  bokashi: 'Ferment',
  cold: 'Rot down',
  tumbler: 'Spin',
  johnsonSu: 'A year undisturbed',
};

interface PhaseProgress {
  fraction: number;
  segmentCount: number;
}

function measureProgress(day: number, totalDays: number): PhaseProgress {
  const segmentDays =
    SEGMENT_LENGTHS_DAYS.find(
      (length) => totalDays / length <= MAX_SEGMENT_COUNT,
    ) ?? totalDays;
  return {
    fraction: Math.min(1, day / totalDays),
    segmentCount: Math.round(totalDays / segmentDays),
  };
}

/** Returns undefined for a phase without a planned or expected length. */
export function getPhaseProgress({
  project,
  countdown,
  dayCount,
}: ProjectState): PhaseProgress | undefined {
  if ('totalDays' in countdown) {
    return measureProgress(countdown.day, countdown.totalDays);
  }
  const expectedDayCount = getExpectedDayCount(project);
  return project.phase === 'active' && expectedDayCount !== undefined
    ? measureProgress(dayCount, expectedDayCount)
    : undefined;
}

export function listPhaseSteps(
  method: Method,
): { phase: Phase; label: string }[] {
  const nextPhase = getNextPhase(method);
  return [
    { phase: 'active', label: ACTIVE_STEP_LABELS[method] },
    { phase: nextPhase, label: PHASE_LABELS[nextPhase] },
    { phase: 'finished', label: 'Harvest' },
  ];
}
