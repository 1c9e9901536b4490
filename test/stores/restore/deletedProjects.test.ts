import { HOUR_MS } from '../../../src/domain/calendar';
import {
  buildDeletion,
  buildInsert,
  buildUpsert,
} from '../../../src/storage/RecordWriter';
import { loadPhotos } from '../../helpers/files';
import { openStores } from '../../helpers/openStores';
import {
  createExportedProject,
  exportZip,
  loadUserData,
  restoreZip,
} from '../../helpers/restore';
import {
  disconnectDevices,
  insertReading,
  listProjectNames,
  loadEnvelopes,
  loadLog,
  openSignedInDevice,
  reconnectDevices,
  restartDevice,
  signIn,
  waitForIdle,
} from '../../helpers/syncDevices';

let oldPhone, server, projectId, zip;

function getOnlyProjectId({ stores }) {
  const projectIds = stores.catalog.listIds('project');
  expect(projectIds).toHaveLength(1);
  return projectIds[0];
}

async function loadReadings(device) {
  const log = await loadLog(device, getOnlyProjectId(device));
  return log.filter((entry) => entry.kind === 'reading');
}

async function deleteOnlyProject(device) {
  await device.stores.projects.deleteProject(getOnlyProjectId(device));
  await waitForIdle();
}

async function requestOnlyPhoto(device) {
  const [photo] = await loadPhotos(device.stores, getOnlyProjectId(device));
  return device.stores.photoFiles.requestFile(photo);
}

beforeEach(async () => {
  oldPhone = await openSignedInDevice();
  ({ server } = oldPhone.services);
  ({ projectId, zip } = await createExportedProject(oldPhone));
});

it('copies the phase of a deleted project', async () => {
  const { projects, writer } = oldPhone.stores;
  await writer.saveEdits([
    buildUpsert(
      { kind: 'phase', id: projectId, projectId },
      { phase: 'curing', changedAt: 1 },
    ),
  ]);
  zip = await exportZip(oldPhone);
  await deleteOnlyProject(oldPhone);
  await restoreZip(oldPhone, zip);
  expect(projects.getProject(getOnlyProjectId(oldPhone)).phase).toBe('curing');
});

describe('exports from before and after a project was copied', () => {
  let newerZip, newPhone;

  beforeEach(async () => {
    await deleteOnlyProject(oldPhone);
    await restoreZip(oldPhone, zip);
    await oldPhone.stores.logs.addReading(getOnlyProjectId(oldPhone), {
      takenAt: oldPhone.services.clock.getCurrentTime(),
      tempC: 62,
    });
    newerZip = await exportZip(oldPhone);
    newPhone = await openStores();
  });

  it('merge into one project if the newer is restored first', async () => {
    await restoreZip(newPhone, newerZip);
    await restoreZip(newPhone, zip);
    expect(await loadReadings(newPhone)).toHaveLength(2);
  });

  it('merge into one project if the older is restored first', async () => {
    await restoreZip(newPhone, zip);
    await restoreZip(newPhone, newerZip);
    expect(await loadReadings(newPhone)).toHaveLength(2);
  });
});

describe('a deletion that is known before the restore', () => {
  beforeEach(async () => {
    await deleteOnlyProject(oldPhone);
    await restoreZip(oldPhone, zip);
  });

  it('syncs the copy to another device', async () => {
    const tablet = await openSignedInDevice({ server });
    expect(await loadReadings(tablet)).toMatchObject([{ tempC: 61 }]);
  });

  it('uploads the copied photo', async () => {
    const tablet = await openSignedInDevice({ server });
    expect(await requestOnlyPhoto(tablet)).toBe('present');
  });

  it('links the copied reading to the copied photo', async () => {
    const [photo] = await loadPhotos(
      oldPhone.stores,
      getOnlyProjectId(oldPhone),
    );
    expect(await loadReadings(oldPhone)).toMatchObject([{ photoId: photo.id }]);
  });

  it('changes nothing when the restore is repeated', async () => {
    const expected = await loadUserData(oldPhone);
    await restoreZip(oldPhone, zip);
    expect(await loadUserData(oldPhone)).toEqual(expected);
  });

  it('makes another copy if the first copy is deleted too', async () => {
    await deleteOnlyProject(oldPhone);
    await restoreZip(oldPhone, zip);
    expect(await loadReadings(oldPhone)).toMatchObject([{ tempC: 61 }]);
  });
});

