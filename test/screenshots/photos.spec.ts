import type { Page } from '@playwright/test';
import {
  clickButton,
  clickDigits,
  openProject,
} from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

function locateNewestThumbnail(page: Page) {
  return page.getByRole('button', { name: /^View photo/ }).first();
}

async function openPhotoMenu(page: Page) {
  await openProject(page, 'North bay');
  await clickButton(page, 'Add Photo');
}

async function takePhoto(page: Page) {
  await openPhotoMenu(page);
  await clickButton(page, 'Take a photo');
}

async function openViewer(page: Page) {
  await openProject(page, 'North bay');
  await locateNewestThumbnail(page).click();
}

/** Without `downloadResult`, a download never finishes. */
function removePhotoFiles(page: Page, downloadResult?: string) {
  return page.evaluate(async (result) => {
    const { photoFiles, services } = window.tilthPreview.stores;
    await services.fileStore.removePath('/documents/photos');
    photoFiles.setDownloader(async () => result ?? new Promise(() => {}));
  }, downloadResult);
}

defineScene('photo-menu', 'garden', openPhotoMenu);

for (const [name, status] of [
  ['photo-denied', 'denied'],
  ['photo-no-camera', 'cameraUnavailable'],
]) {
  defineScene(name, 'garden', async (page) => {
    await page.evaluate((pickerStatus) => {
      window.tilthPreview.stores.services.photoPicker.status = pickerStatus;
    }, status);
    await takePhoto(page);
  });
}

defineScene('photo-save-failed', 'garden', async (page) => {
  await page.evaluate(() => {
    window.tilthPreview.stores.services.fileStore.remainingWriteCount = 3;
  });
  await takePhoto(page);
  await page.getByText('The photo wasn’t saved').waitFor();
});

defineScene('photo-timeline', 'garden', async (page) => {
  await takePhoto(page);
  await page.getByText('Photo added').waitFor();
  await page
    .getByRole('heading', { name: 'Log', exact: true })
    .evaluate((heading) => heading.scrollIntoView());
});

defineScene('photo-timeline-not-uploaded', 'garden', async (page) => {
  await removePhotoFiles(page, 'notUploaded');
  await openProject(page, 'North bay');
  await locateNewestThumbnail(page).scrollIntoViewIfNeeded();
});

defineScene('photo-on-reading', 'garden', async (page) => {
  await clickButton(page, 'Log a reading for North bay');
  await clickDigits(page, '63');
  await clickButton(page, 'Photo');
  await clickButton(page, 'Take a photo');
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
});

defineScene('photo-viewer', 'garden', openViewer);

defineScene('photo-viewer-delete', 'garden', async (page) => {
  await openViewer(page);
  await clickButton(page, 'Delete photo');
});

for (const [name, downloadResult] of [
  ['photo-viewer-downloading', undefined],
  ['photo-viewer-not-uploaded', 'notUploaded'],
  ['photo-viewer-offline', 'unavailable'],
]) {
  defineScene(name, 'garden', async (page) => {
    await removePhotoFiles(page, downloadResult);
    await openViewer(page);
  });
}

defineScene('photo-viewer-deleted', 'garden', async (page) => {
  await openViewer(page);
  await page.evaluate(async () => {
    const { catalog, logs } = window.tilthPreview.stores;
    const project = catalog
      .listEntities('project')
      .find(({ name }) => name === 'North bay');
    const photos = logs
      .getLog(project.id)
      .entries.filter(({ kind }) => kind === 'photo');
    await Promise.all(photos.map((photo) => logs.deleteEntry(photo)));
  });
});
