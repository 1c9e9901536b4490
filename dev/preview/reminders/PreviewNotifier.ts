import { FakeNotifier } from '../../fakes/reminders/FakeNotifier';

const PERMISSION_KEY = 'isNotificationPermissionGranted';

/** As on a phone, permission is absent at first and outlasts a restart. */
export class PreviewNotifier extends FakeNotifier {
  override isPermissionGranted =
    localStorage.getItem(PERMISSION_KEY) === 'true';

  override setPermission(isGranted: boolean): void {
    super.setPermission(isGranted);
    localStorage.setItem(PERMISSION_KEY, String(isGranted));
  }
}
