import type { Page } from '@playwright/test';
import type { SampleName } from '../../../dev/preview/previewControls';

/** Opens the app without the preview's phone frame. */
export async function openApp(page: Page, sample?: SampleName) {
  await page.addInitScript(() =>
    localStorage.setItem('isNotificationPermissionGranted', 'true'),
  );
  await page.goto('/app.html');
  await page.getByRole('heading', { name: 'Batches' }).waitFor();
  if (sample) {
    await page.evaluate((name) => window.tilthPreview.loadSample(name), sample);
  }
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function clickOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).click();
}

/** Starts at the project list. */
export function openProject(page: Page, name: string) {
  return page.getByRole('button').getByText(name, { exact: true }).click();
}

export async function clickDigits(page: Page, digits: string) {
  for (const digit of digits) {
    await clickButton(page, digit);
  }
}
