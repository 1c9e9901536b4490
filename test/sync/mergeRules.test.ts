import { FAKE_START_TIME } from '../../dev/fakes/createFakeServices';
import { createNetworkError } from '../../dev/fakes/sync/serverErrors';
import { HOUR_MS } from '../../src/domain/calendar';
import { buildDeletion, buildUpsert } from '../../src/storage/RecordWriter';
import { saveHarvest, startCuring } from '../helpers/harvest';
import { insertProject, openStores } from '../helpers/openStores';
import {
  type Device,
  disconnectDevices,
  insertReading,
  listProjectNames,
  loadEnvelopes,
  loadLog,
  openDevicePair,
  openSignedInDevice,
  reconnectDevices,
  restartDevice,
  signIn,
  waitForIdle,
} from '../helpers/syncDevices';

async function renameProject(device: Device, projectId: string, name: string) {
  await device.stores.projects.updateProject(projectId, { name });
  await waitForIdle();
}

/** Pushes a record as a newer version of the app would. */
async function pushRawRecord(
  device: Device,
  kind: string,
  projectId: string,
  body: object,
) {
  const envelope = {
    kind,
    id: 'raw',
    projectId,
    updatedAt: 1,
    deleted: false,
    body: JSON.stringify(body),
  };
  device.services.server.pushRecords(device.stores.session.credentials!.token, [
    envelope,
  ]);
  await waitForIdle();
  return envelope;
}

describe('envelopes', () => {
  test('an edit keeps the fields of a newer app version', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    await pushRawRecord(tablet, 'reading', projectId, {
      takenAt: 1,
      oxygenPct: 12,
    });

    await phone.stores.logs.updateEntry(
      { kind: 'reading', id: 'raw', projectId },
      { tempC: 60 },
    );
    await waitForIdle();

    expect(await loadLog(tablet, projectId)).toMatchObject([
      { tempC: 60, oxygenPct: 12 },
    ]);
  });

  test.each([
    ['an unknown kind', 'soilTest', { ph: 7 }],
    ['an invalid body', 'reading', { takenAt: 'yesterday' }],
  ])(
    'a record with %s is stored unchanged and hidden',
    async (_, kind, body) => {
      const { phone, tablet, projectId } = await openDevicePair();

      const envelope = await pushRawRecord(tablet, kind, projectId, body);

      expect(await loadLog(phone, projectId)).toEqual([]);
      expect(Object.values(await loadEnvelopes(phone))).toContainEqual(
        envelope,
      );
    },
  );
});

describe('the cursor', () => {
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
    [
      'missing',
      (values: Map<string, string>, key: string) => values.delete(key),
    ],
  ])(
    'the records of a page that is %s are pulled again',
    async (_, damagePage) => {
      const { phone, tablet, projectId } = await openDevicePair();
      await insertReading(phone, projectId, { tempC: 41 });
      damagePage(tablet.services.storage.values, `page/${projectId}/0`);
      const restarted = await restartDevice(tablet);

      await loadLog(restarted, projectId);
      await restarted.stores.sync.requestSync();

      expect(await loadLog(restarted, projectId)).toMatchObject([
        { tempC: 41 },
      ]);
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
});

describe('last write wins', () => {
  test('the later edit wins, although it is uploaded first', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    disconnectDevices(phone, tablet);
    await renameProject(phone, projectId, 'Earlier');
    tablet.services.clock.advanceTime(HOUR_MS);
    await renameProject(tablet, projectId, 'Later');

    await reconnectDevices(tablet, phone);

    expect([phone, tablet].flatMap(listProjectNames)).toEqual([
      'Later',
      'Later',
    ]);
  });

  test('an edit replaces the version that it changed, despite a slow clock', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    tablet.services.clock.advanceTime(-HOUR_MS);

    await renameProject(tablet, projectId, 'Renamed');

    expect(listProjectNames(phone)).toEqual(['Renamed']);
  });

  test('the server’s copy wins a tie', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    disconnectDevices(phone, tablet);
    await renameProject(phone, projectId, 'First');
    await renameProject(tablet, projectId, 'Second');

    await reconnectDevices(phone, tablet);

    expect([phone, tablet].flatMap(listProjectNames)).toEqual([
      'First',
      'First',
    ]);
  });
});

