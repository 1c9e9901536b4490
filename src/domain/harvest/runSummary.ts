import type { Method, Phase, Timestamp } from '../../types/compost';
import { formatCount } from '../../utils/formatCount';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { listPhaseSteps } from '../assessment/phaseProgress';
import type { ProjectState } from '../assessment/projectState';
import { getDayIndex, getLocalDate } from '../calendar';
import type { DisplayFormat } from '../format/displayFormat';
import { formatCalendarDate } from '../format/formatDates';
import type { Harvest } from '../project/project';
import { formatYield } from './formatYield';
import { listTotalYields } from './projectYields';

const PRODUCT_NAMES: Record<Method, string> = {
  hot: 'Hot compost',
  vermi: 'Worm compost',
  bokashi: 'Bokashi',
  cold: 'Cold compost',
  tumbler: 'Tumbler compost',
  johnsonSu: 'Johnson-Su compost',
};

export interface PhaseDuration {
  phase: Phase | 'filling';
  label: string;
  dayCount: number;
}

/** Returns "Hot compost · 2 March to 25 April". Equal dates appear once. */
export function describeRun(
  { project, today }: ProjectState,
  harvest: Harvest,
  format: DisplayFormat,
): string {
  const dates = [project.startedAt, getLocalDate(harvest.harvestedAt)].map(
    (date) => preventLineBreaks(formatCalendarDate(date, today, format)),
  );
  return `${PRODUCT_NAMES[project.method]} · ${Array.from(new Set(dates)).join(' to ')}`;
}

/** Returns "12 kg and 4 L from 3 harvests", or undefined if there was only one. */
export function describePartialHarvests(
  state: ProjectState,
  format: DisplayFormat,
): string | undefined {
  const { partialHarvestCount } = state.summary;
  if (partialHarvestCount === 0) {
    return undefined;
  }
  const totals = listTotalYields([state]).map((total) =>
    formatYield(total, format),
  );
  return `${totals.join(' and ')} from ${formatCount(partialHarvestCount + 1, 'harvest')}`;
}

/** Splits a project's days by phase, omitting phases shorter than a day. */
export function listPhaseDurations({
  project,
  dayCount,
}: ProjectState): PhaseDuration[] {
  const countDaysUntil = (time: Timestamp): number =>
    Math.min(dayCount, getDayIndex(project.startedAt, time));
  const { filledAt, phaseChangedAt } = project;
  const fullDay = filledAt === undefined ? 0 : countDaysUntil(filledAt);
  const phaseChangeDay =
    phaseChangedAt === undefined ? dayCount : countDaysUntil(phaseChangedAt);
  const durations: PhaseDuration[] = [
    {
      phase: 'filling',
      label: 'Fill',
      dayCount: Math.min(fullDay, phaseChangeDay),
    },
    ...listPhaseSteps(project.method)
      .filter(({ phase }) => phase !== 'finished')
      .map((step) => ({
        ...step,
        dayCount:
          step.phase === 'active'
            ? phaseChangeDay - fullDay
            : dayCount - phaseChangeDay,
      })),
  ];
  return durations.filter((duration) => duration.dayCount > 0);
}
