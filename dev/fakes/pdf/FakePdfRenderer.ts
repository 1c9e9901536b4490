import type {
  HtmlDocument,
  PdfRenderer,
} from '../../../src/services/pdf/PdfRenderer';
import type { MemoryFileStore } from '../files/MemoryFileStore';

/** Writes the HTML in place of a PDF, so that tests can read the content. */
export class FakePdfRenderer implements PdfRenderer {
  /** If set, each call rejects with it. */
  error?: Error;

  constructor(private readonly fileStore: MemoryFileStore) {}

  async renderPdf({ html }: HtmlDocument, targetPath: string): Promise<void> {
    if (this.error) {
      throw this.error;
    }
    await this.fileStore.appendText(targetPath, html);
  }
}
