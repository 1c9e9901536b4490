import { autorun } from 'mobx';
import {
  createNetworkError,
  createServerError,
} from '../../dev/fakes/sync/serverErrors';
import type { Photo } from '../../src/domain/log/logEntry';
import { getPhotoPath } from '../../src/domain/photos/photoPaths';
import {
  type Device,
  disconnectDevices,
  insertPhoto,
  insertReading,
  loadLog,
  openDevicePair,
  reconnectDevices,
  restartDevice,
  waitForIdle,
} from '../helpers/syncDevices';

function readPhotoBytes({ services: { fileStore } }: Device, photo: Photo) {
  return fileStore.readBytes(getPhotoPath(fileStore.documentDirectory, photo));
}

test('an uploaded photo stores its cloudRef', async () => {
  const { phone, projectId } = await openDevicePair();

  const photo = await insertPhoto(phone, projectId);

  expect(photo).toMatchObject({
    uploadState: 'done',
    cloudRef: `/media/${photo.id}`,
  });
});

test('a photo’s record is pushed without its local fields', async () => {
  const { phone, account, projectId } = await openDevicePair();

  const photo = await insertPhoto(phone, projectId);

  expect(account.records).toContainEqual(
    expect.objectContaining({ id: photo.id }),
  );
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

test('a photo that keeps timing out does not block a later one', async () => {
  const { phone, account, projectId } = await openDevicePair();
  const { api, clock } = phone.services;
  disconnectDevices(phone);
  const failingPhoto = await insertPhoto(phone, projectId);
  const laterPhoto = await insertPhoto(phone, projectId);
  const uploadPhoto = api.uploadPhoto.bind(api);
  api.uploadPhoto = (token, photoId, file) =>
    photoId === failingPhoto.id
      ? Promise.reject(createNetworkError())
      : uploadPhoto(token, photoId, file);
  await reconnectDevices(phone);

  clock.advanceTime(60_000);
  await waitForIdle();

  expect([...account.media.keys()]).toEqual([laterPhoto.id]);
});

test('a pending upload survives the loss of its record’s page', async () => {
  const { phone, account, projectId } = await openDevicePair();
  phone.services.api.errors.uploadPhoto = createNetworkError();
  const photo = await insertPhoto(phone, projectId);
  phone.services.storage.values.delete(`page/${projectId}/0`);

  await restartDevice(phone);

  expect(account.media.has(photo.id)).toBe(true);
});