describe('deletion', () => {
  test('a deletion wins over a later edit', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    const reading = await insertReading(phone, projectId);
    disconnectDevices(phone, tablet);
    await phone.stores.writer.saveEdits([buildDeletion(reading)]);
    tablet.services.clock.advanceTime(HOUR_MS);
    await tablet.stores.logs.updateEntry(reading, { tempC: 60 });

    await reconnectDevices(tablet, phone);

    expect(await loadLog(phone, projectId)).toEqual([]);
    expect(await loadLog(tablet, projectId)).toEqual([]);
  });

  test('only the tombstone of a deleted project remains, despite a late child', async () => {
    const { phone, tablet, account, projectId } = await openDevicePair();
    disconnectDevices(tablet);
    await phone.stores.projects.deleteProject(projectId);
    await insertReading(tablet, projectId);

    await reconnectDevices(tablet);

    const expected = [{ kind: 'project', deleted: true, body: null }];
    expect(account.records).toMatchObject(expected);
    expect(Object.values(await loadEnvelopes(tablet))).toMatchObject(expected);
  });

  test('a project deletion that discards a pending change is reported', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    disconnectDevices(tablet);
    await phone.stores.projects.deleteProject(projectId);
    await insertReading(tablet, projectId);

    await reconnectDevices(tablet);

    expect(tablet.stores.sync.discardedChanges).toEqual([
      { kind: 'project', id: projectId, name: 'North bay' },
    ]);
  });

  test('the report survives a restart until it is dismissed', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    disconnectDevices(tablet);
    await phone.stores.projects.deleteProject(projectId);
    await insertReading(tablet, projectId);
    await reconnectDevices(tablet);

    const restarted = await restartDevice(tablet);
    expect(restarted.stores.sync.discardedChanges).toHaveLength(1);

    restarted.stores.sync.dismissDiscardedChanges();
    await waitForIdle();
    const { stores } = await restartDevice(restarted);
    expect(stores.sync.discardedChanges).toEqual([]);
  });

  test('a change that the server acknowledges but drops is reported', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    tablet.services.api.beforeRequest = async () => {
      await phone.stores.projects.deleteProject(projectId);
      await phone.stores.sync.requestSync();
    };

    await insertReading(tablet, projectId);

    expect(tablet.stores.sync.discardedChanges).toMatchObject([
      { id: projectId },
    ]);
  });

  test('an entry deletion that discards a pending edit is reported', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    const reading = await insertReading(phone, projectId);
    disconnectDevices(tablet);
    await phone.stores.writer.saveEdits([buildDeletion(reading)]);
    await tablet.stores.logs.updateEntry(reading, { tempC: 60 });

    await reconnectDevices(tablet);

    expect(tablet.stores.sync.discardedChanges).toEqual([
      { kind: 'reading', id: reading.id },
    ]);
  });

  test('a deletion of synced records is not reported', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    await insertReading(tablet, projectId);

    await phone.stores.projects.deleteProject(projectId);
    await waitForIdle();

    expect(listProjectNames(tablet)).toEqual([]);
    expect(tablet.stores.sync.discardedChanges).toEqual([]);
  });

  test('a child that arrives before its project appears with it', async () => {
    const { phone, server, projectId } = await openDevicePair();
    await insertReading(phone, projectId);
    await renameProject(phone, projectId, 'Sequenced last');
    server.pageSize = 1;

    const { stores } = await openSignedInDevice({ server });

    expect(stores.projects.getProject(projectId).name).toBe('Sequenced last');
    expect(stores.catalog.getSummary(projectId).readingCount).toBe(1);
  });
});

