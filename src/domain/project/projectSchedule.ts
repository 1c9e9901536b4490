import { METHOD_PROFILES } from '../../data/methodProfiles';
import type { LocalDate } from '../../types/compost';
import { countElapsedDays, getLocalDate } from '../calendar';
import type { Project } from './project';

export const DEFAULT_READING_INTERVAL_DAYS = 3;

/** Returns undefined for a method that is never turned, whatever is stored. */
export function getTurnIntervalDays(
  project: Pick<Project, 'method' | 'turnIntervalDays'>,
): number | undefined {
  const defaultDays = METHOD_PROFILES[project.method].turnIntervalDays;
  return defaultDays === undefined
    ? undefined
    : (project.turnIntervalDays ?? defaultDays);
}

export function getReadingIntervalDays(project: Project): number {
  return project.readingIntervalDays ?? DEFAULT_READING_INTERVAL_DAYS;
}

/** Returns the date from which the ferment and the expected finish count. */
export function getFilledDate({ startedAt, filledAt }: Project): LocalDate {
  return filledAt === undefined ? startedAt : getLocalDate(filledAt);
}

/** Returns the expected age at the finish, or undefined while still filling. */
export function getExpectedDayCount(project: Project): number | undefined {
  return project.isFilling
    ? undefined
    : countElapsedDays(project.startedAt, getFilledDate(project)) +
        METHOD_PROFILES[project.method].typicalDays;
}
