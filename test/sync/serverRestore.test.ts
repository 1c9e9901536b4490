import { insertProject, openStores } from '../helpers/openStores';
import {
  disconnectDevices,
  insertReading,
  listProjectNames,
  loadLog,
  openDevicePair,
  openSignedInDevice,
  reconnectDevices,
  signIn,
  waitForIdle,
} from '../helpers/syncDevices';

describe('after a server restore', () => {
  test('a device pushes the records that the backup lacks', async () => {
    const { phone, tablet, account, projectId } = await openDevicePair();
    const backup = account.createBackup();
    disconnectDevices(tablet);
    await insertReading(phone, projectId, { tempC: 41 });
    account.restoreBackup(backup);

    await reconnectDevices(tablet, phone);

    expect(await loadLog(tablet, projectId)).toMatchObject([{ tempC: 41 }]);
  });

  test('a project that was deleted after the backup stays deleted', async () => {
    const { phone, server, account, projectId } = await openDevicePair();
    const backup = account.createBackup();
    await phone.stores.projects.deleteProject(projectId);
    await waitForIdle();
    account.restoreBackup(backup);

    await phone.stores.sync.requestSync();

    expect(listProjectNames(await openSignedInDevice({ server }))).toEqual([]);
  });

  test('a deletion of synced records is not reported as discarding changes', async () => {
    const { phone, tablet, account, projectId } = await openDevicePair();
    await insertReading(tablet, projectId);
    disconnectDevices(tablet);
    account.restoreBackup(account.createBackup());
    await phone.stores.projects.deleteProject(projectId);

    await reconnectDevices(tablet);

    expect(listProjectNames(tablet)).toEqual([]);
    expect(tablet.stores.sync.discardedChanges).toEqual([]);
  });

  test('a deletion that discards a pending change is still reported', async () => {
    const { phone, tablet, account, projectId } = await openDevicePair();
    disconnectDevices(tablet);
    await insertReading(tablet, projectId);
    account.restoreBackup(account.createBackup());
    await phone.stores.projects.deleteProject(projectId);

    await reconnectDevices(tablet);

    expect(tablet.stores.sync.discardedChanges).toMatchObject([
      { id: projectId },
    ]);
  });

  test('a device repeats a first push that directly preceded the restore', async () => {
    const { phone, tablet, server, account } = await openDevicePair();
    const backup = account.createBackup();
    const newDevice = await openStores({ server });
    const { api } = newDevice.services;
    await insertProject(newDevice.stores, { name: 'South bay' });
    disconnectDevices(phone, tablet);
    api.beforeResponse = async (requestName) => {
      if (requestName === 'pushRecords') {
        api.beforeResponse = undefined;
        account.restoreBackup(backup);
      }
    };

    await signIn(newDevice);
    await reconnectDevices(phone);

    expect(listProjectNames(phone)).toContain('South bay');
  });
});
