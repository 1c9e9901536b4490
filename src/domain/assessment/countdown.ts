import {
  BOKASHI_FERMENT_DAYS,
  BOKASHI_INTEGRATION_DAYS,
  METHOD_PROFILES,
} from '../../data/methodProfiles';
import type { LocalDate, Timestamp } from '../../types/compost';
import { formatCount } from '../../utils/formatCount';
import {
  addDays,
  countDaysBetween,
  countElapsedDays,
  getDayIndex,
  getLocalDate,
} from '../calendar';
import type { LogSummary } from '../log/logSummary';
import type { Project } from '../project/project';
import { getFilledDate, getTurnIntervalDays } from '../project/projectSchedule';
import type { Conditions } from './conditions';

interface Deadline {
  dueDate: LocalDate;
  /** Zero on `dueDate` and negative after it. */
  remainingDays: number;
}

export type Countdown =
  | ({ kind: 'turn'; isOptional: boolean } & Deadline)
  | ({ kind: 'ferment'; day: number; totalDays: number } & Deadline)
  | ({ kind: 'phaseEnd'; day: number; totalDays: number } & Deadline)
  | { kind: 'turnSuspended' }
  | { kind: 'filling'; day: number }
  | { kind: 'curingDay'; day: number }
  | { kind: 'dayCount'; day: number }
  | { kind: 'finished'; day: number };

function createDeadline(
  startDate: LocalDate,
  durationDays: number,
  today: LocalDate,
): Deadline {
  const dueDate = addDays(startDate, durationDays);
  return { dueDate, remainingDays: countDaysBetween(today, dueDate) };
}

function getPhaseCountdown(
  project: Project,
  phaseChangedAt: Timestamp,
  today: LocalDate,
): Countdown {
  const startDate = getLocalDate(phaseChangedAt);
  const day = countElapsedDays(startDate, today);
  const defaultDays =
    project.phase === 'soilIntegration' ? BOKASHI_INTEGRATION_DAYS : undefined;
  const totalDays = project.plannedDays ?? defaultDays;
  if (totalDays === undefined) {
    return { kind: 'curingDay', day };
  }
  return {
    kind: 'phaseEnd',
    day: Math.min(day, totalDays),
    totalDays,
    ...createDeadline(startDate, totalDays, today),
  };
}

function getFermentCountdown(fullDate: LocalDate, today: LocalDate): Countdown {
  return {
    kind: 'ferment',
    day: Math.min(countElapsedDays(fullDate, today) + 1, BOKASHI_FERMENT_DAYS),
    totalDays: BOKASHI_FERMENT_DAYS,
    ...createDeadline(fullDate, BOKASHI_FERMENT_DAYS, today),
  };
}

/** Returns the project's age in days. It stops increasing at the harvest. */
export function countProjectDays(project: Project, today: LocalDate): number {
  return project.finishedAt === undefined
    ? countElapsedDays(project.startedAt, today)
    : getDayIndex(project.startedAt, project.finishedAt);
}

export function getCountdown(
  project: Project,
  summary: LogSummary,
  conditions: Conditions,
  today: LocalDate,
): Countdown {
  const day = countProjectDays(project, today);
  if (project.phase === 'finished') {
    return { kind: 'finished', day };
  }
  if (project.phaseChangedAt !== undefined) {
    return getPhaseCountdown(project, project.phaseChangedAt, today);
  }
  if (project.method === 'bokashi') {
    return project.isFilling
      ? { kind: 'filling', day }
      : getFermentCountdown(getFilledDate(project), today);
  }
  const turnIntervalDays = getTurnIntervalDays(project);
  if (turnIntervalDays === undefined) {
    return { kind: 'dayCount', day };
  }
  if (conditions.isFireRisk) {
    return { kind: 'turnSuspended' };
  }
  const lastTurnDate =
    summary.lastTurnAt === undefined
      ? project.startedAt
      : getLocalDate(summary.lastTurnAt);
  return {
    kind: 'turn',
    isOptional: METHOD_PROFILES[project.method].isTurnOptional ?? false,
    ...createDeadline(lastTurnDate, turnIntervalDays, today),
  };
}

export function isCountdownDue(countdown: Countdown): boolean {
  return 'remainingDays' in countdown && countdown.remainingDays <= 0;
}

export function formatCountdown(countdown: Countdown): string {
  switch (countdown.kind) {
    case 'turn': {
      const action = countdown.isOptional ? 'Optional turn' : 'Turn';
      return isCountdownDue(countdown)
        ? `${action} today`
        : `${action} in ${formatCount(countdown.remainingDays, 'day')}`;
    }
    case 'turnSuspended':
      return 'Cool it before turning';
    case 'filling':
      return 'Still filling';
    case 'ferment':
      return `Ferment day ${countdown.day} of ${countdown.totalDays}`;
    case 'phaseEnd':
      return isCountdownDue(countdown)
        ? 'Ready to harvest'
        : `Ready in ${formatCount(countdown.remainingDays, 'day')}`;
    case 'curingDay':
      return countdown.day === 0
        ? 'Curing since today'
        : `Curing for ${formatCount(countdown.day, 'day')}`;
    case 'dayCount':
      return `Day ${countdown.day}`;
    case 'finished':
      return `Finished in ${formatCount(countdown.day, 'day')}`;
  }
}

/** Returns the secondary text of an overdue turn, such as "2 days overdue". */
export function formatOverdueDays(countdown: Countdown): string | undefined {
  return countdown.kind === 'turn' &&
    !countdown.isOptional &&
    countdown.remainingDays < 0
    ? `${formatCount(-countdown.remainingDays, 'day')} overdue`
    : undefined;
}
