import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { SampleName } from '../../../dev/preview/previewControls';

const DOWNLOAD_TIMEOUT_MS = 90_000;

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

/** Opens the screen's "More actions" menu, and clicks the item `name`. */
export async function selectMenuItem(page: Page, name: string | RegExp) {
  await clickButton(page, 'More actions');
  await clickButton(page, name);
}

/** Starts at the project list and ends at the new project's detail screen. */
export async function submitProjectForm(page: Page, name: string) {
  await clickButton(page, 'New batch');
  await page.getByLabel('Name').fill(name);
  await clickButton(page, 'Save');
}

export function dismissSnackbar(page: Page) {
  return page.evaluate(() =>
    window.tilthPreview.stores.feedback.dismissMessage(),
  );
}

/** Passes `file` to the file chooser that the button `buttonName` opens. */
export async function selectFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const pendingChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  const chooser = await pendingChooser;
  await chooser.setFiles(file);
}

/** Returns the bytes of the download that the button `buttonName` starts. */
export async function downloadFile(page: Page, buttonName: string) {
  const pendingDownload = page.waitForEvent('download', {
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await clickButton(page, buttonName);
  const download = await pendingDownload;
  return readFile(await download.path());
}
