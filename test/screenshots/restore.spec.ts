import type { Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import { clickButton } from '../helpers/browser/pageActions';
import { selectExportFile, downloadExport } from '../helpers/browser/restore';
import { appendRecord } from '../helpers/export/editExportZip';
import { defineScene } from './defineScene';

function eraseRecords() {
  return window.tilthPreview.stores.database.repository.eraseAllRecords();
}

/** `changeData` runs in the browser, between the export and its preview. */
async function previewExport(page: Page, changeData: () => unknown) {
  await clickButton(page, 'Settings');
  const zip = await downloadExport(page);
  await page.evaluate(changeData);
  await selectExportFile(page, zip);
  await page.getByText('In this export', { exact: true }).waitFor();
}

defineScene('restore-start', undefined, async (page) => {
  await clickButton(page, 'Settings');
  await clickButton(page, /^Restore,/);
});

defineScene('restore-checking', 'garden', async (page) => {
  await clickButton(page, 'Settings');
  await page.evaluate(() => {
    const { zipArchiver } = window.tilthPreview.stores.services;
    zipArchiver.extractZip = (_zipPath, _directory, { onProgress }) =>
      new Promise(() => onProgress(0.7));
  });
  await selectExportFile(page, await downloadExport(page));
});

defineScene('restore-preview', 'garden', (page) =>
  previewExport(page, eraseRecords),
);

defineScene('restore-preview-deleted', 'garden', (page) =>
  previewExport(page, async () => {
    const { catalog, database, projects, writer } = window.tilthPreview.stores;
    const [firstId, secondId] = catalog.listIds('project');
    const [entry] = await database.repository.loadLog(secondId);
    await projects.deleteProject(firstId);
    await writer.saveEdits([{ ...entry, fields: null }]);
  }),
);

defineScene('restore-preview-warnings', 'garden', async (page) => {
  await page.evaluate(() =>
    window.tilthPreview.stores.services.fileStore.removePath(
      '/documents/photos',
    ),
  );
  await clickButton(page, 'Settings');
  const zip = await downloadExport(page);
  await page.evaluate(eraseRecords);
  await selectExportFile(
    page,
    appendRecord(zip, { kind: 'field', id: 'a', body: {} }),
  );
  await page.getByText('In this export', { exact: true }).waitFor();
});

defineScene('restore-nothing-new', 'garden', (page) =>
  previewExport(page, () => undefined),
);

defineScene('restore-progress', 'garden', async (page) => {
  await previewExport(page, eraseRecords);
  await page.evaluate(() => {
    const { fileStore } = window.tilthPreview.stores.services;
    let remainingMoveCount = 4;
    fileStore.moveFile = () =>
      new Promise((resolve) => remainingMoveCount-- > 0 && resolve());
  });
  await clickButton(page, 'Restore this export');
});

defineScene('restore-done', 'garden', async (page) => {
  await previewExport(page, eraseRecords);
  await clickButton(page, 'Restore this export');
  await page.getByRole('heading', { name: 'Your data is back' }).waitFor();
});

defineScene('restore-failed', 'garden', async (page) => {
  await previewExport(page, eraseRecords);
  await page.evaluate(() => {
    window.tilthPreview.stores.services.fileStore.remainingWriteCount = 0;
  });
  await clickButton(page, 'Restore this export');
});

defineScene('restore-refused', undefined, async (page) => {
  await clickButton(page, 'Settings');
  await selectExportFile(page, zipSync({ 'notes.txt': strToU8('Leaves') }));
});
