import type {
  LocalNotification,
  NotificationPress,
} from '../../types/notification';

/** An earlier `fireAt` could pass while `schedule` is in progress. */
export const MIN_SCHEDULE_DELAY_MS = 5000;

export type PressHandler = (press: NotificationPress) => Promise<void>;

export interface Notifier {
  /**
   * Replaces a scheduled notification with the same id. Requires permission,
   * and rejects unless `notification.fireAt` is in the future.
   */
  schedule(notification: LocalNotification): Promise<void>;
  /** Replaces a displayed notification with the same id. Requires permission. */
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Removes the scheduled and the displayed notification with this id. */
  cancel(notificationId: string): Promise<void>;
  listScheduledNotifications(): Promise<LocalNotification[]>;
  listDisplayedNotifications(): Promise<LocalNotification[]>;
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still can. Resolves to true if granted. */
  requestPermission(): Promise<boolean>;
  /** Must be called while the bundle loads, to receive background presses. */
  setPressHandler(handler: PressHandler): void;
  /** The press that launched the app. The handler may receive it as well. */
  getInitialPress(): Promise<NotificationPress | undefined>;
  /** Subscribes to the server's change hints. Returns an unsubscriber. */
  remoteRegister: (token: string, onChangeHint: () => void) => () => void;
}
