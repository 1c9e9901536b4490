import type { Clock } from '../../../src/services/Clock';
import type { Notifier } from '../../../src/services/reminders/Notifier';
import { FakeLinkSource } from './FakeLinkSource';
import { FakeLiveActivity } from './FakeLiveActivity';
import { FakeNotifier } from './FakeNotifier';
import { FakeWidgets } from './FakeWidgets';

export interface FakeReminderServices {
  notifier: FakeNotifier;
  widgets: FakeWidgets;
  /** Override it with undefined to simulate Android. */
  liveActivity?: FakeLiveActivity;
  links: FakeLinkSource;
}

export function createFakeReminderServices(
  clock: Clock,
  remoteRegister?: Notifier['remoteRegister'],
): FakeReminderServices {
  return {
    notifier: new FakeNotifier(clock, remoteRegister),
    widgets: new FakeWidgets(),
    liveActivity: new FakeLiveActivity(),
    links: new FakeLinkSource(),
  };
}
