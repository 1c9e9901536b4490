import { expect, type Page, test } from '@playwright/test';
import {
  clickButton,
  openProject,
  submitProjectForm,
} from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

function revokePermission(page: Page) {
  return page.evaluate(() => {
    const { notificationPermission, services } = window.tilthPreview.stores;
    services.notifier.isPermissionGranted = false;
    services.notifier.grantsPermissionRequest = false;
    return notificationPermission.reconciler.requestRun();
  });
}

async function openReminderSettings(page: Page) {
  await clickButton(page, 'Settings');
  await page
    .getByRole('heading', { name: 'Reminders' })
    .evaluate((heading) => heading.scrollIntoView());
}

defineScene('reminders-prompt', undefined, async (page) => {
  await revokePermission(page);
  await submitProjectForm(page, 'North bay');
});

defineScene('reminders-settings', undefined, openReminderSettings);

defineScene('reminders-not-requested', undefined, async (page) => {
  await revokePermission(page);
  await openReminderSettings(page);
});

defineScene('reminders-denied', undefined, async (page) => {
  await revokePermission(page);
  await openReminderSettings(page);
  await clickButton(page, 'Allow reminders');
});

defineScene('reminders-hour', undefined, async (page) => {
  await openReminderSettings(page);
  await clickButton(page, /^Remind me at/);
});

defineScene('reminders-pinned', 'garden', async (page) => {
  await openProject(page, 'Kitchen bucket');
  await clickButton(page, 'Pin to lock screen');
});

test('reminders-preview-panel', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  await clickButton(page, 'Load a garden');
  const app = page.frameLocator('iframe');
  await app.getByRole('button').getByText('North bay', { exact: true }).click();
  await app.getByRole('button', { name: 'Pin to lock screen' }).click();

  await expect(page.locator('.live-activity')).toContainText('North bay');
  await expect(
    page.getByRole('button', { name: 'Load a garden' }),
  ).toBeEnabled();
  await page.screenshot({ path: 'screenshots/preview-panel.png' });
});
