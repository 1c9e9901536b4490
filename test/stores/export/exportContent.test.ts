import { SAMPLE_PNG_BYTES } from '../../../dev/fakes/files/samplePng';
import { createNetworkError } from '../../../dev/fakes/sync/serverErrors';
import { createFarmSample } from '../../../dev/samples/farmSample';
import { GARDEN_SAMPLE } from '../../../dev/samples/gardenSample';
import { loadSample } from '../../../dev/samples/loadSample';
import { getPhotoFileName } from '../../../src/domain/photos/photoPaths';
import { openExportZip } from '../../helpers/export/openExportZip';
import {
  insertPhoto,
  insertRemotePhoto,
  restartApp,
  writeSyncedRecord,
} from '../../helpers/files';
import { insertProject, openStores } from '../../helpers/openStores';
import {
  openSignedInDevice,
  signIn,
  waitForIdle,
} from '../../helpers/syncDevices';

let stores, services, projectId;

beforeEach(async () => {
  ({ stores, services } = await openStores());
  projectId = await insertProject(stores);
});

async function exportZip() {
  await stores.dataExport.startExport();
  return openExportZip(services.sharer.sharedFiles.at(-1).bytes);
}

async function loadAllRecords({ catalog, database }) {
  const partitionIds = ['catalog', ...catalog.listIds('project')];
  return Promise.all(
    partitionIds.map((id) => database.repository.loadRecords(id)),
  );
}

it('describes the export in its manifest', async () => {
  await insertPhoto(stores, projectId, { tempC: 61 });
  expect((await exportZip()).manifest).toEqual({
    format: 'tilth-export',
    formatVersion: 1,
    exportedAt: '2027-05-15T13:41:00.000Z',
    recordFileCount: 2,
    recordCounts: { project: 1, reading: 1, photo: 1 },
    missingPhotoCount: 0,
    isPartial: false,
  });
});

it('leaves only the latest zip in the cache', async () => {
  await exportZip();
  await exportZip();
  expect(services.fileStore.listFilePaths()).toEqual([
    expect.stringMatching(/\.zip$/),
  ]);
});

it('shares one zip if a second export starts during the first', async () => {
  await Promise.all([
    stores.dataExport.startExport(),
    stores.dataExport.startExport(),
  ]);
  expect(services.sharer.sharedFiles).toHaveLength(1);
});

describe('projects.json', () => {
  it('joins an active project with its pin', async () => {
    await stores.preferences.saveSetting('pinnedProjectId', projectId);
    expect((await exportZip()).projects).toEqual([
      {
        id: projectId,
        name: 'North bay',
        method: 'hot',
        phase: 'active',
        isOutdoor: false,
        startedAt: '2027-05-15',
        phaseChangedAt: '2027-05-15',
        pinned: true,
        updatedAt: '2027-05-15T13:41:00.000Z',
        deleted: false,
      },
    ]);
  });

  it('joins a finished project with its phase and harvest', async () => {
    await loadSample(stores, GARDEN_SAMPLE);
    const { projects } = await exportZip();
    expect(projects.find(({ name }) => name === 'Stable mix')).toMatchObject({
      phase: 'finished',
      phaseChangedAt: '2027-03-31',
      finishedAt: '2027-04-25',
      harvest: { yieldAmount: 340, yieldUnit: 'kg', rating: 4 },
    });
  });
});

