import { expect, type Page, test } from '@playwright/test';
import { unzipSync, zipSync } from 'fflate';
import { clickButton, openApp } from '../helpers/browser/pageActions';
import { chooseExport, downloadExport } from '../helpers/browser/restore';
import { openExportZip } from '../helpers/openExportZip';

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

test('a compressed export gives a new phone the same records and photos', async ({
  page,
  browser,
}) => {
  await openApp(page, 'garden');
  const expected = await exportData(page);
  const newPhone = await browser.newPage();
  await openApp(newPhone);

  await clickButton(newPhone, 'Settings');
  await chooseExport(newPhone, zipSync(unzipSync(expected.zip)));
  await clickButton(newPhone, 'Restore this export');
  await clickButton(newPhone, 'See my batches');
  await newPhone.reload();

  expect((await exportData(newPhone)).content).toEqual(expected.content);
  await newPhone.close();
});
