import type { FileServices } from '../../services/files/FileServices';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileStore } from './nativeFileStore';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeSharer } from './nativeSharer';
import { nativeViewCapturer } from './nativeViewCapturer';
import { nativeZipArchiver } from './nativeZipArchiver';

export function createNativeFileServices(): FileServices {
  return {
    filePicker: nativeFilePicker,
    fileStore: nativeFileStore,
    photoPicker: nativePhotoPicker,
    sharer: nativeSharer,
    viewCapturer: nativeViewCapturer,
    zipArchiver: nativeZipArchiver,
  };
}
