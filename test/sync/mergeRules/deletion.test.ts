import { HOUR_MS } from '../../../src/domain/calendar';
import { buildDeletion } from '../../../src/storage/RecordWriter';
import {
  disconnectDevices,
  insertReading,
  listProjectNames,
  loadEnvelopes,
  loadLog,
  openDevicePair,
  openSignedInDevice,
  reconnectDevices,
  restartDevice,
  waitForIdle,
} from '../../helpers/syncDevices';
import { renameProject } from './renameProject';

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

describe('a project deletion that discards a pending change', () => {
  async function discardPendingReading() {
    const { phone, tablet, projectId } = await openDevicePair();
    disconnectDevices(tablet);
    await phone.stores.projects.deleteProject(projectId);
    await insertReading(tablet, projectId);
    await reconnectDevices(tablet);
    return { tablet, projectId };
  }

  test('is reported', async () => {
    const { tablet, projectId } = await discardPendingReading();

    expect(tablet.stores.sync.discardedChanges).toEqual([
      { kind: 'project', id: projectId, name: 'North bay' },
    ]);
  });

  test('is still reported after a restart', async () => {
    const { tablet } = await discardPendingReading();

    const { stores } = await restartDevice(tablet);

    expect(stores.sync.discardedChanges).toHaveLength(1);
  });

  test('is not reported after a dismissal and a restart', async () => {
    const { tablet } = await discardPendingReading();
    const restarted = await restartDevice(tablet);
    restarted.stores.sync.dismissDiscardedChanges();
    await waitForIdle();

    const { stores } = await restartDevice(restarted);

    expect(stores.sync.discardedChanges).toEqual([]);
  });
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
