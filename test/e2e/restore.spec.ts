import { expect, type Page, test } from '@playwright/test';
import { unzipSync, zipSync } from 'fflate';
import { clickButton, openApp } from '../helpers/browser/pageActions';
import { selectExportFile, downloadExport } from '../helpers/browser/restore';
import { openExportZip } from '../helpers/export/openExportZip';

async function exportData(page: Page) {
  await clickButton(page, 'Settings');
  const zip = await downloadExport(page);
  const { files, records } = openExportZip(zip);
  const photos = Object.entries(files)
    .filter(([name]) => name.startsWith('photos/'))
    .map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]);
  const keyedRecords = records.map((record) => [
    `${record.kind}/${record.id}`,
    record,
  ]);
  return { zip, content: Object.fromEntries([...keyedRecords, ...photos]) };
}

test('a compressed export restores the same records and photos on a new device', async ({
  page,
  browser,
}) => {
  await openApp(page, 'garden');
  const expected = await exportData(page);
  const targetDevice = await browser.newPage();
  await openApp(targetDevice);

  await clickButton(targetDevice, 'Settings');
  await selectExportFile(targetDevice, zipSync(unzipSync(expected.zip)));
  await clickButton(targetDevice, 'Restore this export');
  await clickButton(targetDevice, 'See my batches');
  await targetDevice.reload();

  expect((await exportData(targetDevice)).content).toEqual(expected.content);
  await targetDevice.close();
});
