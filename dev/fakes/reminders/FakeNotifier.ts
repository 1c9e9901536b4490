import { observable, runInAction } from 'mobx';
import type { Clock } from '../../../src/services/Clock';
import type {
  Notifier,
  PressHandler,
} from '../../../src/services/reminders/Notifier';
import type {
  LocalNotification,
  NotificationPress,
} from '../../../src/types/notification';

/** Notifee's documented limit on Android. The limit on iOS is 64. */
const MAX_SCHEDULED_COUNT = 50;

/** Its state is observable, so that the preview's panel can draw it. */
export class FakeNotifier implements Notifier {
  isPermissionGranted = true;
  /** The user's answer to the system's prompt. */
  grantsPermissionRequest = true;
  permissionRequestCount = 0;
  initialPress?: NotificationPress;
  private pressHandler?: PressHandler;
  private readonly scheduledById = observable.map<string, LocalNotification>(
    [],
    { deep: false },
  );
  private readonly displayedById = observable.map<string, LocalNotification>(
    [],
    { deep: false },
  );

  constructor(
    private readonly clock: Clock,
    public remoteRegister: Notifier['remoteRegister'] = () => () => undefined,
  ) {}

  /** Earliest first. */
  get scheduled(): LocalNotification[] {
    return Array.from(this.scheduledById.values()).sort(
      (first, second) => first.fireAt - second.fireAt,
    );
  }

  get displayed(): LocalNotification[] {
    return Array.from(this.displayedById.values());
  }

  async schedule(notification: LocalNotification): Promise<void> {
    const { id, fireAt } = notification;
    this.validateNotification(notification);
    if (fireAt <= this.clock.getCurrentTime()) {
      throw new Error(`fireAt must be in the future, but is ${fireAt}`);
    }
    if (
      !this.scheduledById.has(id) &&
      this.scheduledById.size >= MAX_SCHEDULED_COUNT
    ) {
      throw new Error(
        `${MAX_SCHEDULED_COUNT} notifications are already scheduled`,
      );
    }
    runInAction(() => this.scheduledById.set(id, notification));
  }

  async displayNotification(notification: LocalNotification): Promise<void> {
    this.validateNotification(notification);
    runInAction(() => this.displayedById.set(notification.id, notification));
  }

  async cancel(notificationId: string): Promise<void> {
    runInAction(() => this.scheduledById.delete(notificationId));
    this.dismissNotification(notificationId);
  }

  async listScheduledNotifications(): Promise<LocalNotification[]> {
    return this.scheduled;
  }

  async listDisplayedNotifications(): Promise<LocalNotification[]> {
    return this.displayed;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    if (this.grantsPermissionRequest) {
      this.setPermission(true);
    }
    return this.isPermissionGranted;
  }

  setPressHandler(handler: PressHandler): void {
    this.pressHandler = handler;
  }

  async getInitialPress(): Promise<NotificationPress | undefined> {
    return this.initialPress;
  }

  setPermission(isGranted: boolean): void {
    this.isPermissionGranted = isGranted;
  }

  /** Displays each scheduled notification whose `fireAt` has been reached. */
  deliverDueNotifications(): void {
    runInAction(() => {
      for (const notification of this.scheduled) {
        if (notification.fireAt <= this.clock.getCurrentTime()) {
          this.scheduledById.delete(notification.id);
          this.displayedById.set(notification.id, notification);
        }
      }
    });
  }

  dismissNotification(notificationId: string): void {
    runInAction(() => this.displayedById.delete(notificationId));
  }

  async emitPress(press: NotificationPress): Promise<void> {
    await this.pressHandler?.(press);
  }

  private validateNotification({ id }: LocalNotification): void {
    if (id === '') {
      throw new Error('notification.id must not be empty');
    }
    if (!this.isPermissionGranted) {
      throw new Error(`Notification ${id} was posted without permission`);
    }
  }
}
