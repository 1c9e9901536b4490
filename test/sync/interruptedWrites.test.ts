import { buildDeletion } from '../../src/storage/RecordWriter';
import { insertProject } from '../helpers/openStores';
import {
  type Device,
  disconnectDevices,
  insertPhoto,
  insertReading,
  loadLog,
  openDevicePair,
  openSignedInDevice,
  reconnectDevices,
  restartDevice,
  waitForIdle,
} from '../helpers/syncDevices';

const MAX_WRITE_COUNT = 1000;

const EXPECTED_STATE = {
  logs: { Renamed: [41, 42, 'photo'], 'South bay': [43] },
  outbox: {
    pendingCount: 0,
    failedCount: 0,
    pendingUploadCount: 0,
    failedUploadCount: 0,
  },
};

/** Returns an offline device that must push, pull, delete and upload. */
async function prepareDevice(isServerRestored: boolean) {
  const { phone, tablet, server, account, projectId } = await openDevicePair();
  const deletedProjectId = await insertProject(phone.stores, {
    name: 'Deleted',
  });
  await insertReading(phone, deletedProjectId);
  const deletedReading = await insertReading(phone, projectId);
  disconnectDevices(phone);

  await insertReading(phone, projectId, { tempC: 41 });
  await insertPhoto(phone, projectId);
  await phone.stores.writer.saveEdits([buildDeletion(deletedReading)]);

  await insertReading(tablet, projectId, { tempC: 42 });
  await tablet.stores.projects.updateProject(projectId, { name: 'Renamed' });
  await tablet.stores.projects.deleteProject(deletedProjectId);
  const newProjectId = await insertProject(tablet.stores, {
    name: 'South bay',
  });
  await insertReading(tablet, newProjectId, { tempC: 43 });
  disconnectDevices(tablet);

  server.pageSize = 2;
  if (isServerRestored) {
    account.restoreBackup(account.createBackup());
  }
  return phone;
}

/** Syncs until `writeCount` writes have succeeded; every later write fails. */
async function syncWithWriteLimit(
  isServerRestored: boolean,
  writeCount: number,
) {
  const device = await prepareDevice(isServerRestored);
  device.services.storage.remainingWriteCount = writeCount;
  await reconnectDevices(device);
  return device;
}

async function loadState(device: Device) {
  const logs: Record<string, unknown[]> = {};
  for (const { id, name } of device.stores.catalog.listEntities('project')) {
    const entries = await loadLog(device, id);
    logs[name] = entries.map((entry) =>
      entry.kind === 'reading' ? entry.tempC : entry.kind,
    );
  }
  return { logs, outbox: device.stores.sync.outbox };
}

async function retryWithWritableStorage(device: Device) {
  device.services.storage.remainingWriteCount = Infinity;
  device.services.clock.advanceTime(300_000);
  await waitForIdle();
  return device;
}

describe.each([
  ['an ordinary sync', false],
  ['the sync after a server restore', true],
])('when storage fails at any write of %s', (_, isServerRestored) => {
  test.each([
    ['a restart', restartDevice],
    ['the next retry', retryWithWritableStorage],
  ])('%s completes it', async (_, recoverDevice) => {
    const { services } = await syncWithWriteLimit(
      isServerRestored,
      MAX_WRITE_COUNT,
    );
    const totalWriteCount =
      MAX_WRITE_COUNT - services.storage.remainingWriteCount;
    expect(totalWriteCount).toBeGreaterThan(10);

    for (let writeCount = 0; writeCount < totalWriteCount; writeCount += 1) {
      const device = await recoverDevice(
        await syncWithWriteLimit(isServerRestored, writeCount),
      );
      const newDevice = await openSignedInDevice({
        server: device.services.server,
      });

      expect({
        writeCount,
        local: await loadState(device),
        remote: await loadState(newDevice),
      }).toEqual({ writeCount, local: EXPECTED_STATE, remote: EXPECTED_STATE });
    }
  });
});
