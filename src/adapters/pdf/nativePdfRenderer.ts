import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfRenderer } from '../../services/pdf/PdfRenderer';
import { nativeFileStore } from '../files/nativeFileStore';

export const nativePdfRenderer: PdfRenderer = {
  async renderPdf({ html, pageLayout }, targetPath) {
    // The library chooses the path, in the system's temporary directory.
    const { filePath } = await generatePDF({
      html,
      width: pageLayout.width,
      height: pageLayout.height,
      // Only iOS reads the remaining options. Its default `bgColor` is grey.
      padding: pageLayout.margin,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    try {
      await nativeFileStore.copyFile(filePath, targetPath);
    } finally {
      await nativeFileStore.removePath(filePath);
    }
  },
};
