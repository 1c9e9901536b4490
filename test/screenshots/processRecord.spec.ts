import type { Page } from '@playwright/test';
import { clickButton, clickOption } from '../helpers/browser/pageActions';
import {
  insertWindrow,
  openProcessRecord,
} from '../helpers/browser/processRecord';
import { defineScene } from './defineScene';

function defineRecordScene(
  name: string,
  windrow: object,
  prepareScene?: (page: Page) => Promise<unknown>,
) {
  defineScene(`process-record-${name}`, undefined, async (page) => {
    await insertWindrow(page, windrow);
    await openProcessRecord(page, windrow.name);
    await prepareScene?.(page);
  });
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView());
}

defineRecordScene('turned', {});

defineRecordScene('calendar', {}, (page) => scrollToText(page, 'April 2027'));

defineRecordScene('findings', {}, (page) =>
  scrollToText(page, 'What the log shows'),
);

defineRecordScene(
  'static',
  {
    name: 'Aerated bay behind the packing shed, second filling of April',
    tempsC: [38, 56, null, 61, 63],
    recipe: null,
  },
  async (page) => {
    await clickOption(page, 'FDA');
    await clickOption(page, 'Static');
  },
);

defineRecordScene('never-hot', { tempsC: [22, 31, 38, 41] });

defineRecordScene('logger', { readingsPerDay: 144 });

defineRecordScene('months', { tempsC: Array(120).fill(60) }, (page) =>
  scrollToText(page, 'March 2027'),
);

defineRecordScene('empty', { tempsC: [null] });

defineRecordScene('share-busy', {}, async (page) => {
  await page.evaluate(() => {
    window.tilthPreview.stores.services.pdfRenderer.renderPdf = () =>
      new Promise(() => undefined);
  });
  await clickButton(page, 'Share as PDF');
});

defineRecordScene('share-failed', {}, async (page) => {
  await page.evaluate(() => {
    window.tilthPreview.stores.services.fileStore.remainingWriteCount = 0;
  });
  await clickButton(page, 'Share as PDF');
});

defineScene('process-record-unreadable', undefined, async (page) => {
  await insertWindrow(page);
  await page.evaluate(() => {
    window.tilthPreview.stores.database.repository.loadLog = () =>
      Promise.reject(new Error('EIO'));
  });
  await openProcessRecord(page);
});

defineScene('process-record-empty-finished', undefined, async (page) => {
  const projectId = await insertWindrow(page, { tempsC: [null] });
  await page.evaluate(
    (id) =>
      window.tilthPreview.stores.phases.harvestProject(id, {
        yieldAmount: 20,
        yieldUnit: 'kg',
        rating: 4,
        harvestedAt: Date.now(),
      }),
    projectId,
  );
  await clickOption(page, /^Finished/);
  await openProcessRecord(page);
});
