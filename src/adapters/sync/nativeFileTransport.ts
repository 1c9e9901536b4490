import RNFS from 'react-native-fs';
import { getBaseName } from '../../utils/filePaths';
import { convertPathToUri } from '../files/fileUris';
import type { FileTransport } from './createHttpApiClient';

const DOWNLOAD_TIMEOUT_MS = 20_000;

/** Native code streams the files, so no photo passes through JavaScript. */
export const nativeFileTransport: FileTransport = {
  async appendFile(form, fieldName, { path, mimeType }) {
    form.append(fieldName, {
      uri: convertPathToUri(path),
      type: mimeType,
      name: getBaseName(path),
    });
  },

  downloadFile(url, headers, path) {
    return new Promise((resolve, reject) => {
      RNFS.downloadFile({
        fromUrl: url,
        toFile: path,
        headers,
        connectionTimeout: DOWNLOAD_TIMEOUT_MS,
        readTimeout: DOWNLOAD_TIMEOUT_MS,
        // On iOS, a failure with resume data never settles the library's promise.
        resumable: () =>
          reject(new Error(`The download to ${path} was interrupted`)),
      }).promise.then(({ statusCode }) => resolve(statusCode), reject);
    });
  },
};
