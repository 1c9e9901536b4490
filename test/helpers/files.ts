import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { listPhotos } from '../../src/domain/photos/photoEntries';
import type { StoredRecord } from '../../src/storage/storedRecord';
import type { AppStores } from '../../src/stores/createAppStores';
import { LAUNCH_CLEANUP_DELAY_MS } from '../../src/stores/files/startFileCleanup';
import { openStores } from './openStores';
import { waitForIdle } from './syncDevices';

export async function loadPhotos(stores: AppStores, projectId: string) {
  return listPhotos(await stores.database.repository.loadLog(projectId));
}

/** With `reading`, attaches the photo to a new reading. Returns the newest photo. */
export async function insertPhoto(
  stores: AppStores,
  projectId: string,
  reading?: object,
) {
  const { draft } = await stores.photos.selectPhoto('camera');
  if (reading) {
    const takenAt = stores.services.clock.getCurrentTime();
    await stores.photos.addReading(projectId, {
      reading: { takenAt, ...reading },
      photo: draft,
      isTurned: false,
    });
  } else {
    await stores.photos.addPhoto(projectId, draft);
  }
  await stores.photos.discardDraft(draft);
  return (await loadPhotos(stores, projectId)).at(-1);
}

/** Stores a record as if it had been pulled from the server. */
export function writeSyncedRecord(
  stores: AppStores,
  fields: Partial<StoredRecord>,
) {
  const record = {
    updatedAt: stores.services.clock.getCurrentTime(),
    deleted: false,
    body: null,
    syncState: 'synced',
    ...fields,
  };
  return stores.database.repository.writeRecords(
    'sync',
    [record],
    () => record,
  );
}

/** Stores the record of a photo whose file is on another device. */
export async function insertRemotePhoto(
  stores: AppStores,
  projectId: string,
  id = 'remote-photo',
) {
  const takenAt = stores.services.clock.getCurrentTime();
  const body = { takenAt, fileExtension: 'png', byteCount: 70 };
  await writeSyncedRecord(stores, { kind: 'photo', id, projectId, body });
  return (await loadPhotos(stores, projectId)).find((photo) => photo.id === id);
}

/** Ends any simulated failure, opens the same data and runs the cleanup. */
export async function restartApp({ storage, fileStore }: FakeServices) {
  await waitForIdle();
  storage.remainingWriteCount = Infinity;
  fileStore.remainingWriteCount = Infinity;
  const app = await openStores({ storage, fileStore });
  app.services.clock.advanceTime(LAUNCH_CLEANUP_DELAY_MS);
  await waitForIdle();
  return app;
}
