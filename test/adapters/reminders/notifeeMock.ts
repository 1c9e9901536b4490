import { AppRegistry, NativeModules } from 'react-native';

// Only the native module is mocked, so Notifee's own validators run.
export const nativeModule = Object.fromEntries(
  [
    'addListener',
    'removeListeners',
    'createChannels',
    'setNotificationCategories',
    'createTriggerNotification',
    'displayNotification',
    'cancelNotification',
    'cancelAllNotificationsWithIds',
    'getTriggerNotifications',
    'getDisplayedNotifications',
    'getNotificationSettings',
    'requestPermission',
    'getInitialNotification',
  ].map((name) => [name, jest.fn(async () => undefined)]),
);
NativeModules.NotifeeApiModule = { ...nativeModule, ANDROID_API_LEVEL: 36 };
export const headlessTaskProviders = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provider) =>
    headlessTaskProviders.set(name, provider),
  );

// Notifee reads the native module while it loads.
export const { AlarmType, AndroidVisibility, AuthorizationStatus, EventType } =
  jest.requireActual('@notifee/react-native');
export const { NotifeeNotifier } = jest.requireActual(
  '../../../src/adapters/reminders/NotifeeNotifier',
);
