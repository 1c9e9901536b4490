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

  async downloadFile(url, headers, path) {
    const { statusCode } = await RNFS.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
    }).promise;
    return statusCode;
  },
};
