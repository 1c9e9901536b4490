import {
  getPhotoFileName,
  getPhotoPath,
} from '../../../src/domain/photos/photoPaths';
import { openExportZip } from '../../helpers/export/openExportZip';
import { insertPhoto, restartApp } from '../../helpers/files';
import { insertProject, openStores } from '../../helpers/openStores';
import { waitForIdle } from '../../helpers/syncDevices';

async function openProject() {
  const app = await openStores();
  return { ...app, projectId: await insertProject(app.stores) };
}

/**
 * Runs `runOperation` once for each write that it makes to `serviceName`, with
 * that write and all later ones failing, and once with no failure. Yields the
 * app after a restart.
 */
async function* interruptAtEachWrite(serviceName, prepareApp, runOperation) {
  for (
    let writeCount = 0, isInterrupted = true;
    isInterrupted;
    writeCount += 1
  ) {
    const app = await prepareApp();
    await waitForIdle();
    app.services.fileStore.countsRemovalsAsWrites = true;
    app.services[serviceName].remainingWriteCount = writeCount;
    const [{ status }] = await Promise.allSettled([runOperation(app)]);
    isInterrupted = app.services[serviceName].remainingWriteCount === 0;
    yield { ...app, ...(await restartApp(app.services)), status };
  }
}

describe.each(['storage', 'fileStore'])(
  'a failure at each %s write',
  (serviceName) => {
    it('of a photo save leaves the reading, the photo and its file, or none', async () => {
      const statuses = new Set();
      const restarts = interruptAtEachWrite(
        serviceName,
        async () => {
          const app = await openProject();
          return { ...app, ...(await app.stores.photos.selectPhoto('camera')) };
        },
        ({ stores, services, projectId, draft }) =>
          stores.photos.addReading(projectId, {
            reading: { takenAt: services.clock.getCurrentTime(), tempC: 61 },
            photo: draft,
            isTurned: false,
          }),
      );
      for await (const { stores, services, projectId, status } of restarts) {
        const entries = await stores.database.repository.loadLog(projectId);
        const isSaved = status === 'fulfilled';
        expect(entries.map(({ kind }) => kind)).toEqual(
          isSaved ? ['reading', 'photo'] : [],
        );
        expect(services.fileStore.listFilePaths()).toEqual(
          isSaved ? [getPhotoPath('/documents', entries[1])] : [],
        );
        statuses.add(status);
      }
      expect([...statuses]).toEqual(['rejected', 'fulfilled']);
    });

    it('of an export loses nothing and leaves no temporary file', async () => {
      let restartCount = 0;
      const restarts = interruptAtEachWrite(
        serviceName,
        async () => {
          const { stores, services, projectId } = await openProject();
          const photo = await insertPhoto(stores, projectId, { tempC: 61 });
          // An export writes to storage only to quarantine an unreadable page.
          const damagedProjectId = await insertProject(stores);
          await stores.logs.addTurn(damagedProjectId);
          services.storage.values.set(`page/${damagedProjectId}/0`, 'damaged');
          return { ...(await restartApp(services)), photo };
        },
        ({ stores }) => stores.dataExport.startExport(),
      );
      for await (const { stores, services, photo } of restarts) {
        expect(services.fileStore.listFilePaths('/cache')).toEqual([]);
        await stores.dataExport.startExport();
        const zip = openExportZip(services.sharer.sharedFiles[0].bytes);
        expect(zip.manifest.recordCounts).toEqual({
          project: 2,
          reading: 1,
          photo: 1,
        });
        expect(Object.keys(zip.files)).toContain(getPhotoFileName(photo));
        expect(Object.values(zip.readJson('quarantine.json'))).toContain(
          'damaged',
        );
        restartCount += 1;
      }
      expect(restartCount).toBeGreaterThan(2);
    });
  },
);

it('removes a file whose process ended before its record was written', async () => {
  const { stores, services, projectId } = await openProject();
  jest.spyOn(stores.writer, 'saveEdits').mockReturnValue(new Promise(() => {}));
  void insertPhoto(stores, projectId);
  await waitForIdle();
  expect(services.fileStore.listFilePaths('/documents')).toHaveLength(1);

  await restartApp(services);
  expect(services.fileStore.listFilePaths()).toEqual([]);
});
