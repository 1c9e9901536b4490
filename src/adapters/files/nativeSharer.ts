import Share from 'react-native-share';
import type { Sharer } from '../../services/files/Sharer';
import { convertPathToUri } from './fileUris';

export const nativeSharer: Sharer = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
