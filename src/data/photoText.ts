import type { IconName } from '../types/icon';

export const MISSING_PHOTO_TEXT = {
  notUploaded: {
    icon: 'cloud-clock-outline',
    title: 'Not uploaded yet',
    message:
      'The sync server doesn’t have this photo. If it’s still on the phone that took it, open Tilth there while online.',
  },
  unavailable: {
    icon: 'cloud-off-outline',
    title: 'Not on this phone yet',
    message:
      'To download this photo, check that you’re online and signed in, then try again.',
  },
} satisfies Record<string, { icon: IconName; title: string; message: string }>;

export const PHOTO_PERMISSION_TEXT = {
  camera: {
    title: 'Camera access is off',
    message:
      'Tilth uses the camera only for the photos you add to a batch. Turn it on in Settings, or choose a photo from your library.',
  },
  library: {
    title: 'Photo access is off',
    message:
      'Tilth only sees the photos you choose for a batch. Turn photo access on in Settings, or use the camera.',
  },
};

export const PHOTO_ERROR_TEXT = {
  cameraUnavailable:
    'The camera isn’t available. Choose a photo from your library instead.',
  unsupported: 'Tilth can’t use that picture. Choose another, or take a photo.',
};
