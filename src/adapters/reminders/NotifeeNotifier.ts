import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import type { Notifier, PressHandler } from '../../services/reminders/Notifier';
import type {
  LocalNotification,
  NotificationPress,
} from '../../types/notification';
import {
  ANDROID_CHANNELS,
  convertFromNotifee,
  convertToNotifee,
  convertToPress,
  IOS_CATEGORIES,
} from './notifeeMapping';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

export class NotifeeNotifier implements Notifier {
  private areChannelsRegistered = false;

  constructor(readonly remoteRegister: Notifier['remoteRegister']) {}

  async schedule(notification: LocalNotification): Promise<void> {
    await this.registerChannels();
    await notifee.createTriggerNotification(convertToNotifee(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.fireAt,
      // Inexact, because Android skips exact alarms without a special permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }

  async displayNotification(notification: LocalNotification): Promise<void> {
    await this.registerChannels();
    await notifee.displayNotification(convertToNotifee(notification));
  }

  cancel(notificationId: string): Promise<void> {
    return notifee.cancelNotification(notificationId);
  }

  async listScheduledNotifications(): Promise<LocalNotification[]> {
    const entries = await notifee.getTriggerNotifications();
    return entries.flatMap(
      (entry) => convertFromNotifee(entry.notification) ?? [],
    );
  }

  async listDisplayedNotifications(): Promise<LocalNotification[]> {
    const entries = await notifee.getDisplayedNotifications();
    return entries.flatMap(
      (entry) => convertFromNotifee(entry.notification) ?? [],
    );
  }

  async hasPermission(): Promise<boolean> {
    return isAuthorized(await notifee.getNotificationSettings());
  }

  async requestPermission(): Promise<boolean> {
    return isAuthorized(await notifee.requestPermission());
  }

  setPressHandler(handler: PressHandler): void {
    const handleEvent = async ({ type, detail }: Event): Promise<void> => {
      const isPress =
        type === EventType.PRESS || type === EventType.ACTION_PRESS;
      const press = isPress && convertToPress(detail);
      if (press) {
        await handler(press);
      }
    };
    notifee.onForegroundEvent((event) => void handleEvent(event));
    notifee.onBackgroundEvent(handleEvent);
  }

  async getInitialPress(): Promise<NotificationPress | undefined> {
    return convertToPress(await notifee.getInitialNotification());
  }

  /** Each of the two calls does nothing on the other platform. */
  private async registerChannels(): Promise<void> {
    if (!this.areChannelsRegistered) {
      await notifee.createChannels(ANDROID_CHANNELS);
      await notifee.setNotificationCategories(IOS_CATEGORIES);
      this.areChannelsRegistered = true;
    }
  }
}
