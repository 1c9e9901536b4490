import html2canvas from 'html2canvas-pro';
import type { FileServices } from '../../../src/services/files/FileServices';
import type { CaptureTarget } from '../../../src/services/files/ViewCapturer';
import { getBaseName } from '../../../src/utils/filePaths';
import { MemoryZipArchiver } from '../../fakes/files/MemoryZipArchiver';
import { BrowserFilePicker } from './BrowserFilePicker';
import { browserFileStore } from './browserFileStore';
import { BrowserPhotoPicker } from './BrowserPhotoPicker';

const PHONE_PIXEL_RATIO = 3;

async function downloadFile(path: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(browserFileStore.readBlob(path, mimeType));
  link.download = getBaseName(path);
  link.click();
}

async function captureView(
  view: CaptureTarget,
  targetPath: string,
): Promise<void> {
  // In react-native-web, a view's ref is its DOM element.
  const canvas = await html2canvas(view.current as unknown as HTMLElement, {
    scale: PHONE_PIXEL_RATIO,
    backgroundColor: null,
    logging: false,
  });
  const response = await fetch(canvas.toDataURL('image/png'));
  await browserFileStore.writeBlob(targetPath, await response.blob());
}

export function createPreviewFileServices(): FileServices {
  return {
    filePicker: new BrowserFilePicker(browserFileStore),
    fileStore: browserFileStore,
    photoPicker: new BrowserPhotoPicker(),
    sharer: { shareFile: downloadFile },
    viewCapturer: { captureView },
    zipArchiver: new MemoryZipArchiver(browserFileStore),
  };
}
