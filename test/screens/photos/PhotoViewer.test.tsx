import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { SAMPLE_PNG_BYTES } from '../../../dev/fakes/files/samplePng';
import { pressButton } from '../../helpers/actions/userActions';
import {
  insertPhoto,
  insertRemotePhoto,
  writeSyncedRecord,
} from '../../helpers/files';
import { saveHarvest } from '../../helpers/harvest';
import { getDateDaysAgo } from '../../helpers/openStores';
import { renderProjectDetail } from '../../helpers/renderApp';

let stores, services, projectId;

beforeEach(async () => {
  ({ stores, services, projectId } = await renderProjectDetail({
    startedAt: getDateDaysAgo(4),
  }));
});

function addPhoto(reading?: object) {
  return act(() => insertPhoto(stores, projectId, reading));
}

async function openNewestPhoto() {
  const thumbnails = await screen.findAllByRole('button', {
    name: /^View photo/,
  });
  await fireEventAsync.press(thumbnails[0]);
}

async function deleteOpenPhoto() {
  await pressButton('Delete photo');
  await pressButton('Delete');
}

it('captions a photo with its day and its reading', async () => {
  await addPhoto({ tempC: 61, note: 'Steaming' });
  await openNewestPhoto();
  expect(screen.getByText('Day 4')).toBeOnTheScreen();
  expect(screen.getByText('61°C · Steaming')).toBeOnTheScreen();
});

it('moves from the opened photo to the previous one', async () => {
  await addPhoto();
  await addPhoto();
  await openNewestPhoto();
  await pressButton('Previous photo');
  expect(screen.getByText(/1 of 2$/)).toBeOnTheScreen();
});

it('shows the previous photo after a deletion', async () => {
  await addPhoto();
  await addPhoto();
  await addPhoto();
  await openNewestPhoto();
  await deleteOpenPhoto();
  expect(screen.getByText(/2 of 2$/)).toBeOnTheScreen();
});

it('keeps the values of a reading whose photo is deleted', async () => {
  await addPhoto({ tempC: 61 });
  await openNewestPhoto();
  await deleteOpenPhoto();
  expect(
    screen.getByRole('button', { name: /^61°C, Today/ }),
  ).toBeOnTheScreen();
});

it('deletes a reading that held only the deleted photo', async () => {
  await addPhoto({});
  await openNewestPhoto();
  await deleteOpenPhoto();
  expect(await stores.database.repository.loadLog(projectId)).toEqual([]);
});

it('offers no deletion in a finished project', async () => {
  await addPhoto();
  await openNewestPhoto();
  await act(() => saveHarvest(stores, projectId));
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

it('shows a notice when another device deletes the only photo', async () => {
  const { id } = await addPhoto();
  await openNewestPhoto();
  await act(() =>
    writeSyncedRecord(stores, { kind: 'photo', id, projectId, deleted: true }),
  );
  expect(await screen.findByText('This photo is gone')).toBeOnTheScreen();
});

describe('a photo from another device', () => {
  async function openRemotePhoto(downloader) {
    stores.photoFiles.setDownloader(downloader);
    await act(() => insertRemotePhoto(stores, projectId));
    await openNewestPhoto();
  }

  it('shows that it is downloading', async () => {
    await openRemotePhoto(() => new Promise(() => {}));
    expect(screen.getByLabelText('Downloading the photo')).toBeOnTheScreen();
  });

  it('shows that it is not uploaded yet', async () => {
    await openRemotePhoto(async () => 'notUploaded');
    expect(screen.getByText('Not uploaded yet')).toBeOnTheScreen();
  });

  it('appears on retry after a failed download', async () => {
    await openRemotePhoto(() => Promise.reject(new Error('Network Error')));
    stores.photoFiles.setDownloader(async (_photo, targetPath) => {
      await services.fileStore.writeBytes(targetPath, SAMPLE_PNG_BYTES);
      return 'downloaded';
    });
    await pressButton('Try again');
    expect(screen.getByLabelText('Photo of the batch')).toBeOnTheScreen();
  });
});
