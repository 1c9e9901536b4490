import type { DisplayFormat } from '../domain/format/displayFormat';
import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { FileServices } from './files/FileServices';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationProvider } from './LocationProvider';
import type { NativeViews } from './NativeViews';
import type { PdfRenderer } from './pdf/PdfRenderer';
import type { ReminderServices } from './reminders/ReminderServices';
import type { SyncServices } from './sync/SyncServices';

/** Everything that the app needs from its host. The entry point supplies it. */
export interface AppServices
  extends ReminderServices, FileServices, SyncServices {
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  location: LocationProvider;
  pdfRenderer: PdfRenderer;
  views: NativeViews;
  getLocaleFormat: () => DisplayFormat;
}
