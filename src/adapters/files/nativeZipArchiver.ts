import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { ZipArchiver } from '../../services/files/ZipArchiver';

async function runWithProgress(
  onProgress: (fraction: number) => void,
  operation: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export const nativeZipArchiver: ZipArchiver = {
  zipDirectory: (directory, targetPath, { signal, onProgress }) =>
    runWithProgress(onProgress, () =>
      // Most bytes are photos, which a higher level would not shrink.
      zip(directory, targetPath, { signal, compressionLevel: BEST_SPEED }),
    ),

  async listEntries(zipPath) {
    const entries = await listContents(zipPath);
    return entries.map(({ path, size }) => ({ path, byteCount: size }));
  },

  extractZip: (zipPath, directory, { signal, onProgress }) =>
    runWithProgress(onProgress, () => unzip(zipPath, directory, { signal })),
};