describe('a deletion that is pulled after the restore', () => {
  let newPhone;

  beforeEach(async () => {
    await deleteOnlyProject(oldPhone);
    newPhone = await openStores({ server });
    await restoreZip(newPhone, zip);
  });

  it('syncs a copy to the other device', async () => {
    await signIn(newPhone);
    expect(await loadReadings(oldPhone)).toMatchObject([{ tempC: 61 }]);
  });

  it('uploads the copied photo', async () => {
    await signIn(newPhone);
    expect(await requestOnlyPhoto(oldPhone)).toBe('present');
  });

  it('reports no discarded change', async () => {
    await signIn(newPhone);
    expect(newPhone.stores.sync.discardedChanges).toEqual([]);
  });

  it('makes the copy after a restart', async () => {
    await signIn(await restartDevice(newPhone));
    expect(listProjectNames(oldPhone)).toEqual(['North bay']);
  });

  it('includes a reading that was logged after the restore', async () => {
    await insertReading(newPhone, projectId, { tempC: 48 });
    await signIn(newPhone);
    expect(await loadReadings(oldPhone)).toMatchObject([
      { tempC: 61 },
      { tempC: 48 },
    ]);
  });

  it('includes a reading that is logged while the photos are copied', async () => {
    const { clock, fileStore } = newPhone.services;
    jest
      .spyOn(fileStore, 'copyFile')
      .mockImplementationOnce(async (...paths) => {
        await insertReading(newPhone, projectId, { tempC: 48 });
        await fileStore.copyFile(...paths);
      });
    await signIn(newPhone);
    await waitForIdle();
    clock.advanceTime(HOUR_MS);
    await waitForIdle();
    expect(await loadReadings(oldPhone)).toMatchObject([
      { tempC: 61 },
      { tempC: 48 },
    ]);
  });

  it('shares one copy with a device that restored the same export', async () => {
    await restoreZip(oldPhone, zip);
    const expected = await loadEnvelopes(oldPhone);
    await signIn(newPhone);
    expect(await loadEnvelopes(newPhone)).toEqual(expected);
  });

  it.each([1, 1000])(
    'survives the deletion of an earlier copy, at %d records a page',
    async (pageSize) => {
      await restoreZip(oldPhone, zip);
      await deleteOnlyProject(oldPhone);
      server.pageSize = pageSize;
      await signIn(newPhone);
      expect(await loadReadings(oldPhone)).toMatchObject([{ tempC: 61 }]);
    },
  );

  it('lets the other device delete the copy once it has synced', async () => {
    await signIn(newPhone);
    await deleteOnlyProject(oldPhone);
    expect(listProjectNames(newPhone)).toEqual([]);
  });

  it('copies a deleted recipe', async () => {
    const { catalog, writer } = oldPhone.stores;
    const recipe = { name: 'Autumn mix', items: [], createdAt: 1 };
    const insert = buildInsert('recipe', recipe);
    await writer.saveEdits([insert]);
    zip = await exportZip(oldPhone);
    await writer.saveEdits([buildDeletion(insert)]);
    await restoreZip(newPhone, zip);
    await signIn(newPhone);
    expect(catalog.listEntities('recipe')).toMatchObject([recipe]);
  });
});

describe.each(['storage', 'fileStore'])(
  'a pull that %s interrupts',
  (serviceName) => {
    it.each([0, 1, 2, 3, 4, 5])(
      'keeps the project and its photo after %d writes',
      async (writeCount) => {
        await deleteOnlyProject(oldPhone);
        const tablet = await openSignedInDevice({ server });
        disconnectDevices(tablet);
        ({ zip } = await createExportedProject(oldPhone));
        await deleteOnlyProject(oldPhone);
        await restoreZip(tablet, zip);

        tablet.services[serviceName].remainingWriteCount = writeCount;
        await reconnectDevices(tablet);
        tablet.services.fileStore.remainingWriteCount = Infinity;
        await restartDevice(tablet);

        expect(await requestOnlyPhoto(oldPhone)).toBe('present');
      },
    );
  },
);
