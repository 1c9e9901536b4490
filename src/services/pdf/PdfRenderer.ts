/** All lengths are in points, 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface HtmlDocument {
  /** Self-contained. Android reads the margin only from its `@page` rule. */
  html: string;
  pageLayout: PageLayout;
}

export interface PdfRenderer {
  /** Writes a PDF to `targetPath`, which must not exist. */
  renderPdf(document: HtmlDocument, targetPath: string): Promise<void>;
}
