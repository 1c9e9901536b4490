import type { Page } from '@playwright/test';
import { clickButton } from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

async function openExport(page: Page) {
  await clickButton(page, 'Settings');
  await clickButton(page, /^Export,/);
}

/** `prepareStores` runs in the browser before the export starts. */
function defineBuildScene(name: string, prepareStores: () => unknown) {
  defineScene(name, 'garden', async (page) => {
    await page.evaluate(prepareStores);
    await openExport(page);
    await clickButton(page, 'Export everything');
  });
}

defineScene('export-overview', 'garden', openExport);

defineScene('export-empty', undefined, openExport);

defineScene('export-large', 'garden', async (page) => {
  await page.evaluate(() => {
    const { catalog, writer } = window.tilthPreview.stores;
    const [projectId] = catalog.listIds('project');
    const fields = {
      takenAt: Date.now(),
      fileExtension: 'jpg',
      byteCount: 600_000,
    };
    return writer.saveEdits(
      Array.from({ length: 400 }, () => ({
        kind: 'photo',
        id: crypto.randomUUID(),
        projectId,
        fields,
      })),
    );
  });
  await openExport(page);
});

defineBuildScene('export-progress', () => {
  const { zipArchiver } = window.tilthPreview.stores.services;
  zipArchiver.zipDirectory = (_directory, _targetPath, { onProgress }) =>
    new Promise(() => onProgress(0.3));
});

defineBuildScene('export-ready', () => undefined);

defineBuildScene('export-missing-photos', () =>
  window.tilthPreview.stores.services.fileStore.removePath('/documents/photos'),
);

defineBuildScene('export-no-space', () => {
  window.tilthPreview.stores.services.fileStore.freeByteCount = 0;
});
