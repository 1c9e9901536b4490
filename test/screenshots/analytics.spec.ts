import type { Page } from '@playwright/test';
import { insertFinishedBokashi } from '../helpers/browser/harvest';
import { clickButton } from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

const LONG_NAME =
  'The second bucket under the stairs beside the back door mats';

function openAnalytics(page: Page) {
  return page.getByRole('tab', { name: 'Analytics' }).click();
}

async function selectProjects(page: Page, names: string[]) {
  await openAnalytics(page);
  await clickButton(page, 'Compare batches');
  for (const name of names) {
    await page.getByRole('checkbox', { name: `${name},` }).click();
  }
}

async function compareProjects(page: Page, names: string[]) {
  await selectProjects(page, names);
  await clickButton(page, `Compare ${names.length} batches`);
}

function insertActiveProject(page: Page) {
  return page.evaluate(() =>
    window.tilthPreview.stores.projects.createProject({
      name: 'South bay',
      method: 'hot',
      isOutdoor: false,
      startedAt: '2027-05-12',
    }),
  );
}

defineScene('analytics-no-projects', undefined, openAnalytics);

defineScene('analytics-one-project', undefined, async (page) => {
  await insertActiveProject(page);
  await openAnalytics(page);
});

defineScene('analytics-garden', 'garden', openAnalytics);

defineScene('analytics-farm', 'farm', openAnalytics);

for (const [name, visibleText] of [
  ['analytics-two-totals', 'Compost made'],
  ['analytics-two-rankings', 'Not ranked'],
]) {
  defineScene(name, 'garden', async (page) => {
    await insertFinishedBokashi(page, LONG_NAME, 18);
    await insertFinishedBokashi(page, 'Spare bucket');
    await openAnalytics(page);
    await page.getByText(visibleText).scrollIntoViewIfNeeded();
  });
}

defineScene('compare-one-project', undefined, async (page) => {
  await insertActiveProject(page);
  await selectProjects(page, []);
});

defineScene('compare-selection', 'garden', (page) =>
  selectProjects(page, ['North bay']),
);

defineScene('compare-garden', 'garden', (page) =>
  compareProjects(page, ['North bay', 'Leaf pile', 'Stable mix']),
);

defineScene('compare-no-temperatures', undefined, async (page) => {
  await insertFinishedBokashi(page, LONG_NAME);
  await insertFinishedBokashi(page, 'Spare bucket');
  await compareProjects(page, [LONG_NAME, 'Spare bucket']);
});

defineScene('compare-limit', 'farm', (page) =>
  selectProjects(
    page,
    [1, 2, 3, 4, 5].map((number) => `Windrow ${number}`),
  ),
);

defineScene('compare-farm', 'farm', (page) =>
  compareProjects(
    page,
    [6, 7, 8, 9].map((number) => `Windrow ${number}`),
  ),
);
