import {
  fillHarvestForm,
  insertFinishedBokashi,
  openCelebration,
  openRunSummary,
} from '../helpers/browser/harvest';
import {
  clickButton,
  clickOption,
  openApp,
  openProject,
  selectMenuItem,
} from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

const LONG_NAME =
  'The second bucket under the stairs beside the back door mats';
const CELEBRATION_MIDPOINT_MS = 1600;

defineScene('phase-actions', 'garden', async (page) => {
  await openProject(page, 'North bay');
  await page.getByText('Move to Curing').scrollIntoViewIfNeeded();
});

defineScene('phase-curing-form', 'garden', async (page) => {
  await openProject(page, 'North bay');
  await clickButton(page, 'Move to Curing');
  await clickOption(page, '4 weeks');
});

defineScene('phase-curing-detail', 'garden', async (page) => {
  await clickOption(page, 'Curing');
  await openProject(page, 'Leaf pile');
});

defineScene('phase-curing-menu', 'garden', async (page) => {
  await openProject(page, 'North bay');
  await clickButton(page, 'Move to Curing');
  await clickButton(page, 'Start Curing');
  await clickButton(page, 'More actions');
});

defineScene('phase-planned-length', 'garden', async (page) => {
  await clickOption(page, 'Curing');
  await openProject(page, 'Leaf pile');
  await selectMenuItem(page, 'Change planned length');
});

defineScene('phase-soil-early', 'garden', async (page) => {
  await openProject(page, 'Kitchen bucket');
  await clickButton(page, 'Move to Soil Integration');
});

defineScene('phase-soil-suggested', 'garden', async (page) => {
  await page.clock.fastForward(9 * 86_400_000);
  await openProject(page, 'Kitchen bucket');
});

defineScene('harvest-form', 'garden', (page) =>
  fillHarvestForm(page, 'North bay'),
);

defineScene('harvest-form-errors', 'garden', async (page) => {
  await openProject(page, 'North bay');
  await clickButton(page, 'Harvest');
  await clickButton(page, 'Finish batch');
});

defineScene('harvest-celebration', 'garden', async (page) => {
  await fillHarvestForm(page, 'Hedge heap');
  await openCelebration(page);
  // Withholding further frames pauses the animation for every layout.
  await page.waitForTimeout(CELEBRATION_MIDPOINT_MS);
  await page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });
});

defineScene('harvest-celebration-reduced-motion', 'garden', async (page) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await fillHarvestForm(page, 'Hedge heap');
  await openCelebration(page);
});

defineScene('harvest-finished-detail', 'garden', async (page) => {
  await clickOption(page, 'Finished');
  await openProject(page, 'Stable mix');
});

defineScene('harvest-finished-undo', undefined, async (page) => {
  await insertFinishedBokashi(page, LONG_NAME);
  await clickOption(page, 'Finished');
  await openProject(page, LONG_NAME);
});

defineScene('run-summary', 'garden', (page) =>
  openRunSummary(page, 'Stable mix'),
);

defineScene('run-summary-no-photos', 'garden', (page) =>
  openRunSummary(page, 'Autumn clear-up'),
);

defineScene('run-summary-many-photos', 'garden', async (page) => {
  await page.evaluate(async () => {
    const { photos, projects } = window.tilthPreview.stores;
    const { project } = projects.assessments.find(
      (item) => item.project.name === 'Hedge heap',
    );
    for (const ageDays of [120, 100, 80, 60, 40, 20, 1]) {
      const { draft } = await photos.selectPhoto('camera');
      await photos.addPhoto(
        project.id,
        draft,
        Date.now() - ageDays * 86_400_000,
      );
    }
  });
  await fillHarvestForm(page, 'Hedge heap');
  await clickButton(page, 'Finish batch');
  await page.getByText('Day 50').last().scrollIntoViewIfNeeded();
});

defineScene('run-summary-no-temperatures', undefined, async (page) => {
  await insertFinishedBokashi(page, LONG_NAME);
  await openRunSummary(page, LONG_NAME);
});

defineScene('run-summary-farm-us-units', 'farm', async (page) => {
  await page.evaluate(async () => {
    const { preferences } = window.tilthPreview.stores;
    await preferences.saveSetting('unitSystem', 'us');
    await preferences.saveSetting('temperatureUnit', 'F');
  });
  await openRunSummary(page, 'Windrow 21');
});
