import type { Page } from '@playwright/test';
import { completeSignIn, failRequests } from '../helpers/browser/account';
import {
  clickButton,
  clickDigits,
  dismissSnackbar,
  openProject,
} from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

const FAULTS = {
  offline: (page: Page) => page.context().setOffline(true),
  'in-progress': (page: Page) => page.route('**/sync/push', () => {}),
  retrying: (page: Page) =>
    failRequests(page, '/sync/push', { status: 429, code: 'rateLimited' }),
  paused: (page: Page) =>
    failRequests(page, '/sync/push', { status: 401, code: 'unauthorized' }),
  refused: (page: Page) =>
    failRequests(page, '/sync/push', {
      status: 403,
      code: 'storageFull',
      message:
        'Your sync storage is full. Delete some photos or batches, then retry.',
    }),
};

async function logReadingDuringFault(page: Page, faultName: string) {
  await completeSignIn(page);
  await FAULTS[faultName](page);
  await clickButton(page, 'Log a reading for Patio tumbler');
  await clickDigits(page, '28');
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await dismissSnackbar(page);
}

defineScene('sync-settings-off', undefined, (page) =>
  clickButton(page, 'Settings'),
);

defineScene('sync-settings-synced', undefined, async (page) => {
  await completeSignIn(page);
  await clickButton(page, 'Settings');
});

for (const faultName of Object.keys(FAULTS)) {
  defineScene(`sync-settings-${faultName}`, 'garden', async (page) => {
    await logReadingDuringFault(page, faultName);
    await clickButton(page, 'Settings');
  });
}

for (const faultName of ['paused', 'refused']) {
  defineScene(`sync-list-${faultName}`, 'garden', (page) =>
    logReadingDuringFault(page, faultName),
  );
}

for (const faultName of ['offline', 'refused']) {
  defineScene(`sync-timeline-${faultName}`, 'garden', async (page) => {
    await logReadingDuringFault(page, faultName);
    await openProject(page, 'Patio tumbler');
    await page
      .getByRole('button', { name: /^28°C, Today/ })
      .scrollIntoViewIfNeeded();
  });
}

defineScene('sync-sign-in-again', 'garden', async (page) => {
  await logReadingDuringFault(page, 'paused');
  await clickButton(page, 'Sign in again');
});

defineScene('sync-refusal-dialog', 'garden', async (page) => {
  await logReadingDuringFault(page, 'refused');
  await clickButton(page, 'Not synced');
});

defineScene('sync-list-empty-account', undefined, (page) =>
  completeSignIn(page),
);

async function startFirstDownload(page: Page) {
  await completeSignIn(page);
  // The first page announces another one, whose request is never answered.
  await page.route('**/sync/pull?since=*', () => {});
  await page.route('**/sync/pull', async (route) => {
    const firstPage = await (await route.fetch()).json();
    await route.fulfill({ json: { ...firstPage, hasMore: true } });
  });
  await page.evaluate(() =>
    window.tilthPreview.stores.database.repository.eraseAllRecords(),
  );
  await page.getByText(/entries so far/).waitFor();
}

defineScene('sync-list-first-download', 'garden', startFirstDownload);

defineScene('sync-list-first-download-offline', 'garden', async (page) => {
  await startFirstDownload(page);
  await FAULTS.offline(page);
});

async function openPartialExport(page: Page) {
  await startFirstDownload(page);
  await clickButton(page, 'Settings');
  await clickButton(page, /^Export,/);
}

defineScene('export-partial', 'garden', openPartialExport);

defineScene('export-partial-ready', 'garden', async (page) => {
  await openPartialExport(page);
  await page.evaluate(() => {
    window.tilthPreview.stores.sync.requestSync = async () => undefined;
  });
  await clickButton(page, 'Export everything');
  await page.getByText('A partial export is ready').waitFor();
});

defineScene('sync-list-discarded', 'garden', (page) =>
  page.evaluate(() => {
    window.tilthPreview.stores.sync.discardedChanges = [
      { kind: 'project', id: 'deleted', name: 'South bay' },
    ];
  }),
);

for (const [name, buttonName] of [
  ['sync-sign-out-confirmation', /^Sign out/],
  ['sync-delete-confirmation', 'Delete all data'],
] as const) {
  defineScene(name, 'garden', async (page) => {
    await logReadingDuringFault(page, 'offline');
    await clickButton(page, 'Settings');
    await clickButton(page, buttonName);
  });
}

defineScene('sync-delete-offline', 'garden', async (page) => {
  await completeSignIn(page);
  await FAULTS.offline(page);
  await clickButton(page, 'Settings');
  await clickButton(page, 'Delete all data');
  await clickButton(page, 'Delete everything');
  await page.getByText('Deleted from this phone').waitFor();
});
