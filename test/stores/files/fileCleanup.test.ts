import { getPhotoPath } from '../../../src/domain/photos/photoPaths';
import { LAUNCH_CLEANUP_DELAY_MS } from '../../../src/stores/files/startFileCleanup';
import {
  insertPhoto,
  restartApp,
  writeSyncedRecord,
} from '../../helpers/files';
import { insertProject, openStores } from '../../helpers/openStores';
import { waitForIdle } from '../../helpers/syncDevices';

let stores, services, projectId, photo;

beforeEach(async () => {
  ({ stores, services } = await openStores());
  projectId = await insertProject(stores);
  photo = await insertPhoto(stores, projectId, { tempC: 61 });
});

describe.each([
  ['deleting a photo', () => stores.logs.deleteEntry(photo)],
  [
    'deleting a reading',
    async () => {
      const [reading] = await stores.database.repository.loadLog(projectId);
      await stores.logs.deleteEntry(reading);
    },
  ],
  ['deleting a project', () => stores.projects.deleteProject(projectId)],
  [
    'a synced photo deletion',
    () =>
      writeSyncedRecord(stores, {
        kind: 'photo',
        id: photo.id,
        projectId,
        deleted: true,
      }),
  ],
  [
    'a synced project deletion',
    () =>
      writeSyncedRecord(stores, {
        kind: 'project',
        id: projectId,
        deleted: true,
      }),
  ],
  ['erasing all records', () => stores.database.repository.eraseAllRecords()],
])('%s', (_name, deleteRecords) => {
  it('removes the file', async () => {
    await deleteRecords();
    await waitForIdle();
    expect(services.fileStore.listFilePaths()).toEqual([]);
  });

  it('removes the file at the next launch after an interruption', async () => {
    services.fileStore.countsRemovalsAsWrites = true;
    services.fileStore.remainingWriteCount = 0;
    await deleteRecords();
    await waitForIdle();
    expect(services.fileStore.listFilePaths()).toHaveLength(1);

    await restartApp(services);
    expect(services.fileStore.listFilePaths()).toEqual([]);
  });
});

it('keeps the other files of a project when one photo is deleted', async () => {
  const otherPhoto = await insertPhoto(stores, projectId);
  await stores.logs.deleteEntry(photo);
  await restartApp(services);
  expect(services.fileStore.listFilePaths()).toEqual([
    getPhotoPath('/documents', otherPhoto),
  ]);
});

describe.each([
  ['unreadable', (key) => services.storage.values.set(key, '[{"kind":')],
  ['missing', (key) => services.storage.values.delete(key)],
])('a page that is %s', (_state, damagePage) => {
  it.each([
    ['log', () => projectId],
    ['catalog', () => 'catalog'],
  ])('in the %s causes no file removal', async (_name, getPartitionId) => {
    damagePage(`page/${getPartitionId()}/0`);
    const restarted = await restartApp(services);
    await restarted.stores.database.repository.loadLog(projectId);
    await restartApp(services);
    expect(services.fileStore.listFilePaths()).toEqual([
      getPhotoPath('/documents', photo),
    ]);
  });
});

it('keeps a file that is being saved while the launch cleanup runs', async () => {
  const saveEdits = stores.writer.saveEdits.bind(stores.writer);
  jest.spyOn(stores.writer, 'saveEdits').mockImplementation(async (edits) => {
    services.clock.advanceTime(LAUNCH_CLEANUP_DELAY_MS);
    await waitForIdle();
    await saveEdits(edits);
  });
  await insertPhoto(stores, projectId);
  await waitForIdle();
  expect(services.fileStore.listFilePaths('/documents')).toHaveLength(2);
});

it('reads no log at launch if the files match the summary', async () => {
  const getMany = jest.spyOn(services.storage, 'getMany');
  await restartApp(services);
  expect(getMany.mock.calls.flat(2)).not.toContain(`page/${projectId}/0`);
});
