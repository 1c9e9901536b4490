import type { FileServices } from '../../services/files/FileServices';
import type { CaptureTarget } from '../../services/files/ViewCapturer';
import type { TemporaryFiles } from './TemporaryFiles';

/** Uses only ASCII letters and digits, which need no escaping in a file URI. */
function getImageFileName(title: string): string {
  const words = title.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return `${['tilth', ...words].join('-')}.png`;
}

export class SharingStore {
  constructor(
    private readonly services: FileServices,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  /**
   * Opens the share sheet for a PNG of `view`, named after `title`. A shared
   * file remains until the next call or launch, for the receiving app to read.
   */
  async shareViewAsImage(view: CaptureTarget, title: string): Promise<void> {
    const { sharer, viewCapturer } = this.services;
    const directory = await this.temporaryFiles.createEmptyDirectory('image');
    const path = `${directory}/${getImageFileName(title)}`;
    await viewCapturer.captureView(view, path);
    if ((await sharer.shareFile(path, 'image/png')) === 'cancelled') {
      await this.temporaryFiles.discardPath(directory);
    }
  }
}
