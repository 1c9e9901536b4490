import { createElement } from 'react';
import type { DisplayFormat } from '../../src/domain/format/displayFormat';
import type { AppServices } from '../../src/services/AppServices';
import { FakeClock } from './FakeClock';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLocationProvider } from './FakeLocationProvider';
import {
  createFakeFileServices,
  type FakeFileServices,
} from './files/createFakeFileServices';
import { MemoryStorage } from './MemoryStorage';
import { FakePdfRenderer } from './pdf/FakePdfRenderer';
import {
  createFakeReminderServices,
  type FakeReminderServices,
} from './reminders/createFakeReminderServices';
import {
  createFakeSyncServices,
  type FakeSyncServices,
} from './sync/createFakeSyncServices';

/** Saturday 15 May 2027 at 09:41, in the process's time zone. */
export const FAKE_START_TIME = new Date(2027, 4, 15, 9, 41).getTime();

export const METRIC_FORMAT: DisplayFormat = {
  temperatureUnit: 'C',
  unitSystem: 'metric',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: true,
  isMonthFirst: false,
};

interface FakeDeviceServices {
  storage: MemoryStorage;
  clock: FakeClock;
  lifecycle: FakeLifecycle;
  location: FakeLocationProvider;
  pdfRenderer: FakePdfRenderer;
}

export type FakeServices = AppServices &
  FakeDeviceServices &
  FakeReminderServices &
  FakeFileServices &
  FakeSyncServices;

/** Imports nothing from React Native, so benchmarks can run it in plain Node. */
export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  const clock = overrides.clock ?? new FakeClock(FAKE_START_TIME);
  const fileServices = createFakeFileServices(overrides.fileStore);
  const syncServices = createFakeSyncServices(
    fileServices.fileStore,
    overrides,
  );
  return {
    storage: new MemoryStorage(),
    clock,
    lifecycle: new FakeLifecycle(),
    haptics: { playFeedback: () => undefined },
    location: new FakeLocationProvider(),
    pdfRenderer: new FakePdfRenderer(fileServices.fileStore),
    views: {
      Gradient: () => null,
      DatePicker: (props) =>
        createElement('DatePicker', { testID: 'date-picker', ...props }),
    },
    getLocaleFormat: () => METRIC_FORMAT,
    ...fileServices,
    ...syncServices,
    ...createFakeReminderServices(
      clock,
      syncServices.api.subscribeToChangeHints,
    ),
    ...overrides,
  };
}
