import { fromByteArray } from 'base64-js';
import RNFS from 'react-native-fs';
import type { FileStore } from '../../services/files/FileStore';
import { convertPathToUri } from './fileUris';

export const nativeFileStore: FileStore = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  getUri: convertPathToUri,
  getFreeByteCount: async () => (await RNFS.getFSInfo()).freeSpace,
  hasPath: (path) => RNFS.exists(path),
  // By default, iOS copies the document directory to the iCloud backup.
  createDirectory: (path) =>
    RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  // The library's own UTF-8 mode is slow, and throws on a truncated emoji.
  appendText: (path, text) =>
    RNFS.appendFile(
      path,
      fromByteArray(new TextEncoder().encode(text)),
      'base64',
    ),
  copyFile: (sourcePath, targetPath) => RNFS.copyFile(sourcePath, targetPath),
  moveFile: (sourcePath, targetPath) => RNFS.moveFile(sourcePath, targetPath),

  // `fetch` decodes in native code. `RNFS.readFile` blocks the JavaScript thread.
  async readText(path) {
    const response = await fetch(convertPathToUri(path));
    const text: unknown = await response.text();
    // iOS returns no string for invalid UTF-8.
    if (typeof text !== 'string') {
      throw new Error(`${path} is not valid UTF-8`);
    }
    return text;
  },

  async listDirectory(path) {
    const items = (await RNFS.exists(path)) ? await RNFS.readDir(path) : [];
    return items.map(({ name, size }) => ({ name, byteCount: size }));
  },

  async removePath(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
};
