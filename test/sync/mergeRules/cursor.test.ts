import { HOUR_MS } from '../../../src/domain/calendar';
import {
  disconnectDevices,
  insertReading,
  loadLog,
  openDevicePair,
  reconnectDevices,
  restartDevice,
  waitForIdle,
} from '../../helpers/syncDevices';

test('a late upload reaches a device that has pulled a newer record', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  disconnectDevices(phone);
  await insertReading(phone, projectId, { tempC: 41 });
  tablet.services.clock.advanceTime(HOUR_MS);
  await insertReading(tablet, projectId, { tempC: 42 });

  await reconnectDevices(phone);

  expect(await loadLog(tablet, projectId)).toMatchObject([
    { tempC: 41 },
    { tempC: 42 },
  ]);
});

test.each([
  [
    'unreadable',
    (values: Map<string, string>, key: string) => values.set(key, '{'),
  ],
  ['missing', (values: Map<string, string>, key: string) => values.delete(key)],
])(
  'the records of a page that is %s are pulled again',
  async (_, damagePage) => {
    const { phone, tablet, projectId } = await openDevicePair();
    await insertReading(phone, projectId, { tempC: 41 });
    damagePage(tablet.services.storage.values, `page/${projectId}/0`);
    const restarted = await restartDevice(tablet);

    await loadLog(restarted, projectId);
    await restarted.stores.sync.requestSync();

    expect(await loadLog(restarted, projectId)).toMatchObject([{ tempC: 41 }]);
  },
);

test('a quarantine starts a sync', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  await insertReading(phone, projectId);
  tablet.services.storage.values.set(`page/${projectId}/0`, '{');
  const restarted = await restartDevice(tablet);

  await loadLog(restarted, projectId);
  await waitForIdle();

  expect(restarted.stores.catalog.getSummary(projectId).readingCount).toBe(1);
});
