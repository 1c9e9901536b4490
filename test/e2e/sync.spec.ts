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
let firstDevice: Page;
let secondDevice: Page;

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
  firstDevice = page;
  secondDevice = await (await browser.newContext()).newPage();
  for (const device of [firstDevice, secondDevice]) {
    await openApp(device);
    await completeSignIn(device, email);
  }
  await clickButton(firstDevice, 'Start your first batch');
  await firstDevice.getByLabel('Name').fill('North bay');
  await clickButton(firstDevice, 'Save');
  await openProject(secondDevice, 'North bay');
});

test.afterEach(() => secondDevice.context().close());

test('an offline reading reaches a device that has already pulled a newer record', async () => {
  await firstDevice.context().setOffline(true);
  await logTemperature(firstDevice, '58');
  await expect(locateReading(firstDevice, '58')).toBeVisible();
  await expect(locatePendingMarks(firstDevice)).toHaveCount(2);

  const newerRecordPull = secondDevice.waitForResponse(
    async (response) =>
      response.url().includes('/sync/pull') &&
      (await response.json()).records.some(({ kind }) => kind === 'reading'),
  );
  await logTemperature(secondDevice, '63');
  await newerRecordPull;
  await expect(locateReading(secondDevice, '58')).toBeHidden();

  await firstDevice.context().setOffline(false);

  await expect(locateReading(secondDevice, '58')).toBeVisible();
  await expect(locateReading(firstDevice, '63')).toBeVisible();
  await expect(locatePendingMarks(firstDevice)).toHaveCount(0);
});

test('a photo taken offline reaches the second device unchanged', async () => {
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
  await firstDevice.context().setOffline(true);
  await clickButton(firstDevice, 'Add Photo');
  await clickButton(firstDevice, 'Take a photo');
  await expect(locatePendingMarks(firstDevice)).toHaveCount(2);

  await firstDevice.context().setOffline(false);

  expect(await hashPhoto(secondDevice)).toBe(await hashPhoto(firstDevice));
});

test('sync continues after a reload', async () => {
  await secondDevice.reload();
  await openProject(secondDevice, 'North bay');

  await logTemperature(firstDevice, '58');

  await expect(locateReading(secondDevice, '58')).toBeVisible();
});

test('"Delete all data" deletes the account, and the other device keeps its copy', async () => {
  await clickButton(firstDevice, 'Back');
  await clickButton(firstDevice, 'Settings');
  await clickButton(firstDevice, 'Delete all data');
  await clickButton(firstDevice, 'Delete everything');

  await clickButton(secondDevice, 'Back');
  await clickButton(secondDevice, 'Sign in again');
  await clickButton(secondDevice, 'Email me a code');
  await submitCode(secondDevice, await waitForCode(email));

  await expect(
    secondDevice.getByText(/belong to an account that has since been deleted/),
  ).toBeVisible();
});
