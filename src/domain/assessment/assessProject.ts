import type { LocalDate, Measurement, Status } from '../../types/compost';
import type { LogSummary } from '../log/logSummary';
import type { Project } from '../project/project';
import { evaluateConditions, getStatus, STATUS_RANKS } from './conditions';
import { type Countdown, countProjectDays, getCountdown } from './countdown';
import { type Guidance, selectGuidance } from './guidance';
import type { ProjectState } from './projectState';

export interface Assessment extends ProjectState {
  status: Status;
  guidance: Guidance[];
}

/**
 * Applies every status, countdown and guidance rule. `today` may be a future
 * date, which gives the state on that date if nothing more is logged.
 */
export function assessProject(
  project: Project,
  summary: LogSummary,
  today: LocalDate,
): Assessment {
  const conditions = evaluateConditions(project, summary, today);
  const state: ProjectState = {
    project,
    summary,
    today,
    dayCount: countProjectDays(project, today),
    conditions,
    countdown: getCountdown(project, summary, conditions, today),
  };
  return {
    ...state,
    status: getStatus(state.conditions),
    guidance: selectGuidance(state),
  };
}

/**
 * Returns the temperature to show beside the status: the latest of the current
 * phase, or the last one of a finished project.
 */
export function getDisplayedTemperature({
  project,
  summary,
  conditions,
}: ProjectState): Measurement | undefined {
  return project.phase === 'finished'
    ? summary.recentTemperatures.at(-1)
    : conditions.temperature;
}

function getDaysUntilRequiredAction(countdown: Countdown): number {
  const isOptional = countdown.kind === 'turn' && countdown.isOptional;
  return 'remainingDays' in countdown && !isOptional
    ? countdown.remainingDays
    : Number.MAX_SAFE_INTEGER;
}

/** Orders by fire risk, worst status, nearest deadline, latest harvest and age. */
export function compareByUrgency(
  first: Assessment,
  second: Assessment,
): number {
  return (
    Number(second.conditions.isFireRisk) -
      Number(first.conditions.isFireRisk) ||
    STATUS_RANKS[second.status] - STATUS_RANKS[first.status] ||
    getDaysUntilRequiredAction(first.countdown) -
      getDaysUntilRequiredAction(second.countdown) ||
    (second.project.finishedAt ?? 0) - (first.project.finishedAt ?? 0) ||
    first.dayCount - second.dayCount
  );
}
