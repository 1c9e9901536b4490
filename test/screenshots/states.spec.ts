import type { Page } from '@playwright/test';
import {
  insertFinishedBokashi,
  openRunSummary,
} from '../helpers/browser/harvest';
import {
  clickButton,
  clickDigits,
  openProject,
  selectMenuItem,
} from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

async function openComparison(page: Page) {
  await openProject(page, 'North bay');
  await selectMenuItem(page, 'Compare with other batches');
  await page.getByRole('checkbox', { name: 'Leaf pile,' }).click();
  await clickButton(page, 'Compare 2 batches');
}

/** Later saves succeed, because each layout saves its text size. */
function rejectNextSave(page: Page) {
  return page.evaluate(() => {
    const { writer } = window.tilthPreview.stores;
    const { saveEdits } = writer;
    writer.saveEdits = () => {
      writer.saveEdits = saveEdits;
      return Promise.reject(new Error('ENOSPC'));
    };
  });
}

defineScene('state-launch-failed', undefined, async (page) => {
  await page.evaluate(() => {
    const { database, services } = window.tilthPreview.stores;
    const { getMany } = services.storage;
    services.storage.getMany = () => Promise.reject(new Error('EIO'));
    return database.openDatabase().finally(() => {
      services.storage.getMany = getMany;
    });
  });
  await page.getByText('Tilth couldn’t open your batches').waitFor();
});

defineScene('state-render-failed', 'garden', async (page) => {
  await page.evaluate(() => {
    window.tilthPreview.stores.logs.getLog = () => {
      throw new Error('Injected render failure');
    };
  });
  await openProject(page, 'North bay');
  await page.getByText('Something went wrong').waitFor();
});

defineScene('state-unreadable-data', 'garden', (page) =>
  page.evaluate(() =>
    window.tilthPreview.stores.database.storage.recordDataLoss(),
  ),
);

for (const [screenName, openScreen] of Object.entries({
  detail: (page: Page) => openProject(page, 'Kitchen bucket'),
  summary: (page: Page) => openRunSummary(page, 'Stable mix'),
  compare: openComparison,
})) {
  defineScene(`state-${screenName}-loading`, 'garden', async (page) => {
    await page.evaluate(() => {
      window.tilthPreview.stores.database.repository.loadLog = () =>
        new Promise(() => undefined);
    });
    await openScreen(page);
    await page
      .getByRole('progressbar', { name: 'Loading the log' })
      .scrollIntoViewIfNeeded();
  });

  defineScene(`state-${screenName}-failed`, 'garden', async (page) => {
    await page.evaluate(() => {
      window.tilthPreview.stores.database.repository.loadLog = () =>
        Promise.reject(new Error('EIO'));
    });
    await openScreen(page);
    await page
      .getByRole('button', { name: 'Try again' })
      .scrollIntoViewIfNeeded();
  });
}

defineScene('state-project-deleted', 'garden', async (page) => {
  await openProject(page, 'North bay');
  await page.evaluate(() => {
    const { catalog, projects } = window.tilthPreview.stores;
    const project = catalog
      .listEntities('project')
      .find(({ name }) => name === 'North bay');
    return projects.deleteProject(project.id);
  });
});

defineScene('state-harvest-undone', undefined, async (page) => {
  await insertFinishedBokashi(page, 'Spare bucket');
  await openRunSummary(page, 'Spare bucket');
  await page.evaluate(() => {
    const { catalog, phases } = window.tilthPreview.stores;
    return phases.undoHarvest(catalog.listEntities('project')[0].id);
  });
});

defineScene('state-reading-save-failed', 'garden', async (page) => {
  await clickButton(page, 'Log a reading for North bay');
  await clickDigits(page, '63');
  await rejectNextSave(page);
  await clickButton(page, 'Save');
});

defineScene('state-turn-save-failed', 'garden', async (page) => {
  await openProject(page, 'North bay');
  await rejectNextSave(page);
  await clickButton(page, 'Log Turn');
});
