import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import {
  type Asset,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import {
  MAX_PHOTO_DIMENSION,
  PHOTO_JPEG_QUALITY,
  type PhotoDraft,
} from '../../domain/photos/photoEntries';
import type {
  PhotoPicker,
  PhotoSelection,
} from '../../services/files/PhotoPicker';
import { convertUriToPath } from './fileUris';

// A quality below 1 forces re-encoding, which drops the location metadata.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_DIMENSION,
  maxHeight: MAX_PHOTO_DIMENSION,
  quality: PHOTO_JPEG_QUALITY,
};

const SIGNATURE_BYTE_COUNT = 3;
const EXTENSIONS_BY_BASE64_SIGNATURE: Record<
  string,
  PhotoDraft['fileExtension']
> = { '/9j/': 'jpg', iVBO: 'png' };

async function inspectAsset(asset: Asset | undefined): Promise<PhotoSelection> {
  if (!asset?.uri) {
    return { status: 'unsupported' };
  }
  const path = convertUriToPath(asset.uri);
  // `asset.type` and the file name can describe the format before re-encoding.
  const signature = await RNFS.read(path, SIGNATURE_BYTE_COUNT, 0, 'base64');
  const fileExtension = EXTENSIONS_BY_BASE64_SIGNATURE[signature];
  if (!fileExtension) {
    await RNFS.unlink(path);
    return { status: 'unsupported' };
  }
  const { size } = await RNFS.stat(path);
  return {
    status: 'selected',
    draft: { kind: 'draft', path, fileExtension, byteCount: size },
  };
}

export const nativePhotoPicker: PhotoPicker = {
  async selectPhoto(source) {
    // Android's camera app and both system photo pickers need no permission.
    if (source === 'camera' && Platform.OS === 'ios') {
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission === RESULTS.UNAVAILABLE) {
        return { status: 'cameraUnavailable' };
      }
      if (permission !== RESULTS.GRANTED) {
        return { status: 'denied' };
      }
    }
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker(PICKER_OPTIONS);
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    switch (response.errorCode) {
      case undefined:
        return inspectAsset(response.assets?.[0]);
      case 'permission':
        return { status: 'denied' };
      case 'camera_unavailable':
        return { status: 'cameraUnavailable' };
      case 'others':
        throw new Error(
          `The picker failed for source ${source}: ${response.errorMessage}`,
        );
    }
  },
};
