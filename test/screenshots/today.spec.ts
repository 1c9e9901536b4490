import type { Page } from '@playwright/test';
import { clickButton, clickDigits } from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

const LONG_NAME = 'The long windrow behind the polytunnel by the old cow sheds';

function openToday(page: Page) {
  return page.getByRole('tab', { name: /^Today/ }).click();
}

function insertProjects(page: Page, names: string[], startedAt: string) {
  return page.evaluate(
    async (bodies) => {
      for (const body of bodies) {
        await window.tilthPreview.stores.projects.createProject(body);
      }
    },
    names.map((name) => ({ name, method: 'hot', isOutdoor: false, startedAt })),
  );
}

async function openRoundSetup(page: Page) {
  await openToday(page);
  await clickButton(page, 'Start a round');
}

async function startRound(page: Page) {
  await openRoundSetup(page);
  await clickButton(page, /^Log \d+ batches/);
}

async function searchProjects(page: Page, query: string) {
  await clickButton(page, 'Search batches');
  await page.getByLabel('Search', { exact: true }).fill(query);
}

defineScene('today-first-use', undefined, openToday);
defineScene('today-garden', 'garden', openToday);
defineScene('today-farm', 'farm', openToday);

defineScene('today-nothing-due', undefined, async (page) => {
  await insertProjects(page, ['North bay'], '2027-05-15');
  await openToday(page);
});

defineScene('today-long-name', undefined, async (page) => {
  await insertProjects(page, [LONG_NAME], '2027-05-10');
  await openToday(page);
});

defineScene('today-completed', 'garden', async (page) => {
  await openToday(page);
  await clickButton(page, /^Turned:.*Patio tumbler/);
});

defineScene('today-upcoming', 'garden', async (page) => {
  await openToday(page);
  await page
    .getByText('Coming up')
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
});

defineScene('round-setup-garden', 'garden', openRoundSetup);
defineScene('round-setup-farm', 'farm', openRoundSetup);
defineScene('round-first-step', 'garden', startRound);

defineScene('round-farm', 'farm', async (page) => {
  await startRound(page);
  for (const digits of ['61', '58', '64']) {
    await clickDigits(page, digits);
    await clickButton(page, 'Save and next');
    await page.getByLabel(/^Core temperature, empty/).waitFor();
  }
  await clickDigits(page, '63');
});

defineScene('round-long-name', undefined, async (page) => {
  await insertProjects(page, ['Bay 1', 'Bay 2', LONG_NAME], '2027-05-15');
  await startRound(page);
  await clickButton(page, 'Skip');
  await page.clock.fastForward(1000);
  await clickButton(page, 'Skip');
});

defineScene('round-fire-risk', undefined, async (page) => {
  await insertProjects(page, ['Bay 1', 'Bay 2', 'Bay 3'], '2027-05-10');
  await startRound(page);
  await clickDigits(page, '84');
  await clickButton(page, 'Save and next');
  await page.getByLabel(/^Core temperature, empty/).waitFor();
  await clickDigits(page, '82');
});

defineScene('probe-points', 'garden', async (page) => {
  await clickButton(page, 'Log a reading for North bay');
  for (const digits of ['58', '61']) {
    await clickDigits(page, digits);
    await clickButton(page, 'Add another probe point');
  }
  await clickDigits(page, '64');
});

defineScene('search-closed', 'garden');
defineScene('search-farm', 'farm', (page) => searchProjects(page, 'row 1'));
defineScene('search-other-filter', 'garden', (page) =>
  searchProjects(page, 'stable'),
);
defineScene('search-no-match', 'garden', (page) =>
  searchProjects(page, 'seaweed'),
);
