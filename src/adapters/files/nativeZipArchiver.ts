import { BEST_SPEED, subscribe, zip } from 'react-native-zip-archive';
import type { ZipArchiver } from '../../services/files/ZipArchiver';

export const nativeZipArchiver: ZipArchiver = {
  async zipDirectory(directory, targetPath, { signal, onProgress }) {
    const subscription = subscribe(({ progress }) => onProgress(progress));
    try {
      // Most bytes are photos, which a higher level would not shrink.
      await zip(directory, targetPath, {
        signal,
        compressionLevel: BEST_SPEED,
      });
    } finally {
      subscription.remove();
    }
  },
};
