export interface Sharer {
  /**
   * Opens the system share sheet for a file in the cache directory. On Android
   * the receiving app reads the file after this resolves, so it must remain.
   * There is no result, because Android reports many shares as cancelled.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
}
