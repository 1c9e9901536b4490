import { expect, type Page, test } from '@playwright/test';
import { extractText } from 'unpdf';
import { downloadFile, openApp } from '../helpers/browser/pageActions';
import {
  insertWindrow,
  openProcessRecord,
} from '../helpers/browser/processRecord';

/** Returns the text of each page of the PDF that the app downloads. */
async function downloadRecord(page: Page, windrow = {}) {
  await openApp(page);
  await insertWindrow(page, windrow);
  await openProcessRecord(page, windrow.name);
  const pdf = await downloadFile(page, 'Share as PDF');
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

test('the first page has the findings and the signature lines', async ({
  page,
}) => {
  const [firstPage] = await downloadRecord(page);

  expect(firstPage).toContain('Qualifying days 17 Reaches 15');
  expect(firstPage).toMatch(/Farm name.*Operator.*Reviewer/);
});

test('names and notes stay text in any script', async ({ page }) => {
  const name = '<b>Бурт</b> & Σωρός #7 100%';
  const words = ['Żółć', 'שלום', '<!--', '{{printedAt}}'];

  const pages = await downloadRecord(page, { name, note: words.join('\n') });

  expect(pages[0]).toContain(name);
  for (const word of words) {
    expect(pages.join(' ')).toContain(word);
  }
});

test('a log just below the entry limit is printed in full', async ({
  page,
}) => {
  const pages = await downloadRecord(page, {
    tempsC: Array(23).fill(60),
    readingsPerDay: 130,
  });

  expect(pages.join(' ').match(/\d:\d\d 60°C/g)).toHaveLength(23 * 130);
});
