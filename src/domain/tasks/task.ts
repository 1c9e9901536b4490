import type { TaskText } from '../../data/taskText';
import type { SymptomId } from '../../types/care';
import type {
  LocalDate,
  SqueezeLevel,
  Status,
  Timestamp,
} from '../../types/compost';
import { STATUS_RANKS } from '../assessment/conditions';
import { countDaysBetween } from '../calendar';
import { compareByName } from '../project/compareByName';
import type { Project } from '../project/project';

/** Maps one project's dismissed advice ids to the latest evidence time hidden. */
export type Dismissals = Record<string, Timestamp>;

export interface MeasurementCause {
  kind: 'temperature' | 'moisture';
  value: number;
  /** Signed distance from the target range. */
  deviation: number;
  /** The value is still in range, but is about to leave it. */
  isTrend: boolean;
  squeezeLevel?: SqueezeLevel;
}

export type TaskCause =
  | MeasurementCause
  | { kind: 'schedule' | 'symptom' }
  | { kind: 'forecastRain' | 'forecastTemperature'; value: number };

/** One forecast affects every outdoor project, so it ranks below their own warnings. */
const CAUSE_RANKS: Record<TaskCause['kind'], number> = {
  temperature: 0,
  moisture: 0,
  symptom: 0,
  forecastTemperature: 1,
  forecastRain: 1,
  schedule: 2,
};

/** The request of a single rule. Several rules can request the same task. */
export interface TaskCandidate extends TaskText {
  cause: TaskCause;
  severity: Status;
  dueDate: LocalDate;
  /** An optional task is never due. */
  isOptional?: boolean;
  /** What the `dismiss` action stores. */
  dismissals?: Dismissals;
  /** What the `resolve` action resolves. */
  symptomId?: SymptomId;
}

/** The merged candidates for one piece of work on one project. */
export interface Task extends TaskCandidate {
  id: string;
  project: Project;
  isDue: boolean;
  isFireRisk: boolean;
}

export function compareCandidates(
  first: TaskCandidate,
  second: TaskCandidate,
): number {
  return (
    STATUS_RANKS[second.severity] - STATUS_RANKS[first.severity] ||
    CAUSE_RANKS[first.cause.kind] - CAUSE_RANKS[second.cause.kind] ||
    Number(first.isOptional ?? false) - Number(second.isOptional ?? false) ||
    countDaysBetween(second.dueDate, first.dueDate)
  );
}

/**
 * Orders by fire risk, worst severity, cause, earliest date and project name.
 * Rain advice is last, because it repeats for every outdoor project.
 */
export function compareTasks(first: Task, second: Task): number {
  return (
    Number(second.isFireRisk) - Number(first.isFireRisk) ||
    Number(first.cause.kind === 'forecastRain') -
      Number(second.cause.kind === 'forecastRain') ||
    compareCandidates(first, second) ||
    compareByName(first, second)
  );
}
