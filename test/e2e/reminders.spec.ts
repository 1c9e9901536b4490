import { expect, test } from '@playwright/test';
import { clickButton, submitProjectForm } from '../helpers/browser/pageActions';

test.beforeEach(async ({ page }) => {
  // Not `openApp`, which grants notification permission.
  await page.goto('/app.html');
  await submitProjectForm(page, 'North bay');
});

test('the first project prompts for notification permission', async ({
  page,
}) => {
  await expect(
    page.getByRole('button', { name: 'Allow reminders' }),
  ).toBeVisible();
});

test('notification permission persists across a reload', async ({ page }) => {
  const getStatus = () =>
    page.evaluate(
      () => window.tilthPreview?.stores.notificationPermission.status,
    );
  await clickButton(page, 'Allow reminders');
  await page.reload();

  await expect.poll(getStatus).toBe('granted');
});
