import { expect, type Page, test } from '@playwright/test';
import {
  clickButton,
  openApp,
  openProject,
  selectFile,
} from '../helpers/browser/pageActions';

const VIEWPORT_WIDTH = 390;

function openNewestPhoto(page: Page) {
  return page
    .getByRole('button', { name: /^View photo/ })
    .first()
    .click();
}

function locateOpenPhoto(page: Page) {
  return page.getByRole('img', { name: 'Photo of the batch' });
}

async function expectPhotoBounds(page: Page, bounds: object) {
  await expect
    .poll(() => locateOpenPhoto(page).boundingBox())
    .toMatchObject(bounds);
}

async function dragRight(page: Page) {
  await page.mouse.move(10, 400);
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 20 });
  await page.mouse.up();
}

test.beforeEach(({ page }) => openApp(page, 'garden'));

test('a library photo persists across a reload', async ({ page }) => {
  await openProject(page, 'Kitchen bucket');
  const buffer = await page.screenshot();
  await clickButton(page, 'Add Photo');
  await selectFile(page, 'Choose from library', {
    name: 'bucket.png',
    mimeType: 'image/png',
    buffer,
  });
  await page.getByText('Photo added').waitFor();

  await page.reload();
  await openProject(page, 'Kitchen bucket');
  await openNewestPhoto(page);
  await expect(locateOpenPhoto(page)).toHaveJSProperty(
    'naturalWidth',
    VIEWPORT_WIDTH,
  );
});

test.describe('in the viewer', () => {
  test.beforeEach(async ({ page }) => {
    await openProject(page, 'North bay');
    await openNewestPhoto(page);
    await expectPhotoBounds(page, { x: 0, width: VIEWPORT_WIDTH });
  });

  test('a swipe shows the previous photo', async ({ page }) => {
    await dragRight(page);
    await expect(page.getByText('2 of 3')).toBeVisible();
    await expectPhotoBounds(page, { x: 0 });
  });

  test('a drag after a double tap moves the zoomed photo', async ({ page }) => {
    await page.mouse.dblclick(195, 400);
    await expectPhotoBounds(page, { width: 2.5 * VIEWPORT_WIDTH });
    await dragRight(page);
    await expectPhotoBounds(page, { x: 0, width: 2.5 * VIEWPORT_WIDTH });
    await expect(page.getByText('3 of 3')).toBeVisible();
  });

  test('a pinch zooms in', async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.synthesizePinchGesture', {
      x: 195,
      y: 400,
      scaleFactor: 3,
      gestureSourceType: 'touch',
    });
    const { width } = await locateOpenPhoto(page).boundingBox();
    expect(width).toBeGreaterThan(1.5 * VIEWPORT_WIDTH);
  });
});
