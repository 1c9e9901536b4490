import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getLocaleFormat } from '../../src/adapters/device/getLocaleFormat';
import { subscribeToForeground } from '../../src/adapters/device/subscribeToForeground';
import { systemClock } from '../../src/adapters/device/systemClock';
import type { AppServices } from '../../src/services/AppServices';
import { FakeLifecycle } from '../fakes/FakeLifecycle';
import { FakeLocationProvider } from '../fakes/FakeLocationProvider';
import { createPreviewFileServices } from './files/createPreviewFileServices';
import { browserPdfRenderer } from './pdf/browserPdfRenderer';
import { createPreviewReminderServices } from './reminders/createPreviewReminderServices';
import { createPreviewSyncServices } from './sync/createPreviewSyncServices';
import { BrowserDatePicker } from './views/BrowserDatePicker';
import { BrowserGradient } from './views/BrowserGradient';

export function createPreviewServices(): AppServices {
  const lifecycle = new FakeLifecycle();
  subscribeToForeground(() => lifecycle.emitForeground());
  const syncServices = createPreviewSyncServices();
  return {
    storage: createAsyncStorage('tilth'),
    clock: systemClock,
    lifecycle,
    haptics: { playFeedback: () => undefined },
    location: new FakeLocationProvider(),
    pdfRenderer: browserPdfRenderer,
    views: { Gradient: BrowserGradient, DatePicker: BrowserDatePicker },
    getLocaleFormat,
    ...syncServices,
    ...createPreviewReminderServices(
      systemClock,
      syncServices.api.subscribeToChangeHints,
    ),
    ...createPreviewFileServices(),
  };
}
