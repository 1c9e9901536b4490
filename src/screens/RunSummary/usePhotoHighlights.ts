import { useState } from 'react';
import type { Photo } from '../../domain/log/logEntry';
import { useAppStores } from '../../hooks/useAppStores';
import { sampleEvenly } from '../../utils/sampleEvenly';

const MAX_HIGHLIGHT_COUNT = 4;

interface PhotoHighlightState {
  /** As many photos as fit on the shared card. Each has its file. */
  highlights: Photo[];
  /** While true, a capture of the card would lack a photo. */
  areHighlightsLoading: boolean;
  markPhotoLoaded: (photoId: string) => void;
}

/** The calling component must be an observer. */
export function usePhotoHighlights(photos: Photo[]): PhotoHighlightState {
  const { photoFiles } = useAppStores();
  const [loadedIds, setLoadedIds] = useState<string[]>([]);
  const candidates = sampleEvenly(photos, MAX_HIGHLIGHT_COUNT);

  function isPhotoLoading(photo: Photo): boolean {
    const status = photoFiles.getStatus(photo);
    return status === 'present'
      ? !loadedIds.includes(photo.id)
      : status === 'checking' || status === 'downloading';
  }

  return {
    highlights: candidates.filter(
      (photo) => photoFiles.getStatus(photo) === 'present',
    ),
    areHighlightsLoading: candidates.some(isPhotoLoading),
    markPhotoLoaded: (photoId) =>
      setLoadedIds((ids) => (ids.includes(photoId) ? ids : [...ids, photoId])),
  };
}
