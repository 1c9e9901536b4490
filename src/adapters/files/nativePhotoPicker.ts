import { Platform } from 'react-native';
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
import { nativeFileStore } from './nativeFileStore';

// A quality below 1 forces re-encoding, which drops the location metadata.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_DIMENSION,
  maxHeight: MAX_PHOTO_DIMENSION,
  quality: PHOTO_JPEG_QUALITY,
  includeBase64: true,
};

const JPEG_SIGNATURE = '\xff\xd8\xff';
const PNG_SIGNATURE = '\x89PNG';
/** The Exif entry that points to the GPS data, in both byte orders. */
const EXIF_GPS_ENTRIES = [
  '\x88\x25\0\x04\0\0\0\x01',
  '\x25\x88\x04\0\x01\0\0\0',
];
const ANDROID_TEMPORARY_PREFIX = 'rn_image_picker_lib_temp_';

/** Reads the bytes, because `asset.type` can name the format before encoding. */
function convertToDraft({ uri, base64 = '' }: Asset): PhotoDraft | undefined {
  const bytes = atob(base64);
  const isJpeg = bytes.startsWith(JPEG_SIGNATURE);
  const isSupported = isJpeg || bytes.startsWith(PNG_SIGNATURE);
  // Android returns the original, with its metadata, if re-encoding fails.
  const hasLocation = EXIF_GPS_ENTRIES.some((entry) => bytes.includes(entry));
  if (!uri || !isSupported || hasLocation) {
    return undefined;
  }
  return {
    kind: 'draft',
    path: convertUriToPath(uri),
    fileExtension: isJpeg ? 'jpg' : 'png',
    byteCount: bytes.length,
  };
}

/** On Android, the library leaves a copy of each original in the cache. */
async function removeOriginals(draft: PhotoDraft | undefined): Promise<void> {
  const { cacheDirectory } = nativeFileStore;
  for (const { name } of await nativeFileStore.listDirectory(cacheDirectory)) {
    const path = `${cacheDirectory}/${name}`;
    if (
      name.startsWith(ANDROID_TEMPORARY_PREFIX) &&
      !draft?.path.endsWith(name)
    ) {
      await nativeFileStore.removePath(path);
    }
  }
}

async function acceptAsset(asset: Asset = {}): Promise<PhotoSelection> {
  const draft = convertToDraft(asset);
  await removeOriginals(draft);
  return draft ? { status: 'selected', draft } : { status: 'unsupported' };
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
        return acceptAsset(response.assets?.[0]);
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
