import type { Page } from '@playwright/test';
import { clickButton, clickOption, openProject } from './pageActions';

/** Starts at the project list, and leaves the form open. */
export async function fillHarvestForm(page: Page, projectName: string) {
  await openProject(page, projectName);
  await clickButton(page, 'Harvest');
  await page.getByRole('textbox', { name: 'Yield' }).fill('280');
  await clickOption(page, '4 stars');
}

/** Stops the app's timers first, so that the celebration stays open. */
export async function openCelebration(page: Page) {
  await page.evaluate(() => {
    window.tilthPreview.stores.services.clock.startTimer = () => () => {};
  });
  await clickButton(page, 'Finish batch');
  await page.getByRole('heading', { name: 'You made compost!' }).waitFor();
}

/** Starts at the project list. */
export async function openRunSummary(page: Page, projectName: string) {
  await clickOption(page, 'Finished');
  await openProject(page, projectName);
  await clickButton(page, 'Run Summary');
}

/** Stores a 30-day bokashi project with no log entries, harvested in litres. */
export function insertFinishedBokashi(
  page: Page,
  name: string,
  volumeL?: number,
) {
  return page.evaluate(
    async (fields) => {
      const { phases, projects } = window.tilthPreview.stores;
      const getTimeDaysAgo = (dayCount) => Date.now() - dayCount * 86_400_000;
      const projectId = await projects.createProject({
        ...fields,
        method: 'bokashi',
        isOutdoor: false,
        startedAt: new Date(getTimeDaysAgo(30)).toISOString().slice(0, 10),
      });
      await phases.changePhase(projectId, {
        phase: 'soilIntegration',
        changedAt: getTimeDaysAgo(16),
      });
      await phases.harvestProject(projectId, {
        yieldAmount: 12.5,
        yieldUnit: 'L',
        rating: 3,
        note: 'Chop the citrus peel smaller next time.',
        harvestedAt: Date.now(),
      });
    },
    { name, volumeL },
  );
}
