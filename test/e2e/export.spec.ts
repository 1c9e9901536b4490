import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { clickButton, openApp } from '../helpers/browser/pageActions';
import { openExportZip } from '../helpers/openExportZip';

test('the downloaded zip holds every project, reading and photo', async ({
  page,
}) => {
  await openApp(page, 'garden');
  const expected = await page.evaluate(
    () => window.tilthPreview.stores.dataExport.estimate,
  );
  await clickButton(page, 'Settings');
  await clickButton(page, /^Export,/);
  const pendingDownload = page.waitForEvent('download');
  await clickButton(page, 'Export everything');
  const download = await pendingDownload;

  const { files, projects, readings } = openExportZip(
    await readFile(await download.path()),
  );
  expect(projects).toHaveLength(expected.projectCount);
  expect(readings).toHaveLength(expected.readingCount);
  const photoSignatures = readings
    .filter(({ photoId }) => photoId)
    .map(
      ({ projectId, photoId }) => files[`photos/${projectId}/${photoId}.jpg`],
    )
    .map((bytes) => Buffer.from(bytes).toString('hex', 0, 3));
  expect(photoSignatures).toEqual(Array(7).fill('ffd8ff'));
});
