import type { Assessment } from '../assessment/assessProject';
import type { WeatherSnapshot } from '../weather/forecast';
import {
  listMeasurementCandidates,
  listSymptomCandidates,
  listWeatherCandidates,
} from './adviceCandidates';
import { listScheduleCandidates } from './scheduleCandidates';
import {
  compareCandidates,
  type Dismissals,
  type Task,
  type TaskCandidate,
} from './task';

/** Candidates with equal keys request the same work, and form one task. */
function getMergeKey({ action, title, symptomId }: TaskCandidate): string {
  return symptomId ?? (action === 'dismiss' ? title : action);
}

/** Keeps the most urgent candidate of each key, with the dismissals of all. */
function mergeCandidates(
  { project, conditions, today }: Assessment,
  candidates: TaskCandidate[],
): Task[] {
  const tasksById = new Map<string, Task>();
  for (const candidate of candidates.sort(compareCandidates)) {
    const id = `${project.id}/${getMergeKey(candidate)}`;
    const task = tasksById.get(id);
    if (task) {
      task.dismissals = { ...task.dismissals, ...candidate.dismissals };
    } else {
      const isDue = !candidate.isOptional && candidate.dueDate <= today;
      const isFireRisk =
        conditions.isFireRisk && candidate.severity === 'problem';
      tasksById.set(id, { ...candidate, id, project, isDue, isFireRisk });
    }
  }
  return [...tasksById.values()];
}

/** A future reading is listed only if no other task precedes or shares its date. */
function isRedundantReading(task: Task, tasks: Task[]): boolean {
  return (
    task.action === 'reading' &&
    !task.isDue &&
    tasks.some(
      (other) =>
        other !== task && !other.isOptional && other.dueDate <= task.dueDate,
    )
  );
}

/** Returns a project's due and upcoming tasks, most urgent first. */
export function deriveTasks(
  assessment: Assessment,
  forecast?: WeatherSnapshot,
  dismissals: Dismissals = {},
): Task[] {
  const tasks = mergeCandidates(assessment, [
    ...listMeasurementCandidates(assessment, 'temperature', dismissals),
    ...listSymptomCandidates(assessment),
    ...listMeasurementCandidates(assessment, 'moisture', dismissals),
    ...(forecast
      ? listWeatherCandidates(assessment, forecast, dismissals)
      : []),
    ...listScheduleCandidates(assessment),
  ]);
  return tasks.filter((task) => !isRedundantReading(task, tasks));
}
