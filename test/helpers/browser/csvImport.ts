import type { Page } from '@playwright/test';
import { selectFile, selectMenuItem } from './pageActions';

/** Starts at a project's detail screen. */
export async function openImportScreen(page: Page) {
  await selectMenuItem(page, 'Import readings');
}

export async function selectCsvFile(page: Page, name: string, text: string) {
  await selectFile(page, 'Choose a file', {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}
