import { json } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import type { Connect, Plugin } from 'vite';
import { getChromiumPath } from '../../../scripts/getChromiumPath.mts';
import type { HtmlDocument } from '../../../src/services/pdf/PdfRenderer';
import { PDF_ROUTE } from './pdfRoute.mts';

const POINTS_PER_INCH = 72;

async function printDocument({
  html,
  pageLayout,
}: HtmlDocument): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      width: `${pageLayout.width / POINTS_PER_INCH}in`,
      height: `${pageLayout.height / POINTS_PER_INCH}in`,
    });
  } finally {
    await browser.close();
  }
}

function addPdfRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use(PDF_ROUTE, (request, response, next) => {
    // Another site cannot send this content type without a CORS preflight.
    if (request.headers['content-type'] !== 'application/json') {
      next();
      return;
    }
    json(request)
      .then((document) => printDocument(document as HtmlDocument))
      .then((pdf) => response.end(pdf), next);
  });
}

/** Prints HTML with Chromium, the engine that also prints it on Android. */
export const pdfPlugin: Plugin = {
  name: 'pdf',
  configureServer: addPdfRoute,
  configurePreviewServer: addPdfRoute,
};
