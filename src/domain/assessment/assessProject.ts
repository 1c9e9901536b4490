import type { LocalDate, Status } from '../../types/compost';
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
  const state: ProjectState = {
    project,
    summary,
    today,
    dayCount: countProjectDays(project, today),
    conditions: evaluateConditions(project, summary, today),
    countdown: getCountdown(project, summary, today),
  };
  return {
    ...state,
    status: getStatus(state.conditions),
    guidance: selectGuidance(state),
  };
}

function getDaysUntilRequiredAction(countdown: Countdown): number {
  const isOptional = countdown.kind === 'turn' && countdown.isOptional;
  return 'remainingDays' in countdown && !isOptional
    ? countdown.remainingDays
    : Number.MAX_SAFE_INTEGER;
}

/** Orders by worst status, then nearest deadline, latest harvest and age. */
export function compareByUrgency(
  first: Assessment,
  second: Assessment,
): number {
  return (
    STATUS_RANKS[second.status] - STATUS_RANKS[first.status] ||
    getDaysUntilRequiredAction(first.countdown) -
      getDaysUntilRequiredAction(second.countdown) ||
    (second.project.finishedAt ?? 0) - (first.project.finishedAt ?? 0) ||
    first.dayCount - second.dayCount
  );
}
