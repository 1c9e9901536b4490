import { when } from 'mobx';
import type { CoreStores } from '../createCoreStores';
import { DeepLinkStore } from './DeepLinkStore';
import { NotificationPermissionStore } from './NotificationPermissionStore';
import { PinnedStatusStore } from './PinnedStatusStore';
import { ReminderScheduler } from './ReminderScheduler';
import { WidgetPublisher } from './WidgetPublisher';

export interface ReminderStores {
  notificationPermission: NotificationPermissionStore;
  reminders: ReminderScheduler;
  pinnedStatus: PinnedStatusStore;
  deepLinks: DeepLinkStore;
}

export function createReminderStores(core: CoreStores): ReminderStores {
  const { database, services } = core;
  const notificationPermission = new NotificationPermissionStore(
    services.notifier,
    database.storage,
  );
  const reminders = new ReminderScheduler(core, notificationPermission);
  const pinnedStatus = new PinnedStatusStore(core, notificationPermission);
  const widgets = new WidgetPublisher(core);
  const deepLinks = new DeepLinkStore(core);

  async function runReconcilers(): Promise<void> {
    if (database.isOpen) {
      await notificationPermission.reconciler.requestRun();
      await Promise.all(
        [reminders, pinnedStatus, widgets].map(({ reconciler }) =>
          reconciler.requestRun(),
        ),
      );
    }
  }

  when(
    () => database.isOpen,
    () => void notificationPermission.reconciler.requestRun(),
  );
  services.lifecycle.subscribeToForeground(() => void runReconcilers());
  services.links.subscribeToUrls((url) => deepLinks.openUrl(url));
  services.notifier.setPressHandler(async (press) => {
    await deepLinks.handleNotificationPress(press);
    // In the background, the system may suspend the app once this resolves.
    await runReconcilers();
  });

  return { notificationPermission, reminders, pinnedStatus, deepLinks };
}
