import { HOUR_MS } from '../../../src/domain/calendar';
import { buildDeletion, buildInsert } from '../../../src/storage/RecordWriter';
import {
  createExportedProject,
  exportZip,
  restoreZip,
} from '../../helpers/export/restore';
import { openStores } from '../../helpers/openStores';
import {
  disconnectDevices,
  insertReading,
  listProjectNames,
  loadEnvelopes,
  openSignedInDevice,
  reconnectDevices,
  restartDevice,
  signIn,
  waitForIdle,
} from '../../helpers/syncDevices';
import {
  deleteOnlyProject,
  loadReadings,
  requestOnlyPhoto,
} from './onlyProject';

let oldPhone, server, projectId, zip;

beforeEach(async () => {
  oldPhone = await openSignedInDevice();
  ({ server } = oldPhone.services);
  ({ projectId, zip } = await createExportedProject(oldPhone));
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
