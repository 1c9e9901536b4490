import { buildUpsert } from '../../../src/storage/RecordWriter';
import {
  createExportedProject,
  exportZip,
  loadUserData,
  restoreZip,
} from '../../helpers/export/restore';
import { loadPhotos } from '../../helpers/files';
import { openStores } from '../../helpers/openStores';
import { openSignedInDevice } from '../../helpers/syncDevices';
import {
  deleteOnlyProject,
  getOnlyProjectId,
  loadReadings,
  requestOnlyPhoto,
} from './onlyProject';

let oldPhone, server, projectId, zip;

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
