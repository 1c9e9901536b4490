import { compareShallow, type IComputedValue, reaction } from 'mobx';
import { z } from 'zod';
import { type DueTask, listDueTasks } from '../../domain/reminders/dueTasks';
import {
  getReminderId,
  listExpectedReminders,
} from '../../domain/reminders/expectedReminders';
import type { Notifier } from '../../services/reminders/Notifier';
import { DeviceValue } from '../../storage/DeviceValue';
import type { LocalNotification } from '../../types/notification';
import { computePerProject } from '../computePerProject';
import type { CoreStores } from '../createCoreStores';
import type { NotificationPermissionStore } from './NotificationPermissionStore';
import {
  type NotificationsById,
  planReminders,
  type ReminderDates,
} from './planReminders';
import { Reconciler } from './Reconciler';

function getReheatEpisodeId({ assessment }: DueTask): string {
  return `${assessment.project.id}/${assessment.summary.reheatStartedAt}`;
}

/** Applies the difference between the expected reminders and the system's. */
export class ReminderScheduler {
  readonly reconciler = new Reconciler(() => this.reconcileReminders());
  private readonly notifier: Notifier;
  private readonly tasksPerProject: IComputedValue<DueTask[][]>;
  private readonly knownEpisodeIds: DeviceValue<string[]>;
  private readonly reminderDates: DeviceValue<ReminderDates>;
  private areAlarmsRestored = false;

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
    this.reminderDates = new DeviceValue(
      database.storage,
      'reminderDates',
      z.record(z.string(), z.iso.date()),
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
    const { preferences, services } = this.core;
    const scheduledById = await this.readSchedule();
    const storedDates = (await this.reminderDates.readValue()) ?? {};
    const tasks = this.tasksPerProject.get().flat();
    const reheatTasks = tasks.filter(({ kind }) => kind === 'reheat');
    const timedTasks = tasks.filter(({ kind }) => kind !== 'reheat');
    const isPermitted = this.permission.status === 'granted';
    const reheatReminders = isPermitted
      ? listExpectedReminders(reheatTasks, preferences.settings)
      : [];
    const plan = planReminders(isPermitted ? timedTasks : [], {
      now: services.clock.getCurrentTime(),
      settings: preferences.settings,
      scheduledById,
      reminderDates: storedDates,
    });

    // Written first: a cancelled reminder with a stored date counts as delivered.
    if (!compareShallow(plan.reminderDates, storedDates)) {
      await this.reminderDates.writeValue(plan.reminderDates);
    }
    await this.cancelObsoleteReminders(scheduledById, [
      ...plan.dueReminders,
      ...plan.upcomingReminders,
      ...reheatReminders,
    ]);
    await this.scheduleReminders(scheduledById, plan.upcomingReminders);
    await this.displayNewReheats(reheatTasks, reheatReminders);
  }

  private async readSchedule(): Promise<NotificationsById> {
    const notifications = await this.notifier.listScheduledNotifications();
    return new Map(
      notifications.map((notification) => [notification.id, notification]),
    );
  }

  private async cancelObsoleteReminders(
    scheduledById: NotificationsById,
    expectedReminders: LocalNotification[],
  ): Promise<void> {
    const expectedIds = new Set(expectedReminders.map(({ id }) => id));
    const notifications = [
      ...scheduledById.values(),
      ...(await this.notifier.listDisplayedNotifications()),
    ];
    for (const { id, kind } of notifications) {
      if (kind !== 'pinned' && !expectedIds.has(id)) {
        await this.notifier.cancel(id);
      }
    }
  }

  /**
   * The first run of a process schedules unchanged reminders too: on Android,
   * Notifee still lists those whose alarms a force stop has removed.
   */
  private async scheduleReminders(
    scheduledById: NotificationsById,
    upcomingReminders: LocalNotification[],
  ): Promise<void> {
    for (const reminder of upcomingReminders) {
      const isChanged = !compareShallow(
        reminder,
        scheduledById.get(reminder.id),
      );
      if (isChanged || !this.areAlarmsRestored) {
        await this.notifier.schedule(reminder);
      }
    }
    this.areAlarmsRestored = true;
  }

  /** Alerts immediately, and once per episode even across launches. */
  private async displayNewReheats(
    reheatTasks: DueTask[],
    reheatReminders: LocalNotification[],
  ): Promise<void> {
    const knownIds = (await this.knownEpisodeIds.readValue()) ?? [];
    const newTasks = reheatTasks.filter(
      (task) => !knownIds.includes(getReheatEpisodeId(task)),
    );
    const newReminderIds = newTasks.map(getReminderId);
    for (const reminder of reheatReminders) {
      if (newReminderIds.includes(reminder.id)) {
        await this.notifier.displayNotification(reminder);
      }
    }
    const currentIds = reheatTasks.map(getReheatEpisodeId).sort();
    if (!compareShallow(currentIds, knownIds)) {
      await this.knownEpisodeIds.writeValue(currentIds);
    }
  }
}
