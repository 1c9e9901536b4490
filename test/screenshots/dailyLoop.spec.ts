import {
  clickButton,
  clickDigits,
  clickOption,
  openProject,
  selectMenuItem,
  submitProjectForm,
} from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

const LONG_NAME =
  'The long windrow behind the old glasshouse by the north gate';

defineScene('list-first-use', undefined);

defineScene('list-garden', 'garden');

defineScene('list-finished', 'garden', (page) => clickOption(page, 'Finished'));

defineScene('list-farm', 'farm');

for (const [name, filter] of [
  ['list-long-name', 'Active'],
  ['list-empty-filter', 'Curing'],
]) {
  defineScene(name, undefined, async (page) => {
    await submitProjectForm(page, LONG_NAME);
    await clickButton(page, 'Back');
    await clickOption(page, filter);
  });
}

defineScene('project-form', undefined, (page) =>
  clickButton(page, 'New batch'),
);

defineScene('project-form-errors', undefined, async (page) => {
  await page.evaluate(() => {
    window.tilthPreview.stores.services.location.result = { status: 'denied' };
  });
  await clickButton(page, 'New batch');
  await clickButton(page, 'Use my location');
  await page.getByRole('textbox', { name: 'Latitude' }).fill('120');
  await page.getByLabel('Volume').fill('1,200');
  await clickButton(page, 'Save');
});

defineScene('detail-new-long-name', undefined, async (page) => {
  await submitProjectForm(page, LONG_NAME);
});

for (const [name, projectName] of [
  ['detail-hot', 'North bay'],
  ['detail-tumbler', 'Patio tumbler'],
  ['detail-bokashi', 'Kitchen bucket'],
  ['detail-vermi', 'Shed worms'],
  ['detail-johnson-su', 'Orchard bioreactor'],
  ['detail-cold', 'Hedge heap'],
]) {
  defineScene(name, 'garden', (page) => openProject(page, projectName));
}

defineScene('detail-timeline', 'garden', async (page) => {
  await openProject(page, 'Patio tumbler');
  await page.getByText('Started', { exact: true }).scrollIntoViewIfNeeded();
});

defineScene('detail-menu', 'garden', async (page) => {
  await openProject(page, 'North bay');
  await clickButton(page, 'More actions');
});

defineScene('detail-delete-confirmation', 'garden', async (page) => {
  await openProject(page, 'North bay');
  await selectMenuItem(page, 'Delete batch');
});

defineScene('log-reading', 'garden', async (page) => {
  await clickButton(page, 'Log a reading for North bay');
  await clickDigits(page, '63');
  await clickOption(page, 'Damp');
});

defineScene('log-reading-error', 'garden', async (page) => {
  await clickButton(page, 'Log a reading for North bay');
  await clickDigits(page, '140');
  await clickButton(page, 'Save');
});

defineScene('log-turn', 'garden', async (page) => {
  await openProject(page, 'North bay');
  await selectMenuItem(page, 'Log an earlier turn');
});
