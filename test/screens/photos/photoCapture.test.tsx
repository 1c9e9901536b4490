import { act, screen } from '@testing-library/react-native';
import { getPhotoPath } from '../../../src/domain/photos/photoPaths';
import { pressButton, typeOnKeypad } from '../../helpers/actions/userActions';
import { insertPhoto, loadPhotos } from '../../helpers/files';
import { renderProjectDetail } from '../../helpers/renderApp';
import { waitForIdle } from '../../helpers/syncDevices';

let app;

beforeEach(async () => {
  app = await renderProjectDetail();
});

function listThumbnails() {
  return screen.queryAllByRole('button', { name: /^View photo/ });
}

async function listFilePaths() {
  await act(waitForIdle);
  return app.services.fileStore.listFilePaths();
}

async function addPhoto(sourceLabel = 'Take a photo') {
  await pressButton('Add Photo');
  await pressButton(sourceLabel);
}

describe('Add Photo', () => {
  it.each([
    ['Take a photo', 'camera'],
    ['Choose from library', 'library'],
  ])('"%s" adds a photo from the %s to the timeline', async (label, source) => {
    await addPhoto(label);
    expect(app.services.photoPicker.requestedSources).toEqual([source]);
    expect(listThumbnails()).toHaveLength(1);
  });

  it('keeps one file, in the document directory', async () => {
    await addPhoto();
    const [photo] = await loadPhotos(app.stores, app.projectId);
    expect(await listFilePaths()).toEqual([getPhotoPath('/documents', photo)]);
  });

  it('removes the file on Undo', async () => {
    await addPhoto();
    await pressButton('Undo');
    expect(await listFilePaths()).toEqual([]);
  });

  it('stores no record or file if the picker is cancelled', async () => {
    app.services.photoPicker.status = 'cancelled';
    await addPhoto();
    expect(listThumbnails()).toEqual([]);
    expect(await listFilePaths()).toEqual([]);
  });

  it('explains a denied permission', async () => {
    app.services.photoPicker.status = 'denied';
    await addPhoto();

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('links to the system settings after a denial', async () => {
    app.services.photoPicker.status = 'denied';
    await addPhoto();
    await pressButton('Open Settings');

    expect(app.services.lifecycle.systemSettingsOpenCount).toBe(1);
  });

  it.each([
    ['cameraUnavailable', /camera isn’t available/],
    ['unsupported', /can’t use that picture/],
  ])('explains the result %s', async (status, expectedText) => {
    app.services.photoPicker.status = status;
    await addPhoto();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('refuses a picture that is too large to upload', async () => {
    app.services.photoPicker.bytes = new Uint8Array(10_000_001);
    await addPhoto();
    expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(await listFilePaths()).toEqual([]);
  });

  it('keeps the photo for a retry after a failed save', async () => {
    app.services.storage.remainingWriteCount = 0;
    await addPhoto();
    app.services.storage.remainingWriteCount = Infinity;
    await pressButton('Try again');
    expect(listThumbnails()).toHaveLength(1);
  });
});

describe('a photo on a new reading', () => {
  beforeEach(async () => {
    await pressButton('Log Reading');
    await pressButton('Photo');
    await pressButton('Take a photo');
  });

  it('appears on the reading and has no row of its own', async () => {
    await typeOnKeypad('61');
    await pressButton('Save');
    expect(listThumbnails()).toHaveLength(1);
    expect(screen.queryByText('Photo')).toBeNull();
  });

  it('is enough to save the reading', async () => {
    await pressButton('Save');
    expect(screen.getByText('Reading saved for North bay')).toBeOnTheScreen();
  });

  it('is removed when the form is discarded', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    expect(await listFilePaths()).toEqual([]);
  });

  it('is removed when the reading is undone', async () => {
    await pressButton('Save');
    await pressButton('Undo');
    expect(await listFilePaths()).toEqual([]);
  });

  it('stays in the form after a failed save', async () => {
    app.services.fileStore.remainingWriteCount = 0;
    await pressButton('Save');
    await screen.findByText(/couldn’t save this/);
    app.services.fileStore.remainingWriteCount = Infinity;
    await pressButton('Save');
    expect(listThumbnails()).toHaveLength(1);
  });
});

describe('a photo on a stored reading', () => {
  let storedPath;

  beforeEach(async () => {
    const photo = await act(() =>
      insertPhoto(app.stores, app.projectId, { tempC: 61 }),
    );
    storedPath = getPhotoPath('/documents', photo);
    await pressButton(/^61°C, Today/);
  });

  it('is unchanged by an edit of another field', async () => {
    await typeOnKeypad('.5');
    await pressButton('Save');
    expect(await listFilePaths()).toEqual([storedPath]);
  });

  it('can be replaced', async () => {
    await pressButton('Change photo');
    await pressButton('Choose from library');
    await pressButton('Save');
    expect(await listFilePaths()).toEqual([
      expect.not.stringContaining(storedPath),
    ]);
    expect(listThumbnails()).toHaveLength(1);
  });

  it('can be removed', async () => {
    await pressButton('Change photo');
    await pressButton('Remove photo');
    await pressButton('Save');
    expect(await listFilePaths()).toEqual([]);
  });

  it('is deleted with the reading', async () => {
    await pressButton('Delete reading and its photo');
    await pressButton('Delete');
    expect(await listFilePaths()).toEqual([]);
  });
});
