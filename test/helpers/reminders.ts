import dayjs from 'dayjs';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { MINUTE_MS } from '../../src/domain/calendar';
import { saveHarvest, startCuring } from './harvest';
import { insertProject, openStores } from './openStores';
import { waitForIdle } from './syncDevices';
import { addReadingNow } from './tasks';

/** Returns local times such as "2027-05-18 09:00". */
export function listFireTimes({ notifier }: FakeServices, kind: string) {
  return notifier.scheduled
    .filter((notification) => notification.kind === kind)
    .map(({ fireAt }) => dayjs(fireAt).format('YYYY-MM-DD HH:mm'));
}

export async function resumeApp({ lifecycle }: FakeServices) {
  lifecycle.emitForeground();
  await waitForIdle();
}

/** Opens stores with one project. Each returned action awaits the reconcilers. */
export async function openReconciledProject(
  fields = {},
  overrides: Partial<FakeServices> = {},
) {
  const { stores, services } = await openStores(overrides);
  const { clock } = services;
  const projectId = await insertProject(stores, fields);
  await waitForIdle();
  return {
    stores,
    services,
    projectId,
    async logTemperature(tempC: number) {
      clock.advanceTime(MINUTE_MS);
      await addReadingNow(stores, projectId, { tempC });
      await waitForIdle();
    },
    async logTurn() {
      await stores.logs.addTurn(projectId);
      await waitForIdle();
    },
    async startCuring() {
      await startCuring(stores, projectId);
      await waitForIdle();
    },
    async harvestProject() {
      await saveHarvest(stores, projectId);
      await waitForIdle();
    },
    async saveSetting(name, value) {
      await stores.preferences.saveSetting(name, value);
      await waitForIdle();
    },
    /** Also delivers the notifications that are due at `localTime`. */
    async advanceTo(localTime: string) {
      clock.setCurrentTime(dayjs(localTime).valueOf());
      services.notifier.deliverDueNotifications();
      await waitForIdle();
    },
  };
}
