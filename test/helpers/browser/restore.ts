import type { Page } from '@playwright/test';
import { clickButton, downloadFile, selectFile } from './pageActions';

/** Starts and ends on Settings. */
export async function downloadExport(page: Page) {
  await clickButton(page, /^Export,/);
  const zip = await downloadFile(page, 'Export everything');
  await clickButton(page, 'Done');
  return zip;
}

/** Starts on Settings. */
export async function selectExportFile(page: Page, bytes: Uint8Array) {
  await clickButton(page, /^Restore,/);
  await selectFile(page, 'Choose a file', {
    name: 'tilth-export.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });
}
