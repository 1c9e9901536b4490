import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ViewCapturer } from '../../services/files/ViewCapturer';
import { convertUriToPath } from './fileUris';
import { nativeFileStore } from './nativeFileStore';

export const nativeViewCapturer: ViewCapturer = {
  async captureView(view, targetPath) {
    // A path on iOS. On Android, a URI that may be in the external cache.
    const captureUri = await captureRef(view, { format: 'png' });
    try {
      await nativeFileStore.copyFile(convertUriToPath(captureUri), targetPath);
    } finally {
      releaseCapture(captureUri);
    }
  },
};
