import type { PhotoDraft } from '../../domain/photos/photoEntries';

export type PhotoSource = 'camera' | 'library';

export type PhotoSelection =
  | { status: 'selected'; draft: PhotoDraft }
  | { status: 'cancelled' | 'denied' | 'cameraUnavailable' | 'unsupported' };

export interface PhotoPicker {
  /**
   * Asks for permission if necessary. The draft is a temporary file of at most
   * `MAX_PHOTO_DIMENSION` pixels a side, without location metadata.
   */
  selectPhoto(source: PhotoSource): Promise<PhotoSelection>;
}
