import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { waitUntil } from '../server/processes';
import { clickButton, dismissSnackbar } from './pageActions';

/** All tests share one server, so each needs an account of its own. */
export function createUniqueEmail() {
  return `grower.${randomUUID().slice(0, 6)}@example.com`;
}

/** Returns each mailed code once. */
export async function waitForCode(email: string) {
  const path = join(process.env.CODE_DIRECTORY, email);
  const code = await waitUntil(
    () => existsSync(path) && readFileSync(path, 'utf8'),
    `a code is sent to ${email}`,
  );
  rmSync(path);
  return code;
}

/** Starts at the project list. */
export async function openSignIn(page: Page) {
  await clickButton(page, 'Settings');
  await clickButton(page, /^Sign in to sync/);
}

export async function submitEmail(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await clickButton(page, 'Email me a code');
}

export function submitCode(page: Page, code: string) {
  return page.getByLabel('Six-digit code').fill(code);
}

/** Starts and ends at the project list, and waits for the first sync. */
export async function completeSignIn(page: Page, email = createUniqueEmail()) {
  await openSignIn(page);
  await submitEmail(page, email);
  await submitCode(page, await waitForCode(email));
  await page.getByText('Up to date').waitFor();
  await dismissSnackbar(page);
  await clickButton(page, 'Back');
}

/** Answers each request to `path` with one of the server's error responses. */
export function failRequests(
  page: Page,
  path: string,
  { status, code, message = '' },
) {
  const headers =
    status === 429
      ? {
          'Retry-After': '2520',
          'Access-Control-Expose-Headers': 'Retry-After',
        }
      : {};
  return page.route(`**${path}*`, (route) =>
    route.fulfill({ status, headers, json: { code, message } }),
  );
}
