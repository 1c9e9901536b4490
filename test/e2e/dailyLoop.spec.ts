import { expect, test } from '@playwright/test';
import {
  clickButton,
  clickDigits,
  openApp,
  openProject,
} from '../helpers/browser/pageActions';

test('a project and its log persist across a reload', async ({ page }) => {
  await openApp(page);
  await clickButton(page, 'Start your first batch');
  await page.getByLabel('Name').fill('North bay');
  await clickButton(page, 'Save');
  await clickButton(page, 'Log Reading');
  await clickDigits(page, '40');
  await clickButton(page, 'Next field');
  await clickDigits(page, '55');
  await clickButton(page, 'Save');
  await clickButton(page, 'Log Turn');
  await page.getByText('Turn logged').waitFor();

  await page.reload();
  await openProject(page, 'North bay');

  await expect(
    page.getByText(/^Below thermophilic range/).filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByText('40°C · 55% moisture')).toBeVisible();
  await expect(page.getByText('1 turn so far')).toBeVisible();
});

test('a double tap on Save does not press Log Turn below it', async ({
  page,
}) => {
  await openApp(page, 'garden');
  await openProject(page, 'North bay');
  const { x, y } = await page
    .getByRole('button', { name: 'Log Turn' })
    .boundingBox();
  await clickButton(page, 'Log Reading');
  await clickDigits(page, '60');

  await page.mouse.click(x + 20, y + 20);
  await page.waitForTimeout(150);
  await page.mouse.click(x + 20, y + 20);

  await clickButton(page, 'Log Reading');
  await expect(page.getByText('3 turns so far')).toBeAttached();
});

test('dragging across a chart shows the nearest reading', async ({ page }) => {
  await openApp(page, 'garden');
  await openProject(page, 'North bay');
  const chart = page.getByRole('img', { name: /^Temperature chart/ });
  await chart.hover();
  const { x, y, height } = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 5, y + height / 2, { steps: 10 });

  await expect(page.getByText(/^\d+°C · Day 0 · /)).toBeVisible();
});

test.describe('in the US locale', () => {
  test.use({ locale: 'en-US' });

  test('temperatures default to Fahrenheit', async ({ page }) => {
    await openApp(page);
    await clickButton(page, 'New batch');
    await expect(page.getByText(/Aim for 131–149°F/)).toBeVisible();
  });
});
