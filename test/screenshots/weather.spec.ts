import type { Page } from '@playwright/test';
import { openProject, submitProjectForm } from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

async function showWeatherCard(page: Page, projectName: string) {
  await openProject(page, projectName);
  await page
    .getByRole('link', { name: /^Weather data/ })
    .evaluate((link) => link.parentElement.scrollIntoView());
}

defineScene('weather-rain', 'garden', (page) =>
  showWeatherCard(page, 'North bay'),
);

for (const [
  name,
  projectName,
  rainNext24hMm,
  minTempNext24hC,
  maxTempNext24hC,
] of [
  ['weather-mild', 'North bay', 0, 9, 17],
  ['weather-frost', 'Shed worms', 0.4, -4, 3],
  ['weather-heat-and-rain', 'Shed worms', 22, 21, 34],
] as const) {
  defineScene(name, undefined, async (page) => {
    await page.route('**/weather?*', (route) =>
      route.fulfill({
        json: { rainNext24hMm, minTempNext24hC, maxTempNext24hC },
      }),
    );
    await page.evaluate(() => window.tilthPreview.loadSample('garden'));
    await showWeatherCard(page, projectName);
  });
}

defineScene('weather-offline', 'garden', async (page) => {
  await showWeatherCard(page, 'North bay');
  await page.context().setOffline(true);
  await page.clock.fastForward('05:10:00');
});

defineScene('weather-no-coordinates', undefined, async (page) => {
  await submitProjectForm(page, 'North bay');
  await page.getByText('Get weather advice').scrollIntoViewIfNeeded();
});
