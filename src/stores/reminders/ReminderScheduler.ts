import { compareShallow, type IComputedValue, reaction } from 'mobx';
import { z } from 'zod';
import { type DueTask, listDueTasks } from '../../domain/reminders/dueTasks';
import {
  getReminderId,
  listExpectedReminders,
} from '../../domain/reminders/expectedReminders';
import {
  MIN_SCHEDULE_DELAY_MS,
  type Notifier,
} from '../../services/reminders/Notifier';
import { DeviceValue } from '../../storage/DeviceValue';
import type { LocalNotification } from '../../types/notification';
import type { CoreStores } from '../createCoreStores';
import { computePerProject } from './computePerProject';
import type { NotificationPermissionStore } from './NotificationPermissionStore';
import { Reconciler } from './Reconciler';

/** Below Android's 50 and iOS's 64. Later reminders follow on a later run. */
export const MAX_SCHEDULED_REMINDER_COUNT = 40;

function getReheatEpisodeId({ assessment }: DueTask): string {
  return `${assessment.project.id}/${assessment.summary.reheatStartedAt}`;
}

/** Applies the difference between the expected reminders and the system's. */
export class ReminderScheduler {
  readonly reconciler = new Reconciler(() => this.reconcileReminders());
  private readonly notifier: Notifier;
  private readonly tasksPerProject: IComputedValue<DueTask[][]>;
  private readonly knownEpisodeIds: DeviceValue<string[]>;

  constructor(
    private readonly core: CoreStores,
    private readonly permission: NotificationPermissionStore,
  ) {
    const { database, preferences, projects, services } = core;
    this.notifier = services.notifier;
    this.tasksPerProject = computePerProject(projects, listDueTasks);
    this.knownEpisodeIds = new DeviceValue(
      database.storage,
      'reheatEpisodeIds',
      z.array(z.string()),
    );
    reaction(
      () =>
        database.isOpen && [
          this.tasksPerProject.get(),
          preferences.settings,
          permission.status,
        ],
      () => void this.reconciler.requestRun(),
    );
  }

  private async reconcileReminders(): Promise<void> {
    if (this.permission.status === 'loading') {
      return;
    }
    const tasks = this.tasksPerProject.get().flat();
    const expected = this.listPermittedReminders(tasks);
    await this.removeObsoleteReminders(expected);
    await this.updateSchedule(expected.filter(({ kind }) => kind !== 'reheat'));
    await this.displayNewReheats(
      tasks.filter(({ kind }) => kind === 'reheat'),
      expected,
    );
  }

  private listPermittedReminders(tasks: DueTask[]): LocalNotification[] {
    return this.permission.status === 'granted'
      ? listExpectedReminders(tasks, this.core.preferences.settings)
      : [];
  }

  /** Removes each displayed reminder whose tasks are all done. */
  private async removeObsoleteReminders(
    expected: LocalNotification[],
  ): Promise<void> {
    const expectedIds = new Set(expected.map(({ id }) => id));
    const displayed = await this.notifier.listDisplayedNotifications();
    for (const { id, kind } of displayed) {
      if (kind !== 'pinned' && !expectedIds.has(id)) {
        await this.notifier.cancel(id);
      }
    }
  }

  private async updateSchedule(expected: LocalNotification[]): Promise<void> {
    const scheduled = await this.notifier.listScheduledNotifications();
    const scheduledById = new Map(
      scheduled
        .filter(({ kind }) => kind !== 'pinned')
        .map((reminder) => [reminder.id, reminder]),
    );
    const earliestFireAt =
      this.core.services.clock.getCurrentTime() + MIN_SCHEDULE_DELAY_MS;
    const due = expected.filter(({ fireAt }) => fireAt < earliestFireAt);
    const upcoming = expected
      .slice(due.length)
      .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
    const isScheduled = (reminder: LocalNotification): boolean =>
      compareShallow(reminder, scheduledById.get(reminder.id));
    const changed = upcoming.filter((reminder) => !isScheduled(reminder));
    // A due reminder is retained, because Android delivers inexact alarms late.
    const retainedIds = new Set(
      [...due.filter(isScheduled), ...upcoming].map(({ id }) => id),
    );

    for (const id of scheduledById.keys()) {
      if (!retainedIds.has(id)) {
        await this.notifier.cancel(id);
      }
    }
    for (const reminder of changed) {
      await this.notifier.schedule(reminder);
    }
  }

  /** Alerts immediately, and once per episode even across launches. */
  private async displayNewReheats(
    reheatTasks: DueTask[],
    expected: LocalNotification[],
  ): Promise<void> {
    const knownIds = (await this.knownEpisodeIds.readValue()) ?? [];
    const newTasks = reheatTasks.filter(
      (task) => !knownIds.includes(getReheatEpisodeId(task)),
    );
    const newReminderIds = newTasks.map(getReminderId);
    for (const reminder of expected) {
      if (newReminderIds.includes(reminder.id)) {
        await this.notifier.display(reminder);
      }
    }
    const currentIds = reheatTasks.map(getReheatEpisodeId).sort();
    if (!compareShallow(currentIds, knownIds)) {
      await this.knownEpisodeIds.writeValue(currentIds);
    }
  }
}
