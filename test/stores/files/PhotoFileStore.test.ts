import { autorun } from 'mobx';
import { SAMPLE_PNG_BYTES } from '../../../dev/fakes/files/samplePng';
import { getPhotoPath } from '../../../src/domain/photos/photoPaths';
import { insertPhoto, insertRemotePhoto } from '../../helpers/files';
import { insertProject, openStores } from '../../helpers/openStores';
import { waitForIdle } from '../../helpers/syncDevices';

let stores, services, projectId, remotePhoto, downloadPhoto;

async function writeDownload(_photo, targetPath) {
  await services.fileStore.writeBytes(targetPath, SAMPLE_PNG_BYTES);
  return 'downloaded';
}

beforeEach(async () => {
  ({ stores, services } = await openStores());
  projectId = await insertProject(stores);
  remotePhoto = await insertRemotePhoto(stores, projectId);
  downloadPhoto = jest.fn(writeDownload);
  stores.photoFiles.setDownloader(downloadPhoto);
});

it('uses a local file without a download', async () => {
  services.clock.advanceTime(1000);
  const photo = await insertPhoto(stores, projectId);
  expect(await stores.photoFiles.requestFile(photo)).toBe('present');
  expect(downloadPhoto).not.toHaveBeenCalled();
});

it('moves a download to the path of its photo', async () => {
  await stores.photoFiles.requestFile(remotePhoto);
  expect(services.fileStore.listFilePaths()).toEqual([
    getPhotoPath('/documents', remotePhoto),
  ]);
});

it('downloads once for concurrent requests', async () => {
  await Promise.all([
    stores.photoFiles.requestFile(remotePhoto),
    stores.photoFiles.requestFile(remotePhoto),
  ]);
  expect(downloadPhoto).toHaveBeenCalledTimes(1);
});

it('removes the partial file of a failed download', async () => {
  downloadPhoto.mockImplementation(async (photo, targetPath) => {
    await writeDownload(photo, targetPath);
    throw new Error('Connection reset');
  });
  await stores.photoFiles.requestFile(remotePhoto);
  expect(services.fileStore.listFilePaths()).toEqual([]);
});

it('keeps no file of a photo that is deleted during its download', async () => {
  downloadPhoto.mockImplementation(async (photo, targetPath) => {
    await stores.logs.deleteEntry(photo);
    return writeDownload(photo, targetPath);
  });
  await stores.photoFiles.requestFile(remotePhoto);
  expect(services.fileStore.listFilePaths()).toEqual([]);
});

describe('retryDownloads', () => {
  let stopObserving;

  beforeEach(async () => {
    downloadPhoto.mockResolvedValueOnce('notUploaded');
    stopObserving = autorun(() => stores.photoFiles.getStatus(remotePhoto));
    await waitForIdle();
  });

  it('downloads an observed photo', async () => {
    stores.photoFiles.retryDownloads();
    await waitForIdle();
    expect(stores.photoFiles.getStatus(remotePhoto)).toBe('present');
  });

  it('skips a photo that is no longer observed', async () => {
    stopObserving();
    stores.photoFiles.retryDownloads();
    await waitForIdle();
    expect(downloadPhoto).toHaveBeenCalledTimes(1);
  });
});

it('repeats a download that was in flight when a retry was requested', async () => {
  downloadPhoto.mockImplementationOnce(async () => {
    stores.photoFiles.retryDownloads();
    return 'notUploaded';
  });
  autorun(() => stores.photoFiles.getStatus(remotePhoto));
  await waitForIdle();
  expect(stores.photoFiles.getStatus(remotePhoto)).toBe('present');
});
