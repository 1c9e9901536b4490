import type { AppServices } from '../../services/AppServices';
import type { CaptureTarget } from '../../services/files/ViewCapturer';
import type { HtmlDocument } from '../../services/pdf/PdfRenderer';
import { normalizeText } from '../../utils/textSearch';
import type { TemporaryFiles } from './TemporaryFiles';

const FILE_TYPES = {
  image: { extension: 'png', mimeType: 'image/png' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
};

/** Uses only ASCII letters and digits, which need no escaping in a file URI. */
function getFileName(title: string, extension: string): string {
  const words = normalizeText(title).match(/[a-z0-9]+/g) ?? [];
  return `${['tilth', ...words].join('-')}.${extension}`;
}

/**
 * Opens the share sheet for a generated file that is named after `title`. A
 * shared file remains until the next call or launch, for the receiving app.
 */
export class SharingStore {
  constructor(
    private readonly services: AppServices,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  shareViewAsImage(view: CaptureTarget, title: string): Promise<void> {
    return this.shareGeneratedFile('image', title, (path) =>
      this.services.viewCapturer.captureView(view, path),
    );
  }

  shareDocumentAsPdf(document: HtmlDocument, title: string): Promise<void> {
    return this.shareGeneratedFile('pdf', title, (path) =>
      this.services.pdfRenderer.renderPdf(document, path),
    );
  }

  private async shareGeneratedFile(
    fileType: keyof typeof FILE_TYPES,
    title: string,
    writeFile: (path: string) => Promise<void>,
  ): Promise<void> {
    const { extension, mimeType } = FILE_TYPES[fileType];
    const directory = await this.temporaryFiles.createEmptyDirectory(fileType);
    const path = `${directory}/${getFileName(title, extension)}`;
    await writeFile(path);
    await this.services.sharer.shareFile(path, mimeType);
  }
}
