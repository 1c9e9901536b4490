import type { Method, Phase } from '../../types/compost';
import { listPhaseSteps } from '../assessment/phaseProgress';
import type { ProjectState } from '../assessment/projectState';
import { getDayIndex, getLocalDate } from '../calendar';
import type { DisplayFormat } from '../format/displayFormat';
import { formatCalendarDate } from '../format/formatDates';
import type { Harvest } from '../project/project';

const PRODUCT_NAMES: Record<Method, string> = {
  hot: 'Hot compost',
  vermi: 'Worm compost',
  bokashi: 'Bokashi',
  cold: 'Cold compost',
  tumbler: 'Tumbler compost',
  johnsonSu: 'Johnson-Su compost',
};

export interface PhaseDuration {
  phase: Phase;
  label: string;
  dayCount: number;
}

/** Returns "Hot compost · 2 March to 25 April". */
export function describeRun(
  { project, today }: ProjectState,
  harvest: Harvest,
  format: DisplayFormat,
): string {
  // No-break spaces keep each date on one line.
  const dates = [project.startedAt, getLocalDate(harvest.harvestedAt)].map(
    (date) => formatCalendarDate(date, today, format).replaceAll(' ', '\u00A0'),
  );
  return `${PRODUCT_NAMES[project.method]} · ${dates.join(' to ')}`;
}

/** Splits a project's days by phase, omitting phases shorter than a day. */
export function listPhaseDurations({
  project,
  dayCount,
}: ProjectState): PhaseDuration[] {
  const activeDayCount =
    project.phaseChangedAt === undefined
      ? dayCount
      : Math.min(
          dayCount,
          getDayIndex(project.startedAt, project.phaseChangedAt),
        );
  return listPhaseSteps(project.method)
    .filter(({ phase }) => phase !== 'finished')
    .map((step) => ({
      ...step,
      dayCount:
        step.phase === 'active' ? activeDayCount : dayCount - activeDayCount,
    }))
    .filter((duration) => duration.dayCount > 0);
}
