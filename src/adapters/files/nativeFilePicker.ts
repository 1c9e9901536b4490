import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { FilePicker, FileRequest } from '../../services/files/FilePicker';
import { getBaseName, getParentDirectory } from '../../utils/filePaths';
import { convertUriToPath } from './fileUris';
import { nativeFileStore } from './nativeFileStore';

const IOS_TYPE_IDENTIFIERS = { csv: 'public.text', zip: 'public.zip-archive' };

async function pickDocument(
  fileType: FileRequest['fileType'],
): Promise<DocumentPickerResponse | undefined> {
  // On Android, a file keeps whichever MIME type its sender gave it.
  const type =
    Platform.OS === 'ios' ? IOS_TYPE_IDENTIFIERS[fileType] : types.allFiles;
  try {
    const [document] = await pick({ type, mode: 'import' });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return undefined;
    }
    throw error;
  }
}

async function copyDocument(
  { uri, size }: DocumentPickerResponse,
  targetPath: string,
): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: getBaseName(targetPath) }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${uri} (size ${size}) failed: ${copy.copyError}`);
  }
  const copyPath = convertUriToPath(copy.localUri);
  try {
    await nativeFileStore.moveFile(copyPath, targetPath);
  } finally {
    // The library creates one directory for each copy.
    await nativeFileStore.removePath(getParentDirectory(copyPath));
  }
}

/** In import mode, iOS returns a copy that the app owns, and Android the original. */
async function discardDocument({ uri }: DocumentPickerResponse): Promise<void> {
  if (Platform.OS === 'ios') {
    await nativeFileStore.removePath(convertUriToPath(uri));
  }
}

export const nativeFilePicker: FilePicker = {
  async selectFile({ fileType, targetPath, maxByteCount = Infinity }) {
    const document = await pickDocument(fileType);
    if (!document) {
      return { status: 'cancelled' };
    }
    const name = document.name ?? `file.${fileType}`;
    if (document.size !== null && document.size > maxByteCount) {
      await discardDocument(document);
      return { status: 'tooLarge', name, byteCount: document.size };
    }
    await copyDocument(document, targetPath);
    // A cloud provider may report no size before the file is copied.
    const { size: byteCount } = await RNFS.stat(targetPath);
    if (byteCount > maxByteCount) {
      await nativeFileStore.removePath(targetPath);
      return { status: 'tooLarge', name, byteCount };
    }
    return { status: 'selected', name, byteCount };
  },
};
