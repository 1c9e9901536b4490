import type { FileServices } from '../../../src/services/files/FileServices';
import { FakeFilePicker } from './FakeFilePicker';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakeSharer } from './FakeSharer';
import { FakeViewCapturer } from './FakeViewCapturer';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryZipArchiver } from './MemoryZipArchiver';

export interface FakeFileServices extends FileServices {
  filePicker: FakeFilePicker;
  fileStore: MemoryFileStore;
  photoPicker: FakePhotoPicker;
  sharer: FakeSharer;
  viewCapturer: FakeViewCapturer;
}

export function createFakeFileServices(
  fileStore = new MemoryFileStore(),
): FakeFileServices {
  return {
    filePicker: new FakeFilePicker(fileStore),
    fileStore,
    photoPicker: new FakePhotoPicker(fileStore),
    sharer: new FakeSharer(fileStore),
    viewCapturer: new FakeViewCapturer(fileStore),
    zipArchiver: new MemoryZipArchiver(fileStore),
  };
}
