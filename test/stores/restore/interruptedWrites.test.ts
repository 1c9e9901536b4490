import {
  createExportedProject,
  exportZip,
  loadUserData,
  restoreZip,
  selectZip,
} from '../../helpers/export/restore';
import { restartApp } from '../../helpers/files';
import { openStores } from '../../helpers/openStores';
import { buildReadingInserts } from '../../helpers/storedProject';
import { waitForIdle } from '../../helpers/syncDevices';

const NO_DATA = { records: {}, photos: {} };

let oldPhone, projectId, zip;

beforeEach(async () => {
  ({ device: oldPhone } = await createExportedProject());
  ({ projectId, zip } = await createExportedProject(oldPhone));
});

/** Returns one phone for each write of `serviceName` at which a restore can fail. */
async function interruptEachWrite(serviceName, { isTerminated = false } = {}) {
  const phones = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const phone = await openStores();
    await waitForIdle();
    phone.services.fileStore.countsRemovalsAsWrites = isTerminated;
    phone.services[serviceName].remainingWriteCount = writeCount;
    await selectZip(phone, zip);
    await phone.stores.restore.applyExport();
    if (phone.stores.restore.state.status === 'restored') {
      expect(phones.length).toBeGreaterThan(1);
      return phones;
    }
    phones.push(phone);
  }
}

describe.each(['storage', 'fileStore'])(
  'a failure at each write of %s',
  (serviceName) => {
    it('leaves no record and no photo', async () => {
      for (const phone of await interruptEachWrite(serviceName)) {
        expect(await loadUserData(phone)).toEqual(NO_DATA);
      }
    });

    it('leaves no record and no photo after a restart', async () => {
      for (const { services } of await interruptEachWrite(serviceName, {
        isTerminated: true,
      })) {
        expect(await loadUserData(await restartApp(services))).toEqual(NO_DATA);
      }
    });

    it('does not prevent a complete restore after a restart', async () => {
      const expected = await loadUserData(oldPhone);
      for (const { services } of await interruptEachWrite(serviceName, {
        isTerminated: true,
      })) {
        const phone = await restartApp(services);
        await restoreZip(phone, zip);
        expect(await loadUserData(phone)).toEqual(expected);
      }
    });
  },
);

it('is atomic when the pages need several storage calls', async () => {
  await oldPhone.stores.writer.saveEdits(
    buildReadingInserts(projectId, 41_000),
  );
  zip = await exportZip(oldPhone);
  for (const { services } of await interruptEachWrite('storage')) {
    expect(await loadUserData(await restartApp(services))).toEqual(NO_DATA);
  }
}, 120_000);

it('undoes a restore that is cancelled while photos are copied', async () => {
  const phone = await openStores();
  const { restore } = phone.stores;
  const { fileStore } = phone.services;
  await selectZip(phone, zip);
  jest.spyOn(fileStore, 'moveFile').mockImplementationOnce((...paths) => {
    restore.cancelStep();
    return fileStore.moveFile(...paths);
  });
  await restore.applyExport();
  expect(await loadUserData(phone)).toEqual(NO_DATA);
});
