import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import LinearGradient from 'react-native-linear-gradient';
import type { AppServices } from '../services/AppServices';
import { getLocaleFormat } from './device/getLocaleFormat';
import { NativeDatePicker } from './device/NativeDatePicker';
import { nativeHaptics } from './device/nativeHaptics';
import { nativeLifecycle } from './device/nativeLifecycle';
import { nativeLocationProvider } from './device/nativeLocationProvider';
import { systemClock } from './device/systemClock';
import { createNativeFileServices } from './files/createNativeFileServices';
import { nativePdfRenderer } from './pdf/nativePdfRenderer';
import { createNativeReminderServices } from './reminders/createNativeReminderServices';
import { createNativeSyncServices } from './sync/createNativeSyncServices';

export function createNativeServices(): AppServices {
  const syncServices = createNativeSyncServices();
  return {
    // Unlike the default export's, a named store's `setMany` is atomic on iOS.
    storage: createAsyncStorage('tilth'),
    clock: systemClock,
    lifecycle: nativeLifecycle,
    haptics: nativeHaptics,
    location: nativeLocationProvider,
    pdfRenderer: nativePdfRenderer,
    views: { Gradient: LinearGradient, DatePicker: NativeDatePicker },
    getLocaleFormat,
    ...syncServices,
    ...createNativeReminderServices(syncServices.api.subscribeToChangeHints),
    ...createNativeFileServices(),
  };
}
