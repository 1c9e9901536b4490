import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import type { SampleName } from '../../dev/preview/previewControls';
import { openApp } from '../helpers/browser/pageActions';

const SCENE_TIME = new Date('2027-05-15T09:41:00+01:00');
const LAYOUT_DELAY_MS = 250;

const REGULAR_PHONE = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

const LAYOUTS = [
  { directory: '390x844', phone: REGULAR_PHONE, textSize: 'standard' },
  { directory: '320x568', phone: SMALL_PHONE, textSize: 'standard' },
  {
    directory: '320x568-largest-text',
    phone: SMALL_PHONE,
    textSize: 'largest',
  },
  {
    directory: '390x844-largest-text',
    phone: REGULAR_PHONE,
    textSize: 'largest',
  },
] as const;

// `LAYOUTS=390x844 npm run screenshots` selects a subset.
const SELECTED_LAYOUTS = LAYOUTS.filter(
  ({ directory }) =>
    process.env.LAYOUTS?.split(',').includes(directory) ?? true,
);

async function applyLayout(
  page: Page,
  { phone, textSize }: (typeof LAYOUTS)[number],
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: phone.insets,
  });
  await page.setViewportSize({ width: phone.width, height: phone.height });
  await page.evaluate(async (size) => {
    const { preferences } = window.tilthPreview.stores;
    if (preferences.settings.textSize !== size) {
      await preferences.saveSetting('textSize', size);
    }
  }, textSize);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/**
 * Writes `screenshots/<layout>/<name>-<light|dark>.png` for the state that
 * `prepareScene` reaches from the project list, and checks it with axe.
 */
export function defineScene(
  name: string,
  sample: SampleName | undefined,
  prepareScene?: (page: Page) => Promise<unknown>,
) {
  test(name, async ({ page }) => {
    await page.clock.install({ time: SCENE_TIME });
    await openApp(page, sample);
    await applyLayout(page, LAYOUTS[0]);
    await prepareScene?.(page);

    for (const layout of SELECTED_LAYOUTS) {
      await applyLayout(page, layout);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({
          path: `screenshots/${layout.directory}/${name}-${colorScheme}.png`,
        });
      }
    }
    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
