import type { Clock } from '../../../src/services/Clock';
import type { Notifier } from '../../../src/services/reminders/Notifier';
import {
  createFakeReminderServices,
  type FakeReminderServices,
} from '../../fakes/reminders/createFakeReminderServices';
import { PreviewNotifier } from './PreviewNotifier';

export function createPreviewReminderServices(
  clock: Clock,
  remoteRegister: Notifier['remoteRegister'],
): FakeReminderServices {
  return {
    ...createFakeReminderServices(clock),
    notifier: new PreviewNotifier(clock, remoteRegister),
  };
}
