import fc from 'fast-check';
import { UserFacingError } from '../../../src/domain/errors';
import { getPhotoPath } from '../../../src/domain/photos/photoPaths';
import {
  exportZip,
  loadUserData,
  omitTombstones,
  restoreZip,
} from '../../helpers/export/restore';
import { insertProject, openStores } from '../../helpers/openStores';
import { insertPhoto } from '../../helpers/syncDevices';
import { saveRandomEdit } from '../../sync/simulation/saveRandomEdit';
import { SeededRandom } from '../../sync/simulation/SeededRandom';

const historyArbitrary = fc.record({
  seed: fc.nat(),
  editCount: fc.nat({ max: 80 }),
  note: fc.string({ unit: 'binary' }),
  photoBytes: fc.uint8Array({ minLength: 1 }),
});

async function openDeviceWithHistory({ seed, editCount, note, photoBytes }) {
  const device = await openStores();
  const { clock, fileStore } = device.services;
  const photo = await insertPhoto(
    device,
    await insertProject(device.stores, { note }),
  );
  await fileStore.writeBytes(
    getPhotoPath(fileStore.documentDirectory, photo),
    photoBytes,
  );
  const random = new SeededRandom(seed);
  for (let index = 0; index < editCount; index += 1) {
    clock.advanceTime(random.getInteger(60_000));
    await saveRandomEdit(device, random).catch((error) => {
      // A finished project refuses most edits.
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
    });
  }
  return device;
}

it('gives an empty phone the exported records and photo bytes', async () => {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const oldPhone = await openDeviceWithHistory(history);
    const newPhone = await openStores();

    await restoreZip(newPhone, await exportZip(oldPhone));

    expect(await loadUserData(newPhone)).toEqual(
      omitTombstones(await loadUserData(oldPhone)),
    );
  });
  await fc.assert(property, { seed: 20270515, numRuns: 50 });
});
