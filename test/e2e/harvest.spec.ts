import { expect, type Page, test } from '@playwright/test';
import { bannerPalette } from '../../src/theme/palettes';
import {
  fillHarvestForm,
  insertFinishedBokashi,
  openCelebration,
  openRunSummary,
} from '../helpers/browser/harvest';
import {
  clickButton,
  downloadFile,
  openApp,
} from '../helpers/browser/pageActions';

/** Decodes `png` in the browser, and counts the pixels of `hexColor`. */
function decodePng(page: Page, png: Buffer, hexColor: string) {
  expect(png.toString('ascii', 1, 4)).toBe('PNG');
  return page.evaluate(
    async ({ base64, expectedRgba }) => {
      const response = await fetch(`data:image/png;base64,${base64}`);
      const bitmap = await createImageBitmap(await response.blob());
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const pixels = new DataView(
        context.getImageData(0, 0, width, height).data.buffer,
      );
      let matchingPixelCount = 0;
      for (let offset = 0; offset < pixels.byteLength; offset += 4) {
        matchingPixelCount += Number(pixels.getUint32(offset) === expectedRgba);
      }
      return { width, matchingPixelCount };
    },
    {
      base64: png.toString('base64'),
      expectedRgba: parseInt(`${hexColor.slice(1)}FF`, 16),
    },
  );
}

test('a harvest ends in a shared PNG with the temperature curve', async ({
  page,
}) => {
  await openApp(page, 'garden');
  await fillHarvestForm(page, 'North bay');
  await clickButton(page, 'Finish batch');

  const image = await decodePng(
    page,
    await downloadFile(page, 'Share as image'),
    bannerPalette.primaryAction,
  );

  expect(image.width).toBeGreaterThan(1000);
  expect(image.matchingPixelCount).toBeGreaterThan(2000);
});

test('the PNG of a project without temperatures or photos shows its phases', async ({
  page,
}) => {
  await openApp(page);
  await insertFinishedBokashi(page, 'Kitchen bucket');
  await openRunSummary(page, 'Kitchen bucket');

  const image = await decodePng(
    page,
    await downloadFile(page, 'Share as image'),
    bannerPalette.bokashi,
  );

  expect(image.matchingPixelCount).toBeGreaterThan(2000);
});

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 1],
  ['reduce', 0],
] as const) {
  test(`the celebration has ${expectedCount} particle layers with reduced motion "${reducedMotion}"`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openApp(page, 'garden');
    await fillHarvestForm(page, 'North bay');
    await openCelebration(page);

    await expect(
      page.getByText(/went from scraps to soil/).locator('..'),
    ).toHaveCSS('opacity', '1');
    await expect(page.getByTestId('leaf-particles')).toHaveCount(expectedCount);
  });
}
