import axios from 'axios';
import type { PdfRenderer } from '../../../src/services/pdf/PdfRenderer';
import { browserFileStore } from '../files/browserFileStore';
import { PDF_ROUTE } from './pdfRoute.mts';

/** A page cannot print to a file, so `pdfPlugin` prints for it. */
export const browserPdfRenderer: PdfRenderer = {
  async renderPdf(document, targetPath) {
    const response = await axios.post<Blob>(PDF_ROUTE, document, {
      responseType: 'blob',
    });
    await browserFileStore.writeBlob(targetPath, response.data);
  },
};
