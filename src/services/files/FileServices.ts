import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { PhotoPicker } from './PhotoPicker';
import type { Sharer } from './Sharer';
import type { ViewCapturer } from './ViewCapturer';
import type { ZipArchiver } from './ZipArchiver';

export interface FileServices {
  filePicker: FilePicker;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  sharer: Sharer;
  viewCapturer: ViewCapturer;
  zipArchiver: ZipArchiver;
}
