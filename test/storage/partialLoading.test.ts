import { FAKE_START_TIME } from '../../dev/fakes/createFakeServices';
import { buildUpsert } from '../../src/storage/RecordWriter';
import { buildReadingInserts } from '../helpers/storedProject';
import {
  disconnectDevices,
  insertReading,
  loadLog,
  openDevicePair,
  reconnectDevices,
  restartDevice,
  waitForIdle,
} from '../helpers/syncDevices';

const READING_COUNT = 1020;
const LAST_PAGE_INDEX = 20;

/** Both devices hold the same log, and have loaded none of its pages. */
async function openSyncedLog() {
  const { phone, tablet, projectId } = await openDevicePair();
  const inserts = buildReadingInserts(projectId, READING_COUNT);
  await phone.stores.writer.saveEdits(inserts);
  await waitForIdle();
  return {
    phone: await restartDevice(phone),
    tablet: await restartDevice(tablet),
    projectId,
    oldestReading: inserts[0],
  };
}

test.each(['phone', 'tablet'])(
  'a reading saved on the phone makes the %s read only the last page',
  async (deviceName) => {
    const { projectId, ...devices } = await openSyncedLog();
    const getMany = jest.spyOn(devices[deviceName].services.storage, 'getMany');

    await insertReading(devices.phone, projectId);

    const keys = getMany.mock.calls.flat(2);
    expect(keys.filter((key) => key.startsWith('page/'))).toEqual([
      `page/${projectId}/${LAST_PAGE_INDEX}`,
    ]);
  },
);

test('a pending edit in the first page syncs after a restart', async () => {
  const { phone, tablet, projectId, oldestReading } = await openSyncedLog();
  disconnectDevices(phone);
  await phone.stores.logs.updateEntry(oldestReading, { tempC: 12 });
  await insertReading(phone, projectId);

  await reconnectDevices(await restartDevice(phone));

  const entries = await loadLog(tablet, projectId);
  expect(entries.filter(({ id }) => id === oldestReading.id)).toMatchObject([
    { tempC: 12 },
  ]);
});

test('a new record with the lowest id of its log is stored once', async () => {
  const { phone, tablet, projectId } = await openSyncedLog();
  const target = { kind: 'reading', id: '0', projectId };

  for (const tempC of [12, 13]) {
    await phone.stores.writer.saveEdits([
      buildUpsert(target, { takenAt: FAKE_START_TIME, tempC }),
    ]);
    await waitForIdle();
  }

  expect(await loadLog(tablet, projectId)).toHaveLength(READING_COUNT + 1);
});
