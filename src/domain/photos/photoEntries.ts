import type { LogEntry, Photo, Reading } from '../log/logEntry';

export const MAX_PHOTO_DIMENSION = 2048;
export const PHOTO_JPEG_QUALITY = 0.8;
/** The server rejects a larger upload. */
export const MAX_PHOTO_BYTE_COUNT = 10_000_000;

/** A selected photo that is still in a temporary file and has no record. */
export interface PhotoDraft extends Pick<Photo, 'fileExtension' | 'byteCount'> {
  kind: 'draft';
  path: string;
}

export interface TimelineItem {
  entry: LogEntry;
  /** The entry itself if it is a photo, or the photo of a reading. */
  photo?: Photo;
}

export function listPhotos(entries: readonly LogEntry[]): Photo[] {
  return entries.filter((entry) => entry.kind === 'photo');
}

export function findPhotoReading(
  entries: readonly LogEntry[],
  photo: Photo,
): Reading | undefined {
  return entries.find(
    (entry): entry is Reading =>
      entry.kind === 'reading' && entry.photoId === photo.id,
  );
}

export function isPhotoOnlyReading({
  tempC,
  moisturePct,
  note,
}: Reading): boolean {
  return (tempC ?? moisturePct ?? note) === undefined;
}

/** Keeps the order of `entries`. A reading's photo gets no item of its own. */
export function buildTimelineItems(
  entries: readonly LogEntry[],
): TimelineItem[] {
  const photosById = new Map(
    listPhotos(entries).map((photo) => [photo.id, photo]),
  );
  const attachedPhotoIds = new Set<string>();
  const items = entries.map((entry): TimelineItem => {
    if (entry.kind === 'reading' && entry.photoId !== undefined) {
      attachedPhotoIds.add(entry.photoId);
      return { entry, photo: photosById.get(entry.photoId) };
    }
    return { entry, photo: photosById.get(entry.id) };
  });
  return items.filter(({ entry }) => !attachedPhotoIds.has(entry.id));
}
