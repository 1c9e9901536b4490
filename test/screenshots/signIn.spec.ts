import type { Page } from '@playwright/test';
import {
  completeSignIn,
  createUniqueEmail,
  failRequests,
  openSignIn,
  submitCode,
  submitEmail,
  waitForCode,
} from '../helpers/browser/account';
import { clickButton } from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

/** Returns the mailed code. */
async function openCodeStep(page: Page) {
  const email = createUniqueEmail();
  await openSignIn(page);
  await submitEmail(page, email);
  await page.getByLabel('Six-digit code').waitFor();
  return waitForCode(email);
}

async function openAccountSwitch(page: Page) {
  await completeSignIn(page);
  await page.evaluate(() => window.tilthPreview.stores.session.signOut());
  await submitCode(page, await openCodeStep(page));
  await page.getByText('Keep these batches?').waitFor();
}

defineScene('sign-in-email', undefined, openSignIn);

defineScene('sign-in-email-invalid', undefined, async (page) => {
  await openSignIn(page);
  await submitEmail(page, 'grower@example');
});

defineScene('sign-in-offline', undefined, async (page) => {
  await openSignIn(page);
  await page.context().setOffline(true);
  await submitEmail(page, 'grower@example.com');
});

defineScene('sign-in-code', undefined, async (page) => {
  await openCodeStep(page);
  await page.keyboard.type('4071');
});

defineScene('sign-in-code-wrong', undefined, async (page) => {
  const code = await openCodeStep(page);
  await submitCode(page, code === '000000' ? '000001' : '000000');
  await page.getByText(/isn’t right/).waitFor();
});

for (const [name, status, code] of [
  ['sign-in-code-expired', 400, 'expiredCode'],
  ['sign-in-rate-limited', 429, 'rateLimited'],
] as const) {
  defineScene(name, undefined, async (page) => {
    await openCodeStep(page);
    await page.clock.fastForward('11:00');
    await failRequests(page, '/auth/verify', { status, code });
    await submitCode(page, '407193');
    await page.getByRole('alert').waitFor();
  });
}

defineScene('sign-in-account-switch', 'garden', openAccountSwitch);

defineScene('sign-in-account-switch-removal', 'garden', async (page) => {
  await openAccountSwitch(page);
  await clickButton(page, /^Remove them/);
});
