import type { LocalDate } from '../../types/compost';
import type { ReminderKind } from '../../types/notification';
import type { Assessment } from '../assessment/assessProject';
import {
  getLastActivityDate,
  isFireTemperature,
  isPhaseEndDeferred,
} from '../assessment/conditions';
import { addDays, getLocalDate } from '../calendar';
import { getNextDrainDate } from '../care/careEvents';
import type { LogSummary } from '../log/logSummary';
import type { Project } from '../project/project';
import { getReadingIntervalDays } from '../project/projectSchedule';

/** Something that a project needs on `dueDate`, which may be in the past. */
export interface DueTask {
  kind: ReminderKind;
  dueDate: LocalDate;
  assessment: Assessment;
}

export function getNextReadingDate(
  project: Project,
  summary: LogSummary,
): LocalDate {
  return addDays(
    getLastActivityDate(project, summary),
    getReadingIntervalDays(project),
  );
}

/** Only a lower temperature ends a fire risk, so that reading is due at once. */
function getReadingDueDate({
  project,
  summary,
  conditions: { overheatedPoint },
}: Assessment): LocalDate {
  return overheatedPoint && isFireTemperature(overheatedPoint.value)
    ? getLocalDate(overheatedPoint.takenAt)
    : getNextReadingDate(project, summary);
}

/** Returns the project's next task of each kind that applies to it. */
export function listDueTasks(assessment: Assessment): DueTask[] {
  const { project, summary, countdown, conditions } = assessment;
  if (project.phase === 'finished') {
    return [];
  }
  const tasks: DueTask[] = [
    { kind: 'reading', dueDate: getReadingDueDate(assessment), assessment },
  ];
  if (countdown.kind === 'turn') {
    tasks.push({ kind: 'turn', dueDate: countdown.dueDate, assessment });
  }
  if (countdown.kind === 'ferment' && !isPhaseEndDeferred(conditions)) {
    tasks.push({ kind: 'fermentEnd', dueDate: countdown.dueDate, assessment });
  }
  const drainDate = getNextDrainDate(project, summary);
  if (drainDate !== undefined) {
    tasks.push({ kind: 'drain', dueDate: drainDate, assessment });
  }
  if (conditions.isReheating && summary.reheatStartedAt !== undefined) {
    const dueDate = getLocalDate(summary.reheatStartedAt);
    tasks.push({ kind: 'reheat', dueDate, assessment });
  }
  return tasks;
}
