import type { Page } from '@playwright/test';
import { clickButton, openProject } from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

async function selectMenuItem(page: Page, label: string) {
  await openProject(page, 'North bay');
  await clickButton(page, 'More actions');
  await clickButton(page, label);
}

defineScene('edit-project', 'garden', (page) =>
  selectMenuItem(page, 'Edit batch'),
);

defineScene('edit-note', 'garden', (page) =>
  selectMenuItem(page, 'Add a note'),
);

defineScene('edit-discard-confirmation', 'garden', async (page) => {
  await selectMenuItem(page, 'Edit batch');
  await page.getByRole('textbox', { name: 'Name' }).fill('South bay');
  await clickButton(page, 'Close');
});

for (const [name, rowName] of Object.entries({
  'edit-reading': /^\d+°C/,
  'edit-turn': /^Turned,/,
})) {
  defineScene(name, 'garden', async (page) => {
    await openProject(page, 'North bay');
    await page.getByRole('button', { name: rowName }).first().click();
  });
}