describe('independent actions', () => {
  test('a later harvest note does not repeat an undone harvest', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    await saveHarvest(phone.stores, projectId);
    await waitForIdle();
    disconnectDevices(tablet);
    await phone.stores.phases.undoHarvest(projectId);
    tablet.services.clock.advanceTime(HOUR_MS);
    const { harvest } = tablet.stores.projects.getProject(projectId);
    await tablet.stores.projects.updateNote(harvest!, 'Crumbly');

    await reconnectDevices(tablet);

    expect(phone.stores.projects.getProject(projectId).phase).toBe('active');
  });

  test('a later planned length does not repeat an undone phase change', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    const undoChange = await startCuring(phone.stores, projectId);
    await waitForIdle();
    disconnectDevices(tablet);
    await undoChange();
    tablet.services.clock.advanceTime(HOUR_MS);
    await tablet.stores.phases.changePlannedLength(projectId, 35);

    await reconnectDevices(tablet);

    expect(phone.stores.projects.getProject(projectId).phase).toBe('active');
  });

  test.each([
    ['harvest', saveHarvest],
    ['deletion', (stores, id) => stores.projects.deleteProject(id)],
  ])('a later %s does not unpin another project', async (_, endProject) => {
    const { phone, tablet, projectId } = await openDevicePair();
    await phone.stores.preferences.saveSetting('pinnedProjectId', projectId);
    await waitForIdle();
    disconnectDevices(tablet);
    const otherId = await insertProject(phone.stores);
    await phone.stores.preferences.saveSetting('pinnedProjectId', otherId);
    tablet.services.clock.advanceTime(HOUR_MS);
    await endProject(tablet.stores, projectId);

    await reconnectDevices(tablet);

    expect(phone.stores.projects.getProject(otherId).pinned).toBe(true);
  });

  test('a later rename and pin do not undo a harvest', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    disconnectDevices(phone, tablet);
    await phone.stores.writer.saveEdits([
      buildUpsert(
        { kind: 'harvest', id: projectId, projectId },
        {
          yieldAmount: 20,
          yieldUnit: 'kg',
          rating: 4,
          harvestedAt: FAKE_START_TIME,
          enteredAt: FAKE_START_TIME,
          isUndone: false,
        },
      ),
    ]);
    tablet.services.clock.advanceTime(HOUR_MS);
    await renameProject(tablet, projectId, 'Renamed');
    await tablet.stores.preferences.saveSetting('pinnedProjectId', projectId);

    await reconnectDevices(phone, tablet);

    expect(phone.stores.projects.getProject(projectId)).toMatchObject({
      name: 'Renamed',
      phase: 'finished',
      pinned: false,
    });
  });

  test('concurrent pins leave one project pinned', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    disconnectDevices(phone, tablet);
    await phone.stores.preferences.saveSetting('pinnedProjectId', projectId);
    tablet.services.clock.advanceTime(HOUR_MS);
    const otherId = await insertProject(tablet.stores);
    await tablet.stores.preferences.saveSetting('pinnedProjectId', otherId);

    await reconnectDevices(phone, tablet);

    expect(phone.stores.projects.getProject(projectId).pinned).toBe(false);
    expect(phone.stores.projects.getProject(otherId).pinned).toBe(true);
  });
});

describe('the outbox', () => {
  test('an edit during a push stays pending and is pushed next', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    const { api } = phone.services;
    api.beforeResponse = async () => {
      api.beforeResponse = undefined;
      await phone.stores.projects.updateProject(projectId, { name: 'Second' });
    };

    await renameProject(phone, projectId, 'First');

    expect(listProjectNames(tablet)).toEqual(['Second']);
  });

  test('a push whose acknowledgement is lost creates no duplicate', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    phone.services.api.beforeResponse = () =>
      Promise.reject(createNetworkError());
    await insertReading(phone, projectId);
    expect(phone.stores.sync.outbox.pendingCount).toBe(1);

    const restarted = await restartDevice(phone);

    expect(restarted.stores.sync.outbox.pendingCount).toBe(0);
    expect(await loadLog(tablet, projectId)).toHaveLength(1);
  });
});

describe('a server restore', () => {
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

  test('a restore directly after a device’s first push is detected', async () => {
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
