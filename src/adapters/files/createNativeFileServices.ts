import type { FileServices } from '../../services/files/FileServices';
import { nativeFileStore } from './nativeFileStore';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeSharer } from './nativeSharer';
import { nativeViewCapturer } from './nativeViewCapturer';
import { nativeZipArchiver } from './nativeZipArchiver';

export function createNativeFileServices(): FileServices {
  return {
    fileStore: nativeFileStore,
    photoPicker: nativePhotoPicker,
    sharer: nativeSharer,
    viewCapturer: nativeViewCapturer,
    zipArchiver: nativeZipArchiver,
  };
}
