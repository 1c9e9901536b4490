import dayjs from 'dayjs';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { MINUTE_MS } from '../../src/domain/calendar';
import { saveHarvest, startCuring } from './harvest';
import { insertProject, openStores } from './openStores';
import { addReadingNow } from './tasks';

/** The fakes resolve without timers, so one macrotask completes every run. */
export function waitForReconcilers() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Returns local times such as "2027-05-18 09:00". */
export function listFireTimes({ notifier }: FakeServices, kind: string) {
  return notifier.scheduled
    .filter((notification) => notification.kind === kind)
    .map(({ fireAt }) => dayjs(fireAt).format('YYYY-MM-DD HH:mm'));
}

export async function resumeApp({ lifecycle }: FakeServices) {
  lifecycle.emitForeground();
  await waitForReconcilers();
}

/** Opens stores with one project. Each returned action awaits the reconcilers. */
export async function openReconciledProject(
  fields = {},
  overrides: Partial<FakeServices> = {},
) {
  const { stores, services } = await openStores(overrides);
  const { clock } = services;
  const projectId = await insertProject(stores, fields);
  await waitForReconcilers();
  return {
    stores,
    services,
    projectId,
    async logTemperature(tempC: number) {
      clock.advanceTime(MINUTE_MS);
      await addReadingNow(stores, projectId, { tempC });
      await waitForReconcilers();
    },
    async logTurn() {
      await stores.logs.addTurn(projectId);
      await waitForReconcilers();
    },
    async startCuring() {
      await startCuring(stores, projectId);
      await waitForReconcilers();
    },
    async harvestProject() {
      await saveHarvest(stores, projectId);
      await waitForReconcilers();
    },
    async saveSetting(name, value) {
      await stores.preferences.saveSetting(name, value);
      await waitForReconcilers();
    },
    /** Also delivers the notifications that are due at `localTime`. */
    async advanceTo(localTime: string) {
      clock.setCurrentTime(dayjs(localTime).valueOf());
      services.notifier.deliverDueNotifications();
      await waitForReconcilers();
    },
  };
}
