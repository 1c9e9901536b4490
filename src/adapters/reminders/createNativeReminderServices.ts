import { Linking } from 'react-native';
import type { Notifier } from '../../services/reminders/Notifier';
import type {
  LinkSource,
  ReminderServices,
} from '../../services/reminders/ReminderServices';
import NativeLiveActivityIOS from '../../specs/NativeLiveActivityIOS';
import NativeWidgetSnapshot from '../../specs/NativeWidgetSnapshot';
import { NotifeeNotifier } from './NotifeeNotifier';

const nativeLinkSource: LinkSource = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

export function createNativeReminderServices(
  remoteRegister: Notifier['remoteRegister'],
): ReminderServices {
  return {
    notifier: new NotifeeNotifier(remoteRegister),
    widgets: NativeWidgetSnapshot,
    liveActivity: NativeLiveActivityIOS ?? undefined,
    links: nativeLinkSource,
  };
}