describe('the record files', () => {
  it('rebuild equal records on an empty device', async () => {
    await loadSample(stores, GARDEN_SAMPLE);
    await stores.preferences.saveSetting('temperatureUnit', 'F');
    const { stores: emptyStores } = await openStores();
    for (const records of (await exportZip()).recordFiles) {
      await emptyStores.database.repository.writeRecords(
        'local',
        records,
        (record) => ({ ...record, deleted: false, syncState: 'pending' }),
      );
    }
    expect(await loadAllRecords(emptyStores)).toEqual(
      await loadAllRecords(stores),
    );
  });

  it('hold at most 1,000 records each', async () => {
    await loadSample(stores, createFarmSample(1, 2500));
    const { recordFiles } = await exportZip();
    expect(recordFiles.map((records) => records.length)).toEqual([
      2, 1000, 1000, 501,
    ]);
  });

  it.each([
    ['field', { kind: 'turn', body: { turnedAt: 1, tool: 'fork' } }],
    ['kind', { kind: 'labTest', body: null, unsupportedBody: '{"ph":7}' }],
  ])('keep an unknown %s', async (_name, fields) => {
    const record = { id: 'from-newer-app', projectId, updatedAt: 5, ...fields };
    await writeSyncedRecord(stores, record);
    expect((await exportZip()).records).toContainEqual(record);
  });

  it('omit deleted records', async () => {
    const undoTurn = await stores.logs.addTurn(projectId);
    await undoTurn();
    await stores.projects.deleteProject(await insertProject(stores));
    expect((await exportZip()).records).toMatchObject([{ id: projectId }]);
  });
});

describe('photos', () => {
  it('are copied byte for byte', async () => {
    const photo = await insertPhoto(stores, projectId);
    expect((await exportZip()).files[getPhotoFileName(photo)]).toEqual(
      SAMPLE_PNG_BYTES,
    );
  });

  it('are downloaded if another device took them', async () => {
    const photo = await insertRemotePhoto(stores, projectId);
    stores.photoFiles.setDownloader(async (_photo, targetPath) => {
      await services.fileStore.writeBytes(targetPath, SAMPLE_PNG_BYTES);
      return 'downloaded';
    });
    expect((await exportZip()).files[getPhotoFileName(photo)]).toEqual(
      SAMPLE_PNG_BYTES,
    );
  });

  it('do not delay a cancellation', async () => {
    await insertRemotePhoto(stores, projectId);
    stores.photoFiles.setDownloader(() => new Promise(() => undefined));
    void stores.dataExport.startExport();
    await waitForIdle();
    stores.dataExport.discardExport();
    await waitForIdle();
    expect(services.fileStore.listFilePaths()).toEqual([]);
  });

  it('are not requested again after a download fails', async () => {
    await insertRemotePhoto(stores, projectId, 'first');
    await insertRemotePhoto(stores, projectId, 'second');
    const downloadPhoto = jest.fn().mockRejectedValue(new Error('Timeout'));
    stores.photoFiles.setDownloader(downloadPhoto);
    expect((await exportZip()).manifest.missingPhotoCount).toBe(2);
    expect(downloadPhoto).toHaveBeenCalledTimes(1);
  });
});

describe('an interrupted first download', () => {
  beforeEach(async () => {
    const otherDevice = await openSignedInDevice({ server: services.server });
    await insertProject(otherDevice.stores);
    services.api.errors.pullRecords = createNetworkError();
    await signIn({ stores, services });
  });

  it('is completed before the export', async () => {
    services.api.errors = {};
    expect((await exportZip()).manifest).toMatchObject({
      isPartial: false,
      recordCounts: { project: 2 },
    });
  });

  it('is stated in the manifest if it still fails', async () => {
    expect((await exportZip()).manifest.isPartial).toBe(true);
  });
});

describe('an unreadable page', () => {
  let photo;

  beforeEach(async () => {
    photo = await insertPhoto(stores, projectId);
    services.storage.values.set(`page/${projectId}/0`, '[{"kind":"pho');
    ({ stores, services } = await restartApp(services));
  });

  it('is exported with its original text', async () => {
    const quarantine = (await exportZip()).readJson('quarantine.json');
    expect(Object.values(quarantine)).toEqual(['[{"kind":"pho']);
  });

  it('has its photos exported', async () => {
    expect(Object.keys((await exportZip()).files)).toContain(
      getPhotoFileName(photo),
    );
  });
});

it('includes the photos of a missing page', async () => {
  const photo = await insertPhoto(stores, projectId);
  services.storage.values.delete(`page/${projectId}/0`);
  ({ stores, services } = await restartApp(services));
  expect(Object.keys((await exportZip()).files)).toContain(
    getPhotoFileName(photo),
  );
});
