import { autorun } from 'mobx';
import { createServerError } from '../../dev/fakes/sync/serverErrors';
import type { Photo } from '../../src/domain/log/logEntry';
import { getPhotoPath } from '../../src/domain/photos/photoPaths';
import {
  type Device,
  insertPhoto,
  insertReading,
  loadLog,
  openDevicePair,
  reconnectDevices,
  waitForIdle,
} from '../helpers/syncDevices';

function readPhotoBytes({ services: { fileStore } }: Device, photo: Photo) {
  return fileStore.readBytes(getPhotoPath(fileStore.documentDirectory, photo));
}

test('a photo’s record is pushed before its file, without local fields', async () => {
  const { phone, account, projectId } = await openDevicePair();

  const photo = await insertPhoto(phone, projectId);

  expect(photo).toMatchObject({
    uploadState: 'done',
    cloudRef: `/media/${photo.id}`,
  });
  expect(JSON.stringify(account.records)).not.toMatch(
    /uploadState|cloudRef|photos\//,
  );
});

test('another device downloads the file only when it is requested', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  const photo = await insertPhoto(phone, projectId);
  expect(tablet.services.api.countRequests('downloadPhoto')).toBe(0);

  await tablet.stores.photoFiles.requestFile(photo);

  expect(await readPhotoBytes(tablet, photo)).toEqual(
    await readPhotoBytes(phone, photo),
  );
});

test('a displayed photo is downloaded once its delayed upload succeeds', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  jest
    .spyOn(phone.services.api, 'uploadPhoto')
    .mockRejectedValueOnce(createServerError('internalError'));
  const photo = await insertPhoto(phone, projectId);
  const { photoFiles } = tablet.stores;
  autorun(() => photoFiles.getStatus(photo));
  await waitForIdle();
  expect(photoFiles.getStatus(photo)).toBe('notUploaded');

  phone.services.clock.advanceTime(2000);
  await waitForIdle();

  expect(photoFiles.getStatus(photo)).toBe('present');
});

test('records still sync while an upload keeps failing', async () => {
  const { phone, tablet, projectId } = await openDevicePair();
  phone.services.api.errors.uploadPhoto = createServerError('internalError');
  await insertPhoto(phone, projectId);

  await insertReading(phone, projectId);

  expect(await loadLog(tablet, projectId)).toHaveLength(2);
  expect(phone.stores.sync.outbox.pendingUploadCount).toBe(1);
});

test('a refused upload fails with the server’s message until Retry', async () => {
  const { phone, account, projectId } = await openDevicePair();
  const error = createServerError('storageFull');
  jest.spyOn(phone.services.api, 'uploadPhoto').mockRejectedValueOnce(error);
  const photo = await insertPhoto(phone, projectId);
  expect(photo).toMatchObject({
    uploadState: 'failed',
    syncError: error.message,
  });

  await phone.stores.sync.retryRecords([photo]);

  expect(account.media.has(photo.id)).toBe(true);
});

test('after a server restore, the device that has the file uploads it again', async () => {
  const { phone, tablet, account, projectId } = await openDevicePair();
  const backup = account.createBackup();
  const photo = await insertPhoto(phone, projectId);
  account.restoreBackup(backup);

  await reconnectDevices(tablet, phone);

  expect(account.media.has(photo.id)).toBe(true);
  expect(tablet.stores.sync.outbox.pendingUploadCount).toBe(0);
});
