import type { Page } from '@playwright/test';
import { buildLoggerCsv } from '../../dev/samples/buildLoggerCsv';
import { openImportScreen, selectCsvFile } from '../helpers/browser/csvImport';
import {
  clickButton,
  dismissSnackbar,
  openProject,
} from '../helpers/browser/pageActions';
import { defineScene } from './defineScene';

const FILE_NAME = 'north-bay-may.csv';
const LOGGER_TEXT = buildLoggerCsv(20_000, Date.parse('2027-05-14T12:00Z'));
const TYPED_TEXT = [
  'Date;Temp °C;Moisture;Humidity;Notes',
  '06/05/2027;38,5;damp;71;',
  '07/05/2027;52;55;64;Turned and watered',
  '08/05/2027;probe broke;;;',
  '09/05/2027;63;;80;',
  '10/05/2027;610;;;',
  '11/05/2027;59,5;48;77;',
  'Average;54;;;',
].join('\n');

function defineImportScene(
  name: string,
  text: string,
  continueScene: (page: Page) => Promise<unknown>,
) {
  defineScene(`import-${name}`, 'garden', async (page) => {
    await openProject(page, 'North bay');
    await openImportScreen(page);
    await selectCsvFile(page, FILE_NAME, text);
    await continueScene(page);
  });
}

function waitForText(text: string) {
  return (page: Page) => page.getByText(text).waitFor();
}

async function importTypedFile(page: Page) {
  await clickButton(page, /^Day first/);
  await clickButton(page, 'Import 4 readings');
  await openImportScreen(page);
  await dismissSnackbar(page);
}

defineScene('import-introduction', 'garden', async (page) => {
  await openProject(page, 'North bay');
  await openImportScreen(page);
});

defineScene('import-progress', 'garden', async (page) => {
  await openProject(page, 'North bay');
  await openImportScreen(page);
  await page.evaluate(() => {
    const { csvImport, services } = window.tilthPreview.stores;
    services.clock.yieldToEventLoop = () =>
      csvImport.state.fraction > 0.3
        ? new Promise(() => {})
        : Promise.resolve();
  });
  await selectCsvFile(
    page,
    FILE_NAME,
    buildLoggerCsv(300_000, Date.parse('2027-05-14T12:00Z')),
  );
  await page.getByText('Reading the file…').waitFor();
});

defineImportScene('date-question', TYPED_TEXT, waitForText('Which date'));
defineImportScene(
  'unit-question',
  'Date,Temp\n2027-05-06,68',
  waitForText('Celsius or'),
);
defineImportScene(
  'column-question',
  'Date,Top °C,Core °C\n2027-05-06,48,61\n2027-05-07,50,63',
  waitForText('Which column'),
);
defineImportScene(
  'batch-question',
  'Date,Pile,Temp °C\n2027-05-06,North bay,61\n2027-05-07,Leaf pile,18',
  waitForText('Which batch'),
);
defineImportScene(
  'table-question',
  'Windrow 1\nDate,Temp °C\n2027-05-06,61\nWindrow 2\nDate,Temp °C\n2027-05-06,48',
  waitForText('Which table'),
);
defineImportScene(
  'moisture-question',
  'Date,Temp °C,Moisture\n2027-05-06,61,good\n2027-05-07,63,moist',
  waitForText('Which column'),
);
defineImportScene(
  'turns',
  'Date,Temp °C,Turned?\n2027-05-06,48,\n2027-05-07,63,Y\n2027-05-08,57,Y\n2027-05-09,61,Y',
  waitForText('Log the turns'),
);
defineImportScene(
  'short-log',
  buildLoggerCsv(40, Date.parse('2027-05-14T12:00Z')),
  waitForText('Ready to'),
);
defineImportScene('logger-preview', LOGGER_TEXT, waitForText('Ready to'));
defineImportScene(
  'before-start',
  'Date,Moisture\n2027-04-20,55\n2027-04-24,48',
  waitForText('Move the start'),
);
defineImportScene(
  'no-usable-row',
  'Date,Temp °C\n6 May,61\n7 May,63',
  waitForText('No row'),
);
defineImportScene(
  'too-large',
  'x'.repeat(20_000_001),
  waitForText('20 MB limit'),
);
defineImportScene('history', TYPED_TEXT, importTypedFile);

defineImportScene('skipped-rows', TYPED_TEXT, async (page) => {
  await clickButton(page, /^Day first/);
  await page.getByText('“Average”').scrollIntoViewIfNeeded();
});

defineImportScene('nothing-new', TYPED_TEXT, async (page) => {
  await importTypedFile(page);
  await selectCsvFile(page, FILE_NAME, TYPED_TEXT);
  await clickButton(page, /^Day first/);
});

defineImportScene('conflicts', TYPED_TEXT, async (page) => {
  await importTypedFile(page);
  await selectCsvFile(page, FILE_NAME, TYPED_TEXT.replace('38,5', '48,5'));
  await clickButton(page, /^Day first/);
});

defineImportScene('saving', LOGGER_TEXT, async (page) => {
  await page.evaluate(() => {
    window.tilthPreview.stores.csvImport.saveImport = (
      _source,
      _plan,
      onProgress,
    ) => new Promise(() => onProgress(0.6));
  });
  await clickButton(page, /^Import [\d,]+ readings/);
});
