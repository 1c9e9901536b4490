import { expect, test } from '@playwright/test';
import { clickButton, openApp } from '../helpers/browser/pageActions';
import { downloadExport } from '../helpers/browser/restore';
import { openExportZip } from '../helpers/export/openExportZip';

test('the downloaded zip holds every project, reading and photo', async ({
  page,
}) => {
  await openApp(page, 'garden');
  const expected = await page.evaluate(
    () => window.tilthPreview.stores.dataExport.estimate,
  );
  await clickButton(page, 'Settings');

  const { files, projects, readings } = openExportZip(
    await downloadExport(page),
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
