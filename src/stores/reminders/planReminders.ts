import dayjs from 'dayjs';
import { addDays, getLocalDate, HOUR_MS } from '../../domain/calendar';
import type { DueTask } from '../../domain/reminders/dueTasks';
import {
  getReminderId,
  listExpectedReminders,
  type ReminderSettings,
} from '../../domain/reminders/expectedReminders';
import { MIN_SCHEDULE_DELAY_MS } from '../../services/reminders/Notifier';
import type { LocalDate, Timestamp } from '../../types/compost';
import type { LocalNotification } from '../../types/notification';

/** Below Android's 50 and iOS's 64. Later reminders follow on a later run. */
export const MAX_SCHEDULED_REMINDER_COUNT = 40;

/** Android's usual limit for an inexact alarm. A later one counts as lost. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

export type NotificationsById = ReadonlyMap<string, LocalNotification>;

/** The date of each task's scheduled or delivered reminder, by task id. */
export type ReminderDates = Record<string, LocalDate>;

interface ScheduleState {
  now: Timestamp;
  settings: ReminderSettings;
  /** The system's schedule, which omits delivered notifications. */
  scheduledById: NotificationsById;
  /** From the previous plan. */
  reminderDates: ReminderDates;
}

interface ReminderPlan {
  /** Delivered or about to be, so neither scheduled again nor cancelled. */
  dueReminders: LocalNotification[];
  upcomingReminders: LocalNotification[];
  reminderDates: ReminderDates;
}

/**
 * Gives each task one reminder: on its due date or, if that passed without a
 * delivery, at the next reminder hour.
 */
export function planReminders(
  tasks: readonly DueTask[],
  state: ScheduleState,
): ReminderPlan {
  const earliestFireAt = state.now + MIN_SCHEDULE_DELAY_MS;
  const earliestDate = getEarliestDate(
    earliestFireAt,
    state.settings.reminderHour,
  );
  const plannedTasks = tasks.map((task) => ({
    ...task,
    id: getTaskId(task),
    dueDate:
      task.dueDate >= earliestDate
        ? task.dueDate
        : (findDeliveryDate(task, state) ?? earliestDate),
  }));

  const reminders = listExpectedReminders(plannedTasks, state.settings);
  const dueReminders = reminders.filter(
    ({ fireAt }) => fireAt < earliestFireAt,
  );
  const upcomingReminders = reminders
    .filter(({ fireAt }) => fireAt >= earliestFireAt)
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);

  const reminderIds = new Set(
    [...dueReminders, ...upcomingReminders].map(({ id }) => id),
  );
  const reminderDates = Object.fromEntries(
    plannedTasks
      .filter((task) => reminderIds.has(getReminderId(task)))
      .map(({ id, dueDate }) => [id, dueDate]),
  );
  return { dueReminders, upcomingReminders, reminderDates };
}

function getTaskId(task: DueTask): string {
  return `${task.assessment.project.id}/${getReminderId(task)}`;
}

/** Returns the first date whose `reminderHour` is not before `earliestFireAt`. */
function getEarliestDate(
  earliestFireAt: Timestamp,
  reminderHour: number,
): LocalDate {
  const date = getLocalDate(earliestFireAt);
  return dayjs(date).hour(reminderHour).isBefore(earliestFireAt)
    ? addDays(date, 1)
    : date;
}

/** Returns undefined unless the task's reminder was delivered or is about to be. */
function findDeliveryDate(
  task: DueTask,
  { now, reminderDates, scheduledById }: ScheduleState,
): LocalDate | undefined {
  const date = reminderDates[getTaskId(task)];
  if (date === undefined) {
    return undefined;
  }
  const pendingReminder = scheduledById.get(
    getReminderId({ ...task, dueDate: date }),
  );
  return !pendingReminder || isDeliveryImminent(pendingReminder, now)
    ? date
    : undefined;
}

function isDeliveryImminent(
  { fireAt }: LocalNotification,
  now: Timestamp,
): boolean {
  return (
    fireAt > now - MAX_DELIVERY_DELAY_MS && fireAt < now + MIN_SCHEDULE_DELAY_MS
  );
}
