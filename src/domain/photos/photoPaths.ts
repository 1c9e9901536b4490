import type { Photo } from '../log/logEntry';

export const PHOTO_DIRECTORY_NAME = 'photos';

export const PHOTO_MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };

export type PhotoFileKey = Pick<Photo, 'id' | 'projectId' | 'fileExtension'>;

/** Leaves a UUID unchanged, and keeps any other id from forming a path. */
export function convertToPathSegment(id: string): string {
  return id.replace(/[^\w-]/g, '_');
}

/** Returns the name relative to the document directory and to an export's root. */
export function getPhotoFileName(photo: PhotoFileKey): string {
  return [
    PHOTO_DIRECTORY_NAME,
    convertToPathSegment(photo.projectId),
    `${convertToPathSegment(photo.id)}.${photo.fileExtension}`,
  ].join('/');
}

export function getPhotoPath(
  rootDirectory: string,
  photo: PhotoFileKey,
): string {
  return `${rootDirectory}/${getPhotoFileName(photo)}`;
}
