import {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type EventDetail,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { REMINDER_LABELS } from '../../data/reminderLabels';
import { lightPalette } from '../../theme/palettes';
import {
  type LocalNotification,
  type NotificationPress,
  REMINDER_KINDS,
} from '../../types/notification';

const TURN_ACTION = { id: 'logTurn', title: 'Turned' };
const TURN_CATEGORY_ID = 'turn';

/** A channel's id is the `kind` of its notifications. */
export const ANDROID_CHANNELS: AndroidChannel[] = [
  ...REMINDER_KINDS.map((kind) => ({
    id: kind,
    name: REMINDER_LABELS[kind].title,
    description: REMINDER_LABELS[kind].detail,
    importance:
      kind === 'reheat' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  })),
  {
    id: 'pinned',
    name: 'Pinned batch',
    // The lock screen may hide a channel of lower importance.
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    lights: false,
    badge: false,
  },
];

export const IOS_CATEGORIES: IOSNotificationCategory[] = [
  { id: TURN_CATEGORY_ID, actions: [{ ...TURN_ACTION, foreground: true }] },
];

/** On Android, Notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function buildAndroidOptions({
  kind,
  body,
  hasTurnAction,
}: LocalNotification): NotificationAndroid {
  const isPinned = kind === 'pinned';
  return {
    channelId: kind,
    smallIcon: 'ic_notification',
    color: lightPalette.primaryAction,
    style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    pressAction: { id: 'default', launchActivity: 'default' },
    actions: hasTurnAction
      ? [
          {
            title: TURN_ACTION.title,
            pressAction: { id: TURN_ACTION.id, launchActivity: 'default' },
          },
        ]
      : [],
    ongoing: isPinned,
    autoCancel: !isPinned,
    onlyAlertOnce: isPinned,
    visibility: isPinned ? AndroidVisibility.PUBLIC : AndroidVisibility.PRIVATE,
  };
}

function buildIosOptions({
  kind,
  hasTurnAction,
}: LocalNotification): NotificationIOS {
  if (kind === 'pinned') {
    return {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        banner: false,
        list: true,
        sound: false,
      },
    };
  }
  return {
    sound: 'default',
    ...(hasTurnAction && { categoryId: TURN_CATEGORY_ID }),
  };
}

export function convertToNotifee(
  notification: LocalNotification,
): Notification {
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body: escapeText(notification.body),
    // One string, because `data` rejects booleans.
    data: { json: JSON.stringify(notification) },
    android: buildAndroidOptions(notification),
    ios: buildIosOptions(notification),
  };
}

/** Returns undefined for one that the system created, such as a group summary. */
export function convertFromNotifee(
  notification?: Notification,
): LocalNotification | undefined {
  const json = notification?.data?.json;
  return typeof json === 'string'
    ? (JSON.parse(json) as LocalNotification)
    : undefined;
}

export function convertToPress(
  detail: EventDetail | null,
): NotificationPress | undefined {
  const notification = convertFromNotifee(detail?.notification);
  const isTurnAction = detail?.pressAction?.id === TURN_ACTION.id;
  return (
    notification && { notification, action: isTurnAction ? 'logTurn' : 'open' }
  );
}
