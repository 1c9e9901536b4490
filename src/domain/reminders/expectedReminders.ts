import { groups } from 'd3-array';
import dayjs from 'dayjs';
import type { LocalNotification, ReminderKind } from '../../types/notification';
import type { SettingName, SettingValues } from '../records/settingSchemas';
import {
  describeSingleReminder,
  describeGroupReminder,
} from './describeReminder';
import type { DueTask } from './dueTasks';

export const REMINDER_SETTING_NAMES = {
  turn: 'isTurnReminderOn',
  reading: 'isReadingReminderOn',
  fermentEnd: 'isFermentEndReminderOn',
  drain: 'isDrainReminderOn',
  reheat: 'isReheatReminderOn',
} as const satisfies Record<ReminderKind, SettingName>;

export type ReminderSettings = Pick<
  SettingValues,
  'reminderHour' | (typeof REMINDER_SETTING_NAMES)[ReminderKind]
>;

type TaskGroup = [DueTask, ...DueTask[]];

export function getReminderId({ kind, dueDate }: DueTask): string {
  return `${kind}/${dueDate}`;
}

/**
 * Returns one reminder per enabled kind and due date, earliest first. Those of
 * overdue tasks are included: they may stay displayed until the task is done.
 */
export function listExpectedReminders(
  tasks: readonly DueTask[],
  settings: ReminderSettings,
): LocalNotification[] {
  const enabledTasks = tasks.filter(
    ({ kind }) => settings[REMINDER_SETTING_NAMES[kind]],
  );
  return groups(enabledTasks, getReminderId)
    .map(([id, groupedTasks]) =>
      buildReminder(id, groupedTasks as TaskGroup, settings.reminderHour),
    )
    .sort((first, second) => first.fireAt - second.fireAt);
}

function buildReminder(
  id: string,
  tasks: TaskGroup,
  hour: number,
): LocalNotification {
  const [firstTask] = tasks;
  const { kind, dueDate, assessment } = firstTask;
  const fireAt = dayjs(dueDate).hour(hour).valueOf();
  if (tasks.length > 1) {
    return { id, kind, fireAt, ...describeGroupReminder(kind, tasks) };
  }
  return {
    id,
    kind,
    fireAt,
    ...describeSingleReminder(firstTask),
    projectId: assessment.project.id,
    hasTurnAction: kind === 'turn',
  };
}
