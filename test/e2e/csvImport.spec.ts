import { expect, test } from '@playwright/test';
import { buildLoggerCsv } from '../../dev/samples/buildLoggerCsv';
import { DAY_MS } from '../../src/domain/calendar';
import { openImportScreen, selectCsvFile } from '../helpers/browser/csvImport';
import {
  clickButton,
  openApp,
  openProject,
} from '../helpers/browser/pageActions';

test.beforeEach(async ({ page }) => {
  await openApp(page, 'garden');
  await openProject(page, 'North bay');
  await openImportScreen(page);
});

test('an import can be undone after a reload', async ({ page }) => {
  await selectCsvFile(
    page,
    'logger.csv',
    buildLoggerCsv(120, Date.now() - DAY_MS),
  );
  await clickButton(page, 'Import 120 readings');
  await page.getByText('120 readings imported').last().waitFor();

  await page.reload();
  await openProject(page, 'North bay');
  await openImportScreen(page);
  await clickButton(page, 'Undo the import of logger.csv');
  await clickButton(page, 'Remove');
  await expect(page.getByText('Earlier imports')).toBeHidden();
});

test('a large file can be cancelled while it is read', async ({ page }) => {
  await selectCsvFile(page, 'logger.csv', buildLoggerCsv(500_000, Date.now()));
  await page.getByRole('progressbar', { name: 'Import progress' }).waitFor();
  await page.getByRole('button', { name: 'Cancel' }).dispatchEvent('click');
  await expect(page.getByText('Bring in a CSV file')).toBeVisible();
});
