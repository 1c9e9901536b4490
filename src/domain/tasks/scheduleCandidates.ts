import { HARVEST_TASK, SCHEDULE_TASKS } from '../../data/taskText';
import type { Assessment } from '../assessment/assessProject';
import { isPhaseEndDeferred } from '../assessment/conditions';
import { listDueTasks } from '../reminders/dueTasks';
import type { TaskCandidate } from './task';

/** Returns the dated tasks, which the countdown and the reminders also show. */
export function listScheduleCandidates(
  assessment: Assessment,
): TaskCandidate[] {
  const { conditions, countdown } = assessment;
  const cause = { kind: 'schedule' } as const;
  const isTurnOptional = countdown.kind === 'turn' && countdown.isOptional;
  const candidates: TaskCandidate[] = [];
  for (const { kind, dueDate } of listDueTasks(assessment)) {
    const text = SCHEDULE_TASKS[kind];
    if (text) {
      candidates.push({
        ...text,
        cause,
        severity: kind === 'reading' && conditions.isStale ? 'attention' : 'ok',
        dueDate,
        isOptional: kind === 'turn' && isTurnOptional,
      });
    }
  }
  if (countdown.kind === 'phaseEnd' && !isPhaseEndDeferred(conditions)) {
    candidates.push({
      ...HARVEST_TASK,
      cause,
      severity: 'ok',
      dueDate: countdown.dueDate,
    });
  }
  return candidates;
}
