import type { Page } from '@playwright/test';
import {
  clickButton,
  openProject,
  selectMenuItem,
} from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

async function openProjectMenuItem(page: Page, label: string) {
  await openProject(page, 'North bay');
  await selectMenuItem(page, label);
}

defineScene('edit-project', 'garden', (page) =>
  openProjectMenuItem(page, 'Edit batch'),
);

defineScene('edit-note', 'garden', (page) =>
  openProjectMenuItem(page, 'Add a note'),
);

defineScene('edit-discard-confirmation', 'garden', async (page) => {
  await openProjectMenuItem(page, 'Edit batch');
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
