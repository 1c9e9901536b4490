import { expect, type Page, test } from '@playwright/test';
import {
  completeSignIn,
  createUniqueEmail,
  submitCode,
  waitForCode,
} from '../helpers/browser/account';
import {
  clickButton,
  clickDigits,
  openApp,
  openProject,
} from '../helpers/browser/pageActions';

let email: string;
let firstPhone: Page;
let secondPhone: Page;

async function logTemperature(page: Page, digits: string) {
  await clickButton(page, 'Log Reading');
  await clickDigits(page, digits);
  await clickButton(page, 'Save');
}

function locateReading(page: Page, digits: string) {
  return page.getByRole('button', { name: new RegExp(`^${digits}°C`) });
}

function locatePendingMarks(page: Page) {
  return page.getByRole('img', { name: 'Pending' });
}

// Both phones end at the detail screen of one synced project.
test.beforeEach(async ({ browser, page }) => {
  email = createUniqueEmail();
  firstPhone = page;
  secondPhone = await (await browser.newContext()).newPage();
  for (const phone of [firstPhone, secondPhone]) {
    await openApp(phone);
    await completeSignIn(phone, email);
  }
  await clickButton(firstPhone, 'Start your first batch');
  await firstPhone.getByLabel('Name').fill('North bay');
  await clickButton(firstPhone, 'Save');
  await openProject(secondPhone, 'North bay');
});

test.afterEach(() => secondPhone.context().close());

test('an offline reading reaches a phone that has already pulled a newer record', async () => {
  await firstPhone.context().setOffline(true);
  await logTemperature(firstPhone, '58');
  await expect(locateReading(firstPhone, '58')).toBeVisible();
  await expect(locatePendingMarks(firstPhone)).toHaveCount(2);

  const newerRecordPull = secondPhone.waitForResponse(
    async (response) =>
      response.url().includes('/sync/pull') &&
      (await response.json()).records.some(({ kind }) => kind === 'reading'),
  );
  await logTemperature(secondPhone, '63');
  await newerRecordPull;
  await expect(locateReading(secondPhone, '58')).toBeHidden();

  await firstPhone.context().setOffline(false);

  await expect(locateReading(secondPhone, '58')).toBeVisible();
  await expect(locateReading(firstPhone, '63')).toBeVisible();
  await expect(locatePendingMarks(firstPhone)).toHaveCount(0);
});

test('a photo taken offline reaches the second phone unchanged', async () => {
  const hashPhoto = (page: Page) =>
    page
      .getByRole('button', { name: /^View photo/ })
      .locator('img')
      .evaluate(async (image: HTMLImageElement) => {
        const bytes = await (await fetch(image.src)).arrayBuffer();
        return new Uint8Array(
          await crypto.subtle.digest('SHA-256', bytes),
        ).join();
      });
  await firstPhone.context().setOffline(true);
  await clickButton(firstPhone, 'Add Photo');
  await clickButton(firstPhone, 'Take a photo');
  await expect(locatePendingMarks(firstPhone)).toHaveCount(2);

  await firstPhone.context().setOffline(false);

  expect(await hashPhoto(secondPhone)).toBe(await hashPhoto(firstPhone));
});

test('sync continues after a reload', async () => {
  await secondPhone.reload();
  await openProject(secondPhone, 'North bay');

  await logTemperature(firstPhone, '58');

  await expect(locateReading(secondPhone, '58')).toBeVisible();
});

test('"Delete all data" deletes the account, and the other phone keeps its copy', async () => {
  await clickButton(firstPhone, 'Back');
  await clickButton(firstPhone, 'Settings');
  await clickButton(firstPhone, 'Delete all data');
  await clickButton(firstPhone, 'Delete everything');

  await clickButton(secondPhone, 'Back');
  await clickButton(secondPhone, 'Sign in again');
  await clickButton(secondPhone, 'Email me a code');
  await submitCode(secondPhone, await waitForCode(email));

  await expect(
    secondPhone.getByText(/belong to an account that has since been deleted/),
  ).toBeVisible();
});
