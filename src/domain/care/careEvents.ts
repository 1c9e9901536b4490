import { CARE_LABELS } from '../../data/care/careLabels';
import { METHOD_PROFILES } from '../../data/methodProfiles';
import type { CareType } from '../../types/care';
import type { LocalDate, Method, Timestamp } from '../../types/compost';
import { addDays, getLocalDate } from '../calendar';
import type { LogSummary } from '../log/logSummary';
import type { Project } from '../project/project';

const BOKASHI_DRAIN_INTERVAL_DAYS = 2;

/** Returns the care events that can be logged for a project. */
export function listCareTypes({
  method,
  phase,
  filledAt,
}: Pick<Project, 'method' | 'phase' | 'filledAt'>): CareType[] {
  if (phase !== 'active') {
    return phase === 'finished' ? [] : ['watered'];
  }
  return METHOD_PROFILES[method].careTypes.filter(
    (careType) => careType !== 'added' || filledAt === undefined,
  );
}

export function getCareLabel(careType: CareType, method?: Method): string {
  return careType === 'added' && method === 'vermi'
    ? 'Fed'
    : CARE_LABELS[careType].label;
}

export function isWateredSince(summary: LogSummary, time: Timestamp): boolean {
  return (summary.lastCareAt.watered ?? -Infinity) >= time;
}

/** Returns undefined unless the project is an active bokashi. */
export function getNextDrainDate(
  project: Project,
  summary: LogSummary,
): LocalDate | undefined {
  if (project.method !== 'bokashi' || project.phase !== 'active') {
    return undefined;
  }
  const drainedAt = summary.lastCareAt.drained;
  return addDays(
    drainedAt === undefined ? project.startedAt : getLocalDate(drainedAt),
    BOKASHI_DRAIN_INTERVAL_DAYS,
  );
}
