import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { clickButton } from './pageActions';

/** Starts and ends on Settings. */
export async function downloadExport(page: Page) {
  await clickButton(page, /^Export,/);
  const pendingDownload = page.waitForEvent('download');
  await clickButton(page, 'Export everything');
  const download = await pendingDownload;
  await clickButton(page, 'Done');
  return readFile(await download.path());
}

/** Starts on Settings. */
export async function chooseExport(page: Page, bytes: Uint8Array) {
  await clickButton(page, /^Restore,/);
  const pendingChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  const chooser = await pendingChooser;
  await chooser.setFiles({
    name: 'tilth-export.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });
}
