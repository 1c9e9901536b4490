import {
  createFakeServices,
  FAKE_START_TIME,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { addDays, getLocalDate } from '../../src/domain/calendar';
import type { RecordBody } from '../../src/domain/records/recordKinds';
import {
  type AppStores,
  createAppStores,
} from '../../src/stores/createAppStores';

export const TODAY = getLocalDate(FAKE_START_TIME);

export function getDateDaysAgo(dayCount: number) {
  return addDays(TODAY, -dayCount);
}

/** To simulate a restart, pass an earlier call's `services.storage`. */
export async function openStores(overrides: Partial<FakeServices> = {}) {
  const services = createFakeServices(overrides);
  const stores = createAppStores(services);
  await stores.database.openDatabase();
  return { stores, services };
}

export function insertProject(
  stores: AppStores,
  fields: Partial<RecordBody<'project'>> = {},
) {
  return stores.projects.createProject({
    name: 'North bay',
    method: 'hot',
    isOutdoor: false,
    startedAt: TODAY,
    ...fields,
  });
}
