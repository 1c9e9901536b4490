import type { Page } from '@playwright/test';
import { clickButton } from './pageActions';

/** Starts at a project's detail screen. */
export async function openImportScreen(page: Page) {
  await clickButton(page, 'More actions');
  await clickButton(page, 'Import readings');
}

export async function selectCsvFile(page: Page, name: string, text: string) {
  const pendingChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  const chooser = await pendingChooser;
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
}
