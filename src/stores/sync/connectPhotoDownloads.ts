import { reaction } from 'mobx';
import type { ApiClient } from '../../services/sync/ApiClient';
import { hasStatus } from '../../services/sync/ApiError';
import type { PhotoFileStore } from '../files/PhotoFileStore';
import type { SessionStore } from './SessionStore';
import type { SyncStore } from './SyncStore';

/** Lets `photoFiles` fetch a missing file when its photo is displayed. */
export function connectPhotoDownloads(
  photoFiles: PhotoFileStore,
  api: ApiClient,
  session: SessionStore,
  sync: SyncStore,
): void {
  photoFiles.setDownloader(async (photo, targetPath) => {
    if (!session.credentials) {
      return 'unavailable';
    }
    try {
      await api.downloadPhoto(session.credentials.token, photo.id, targetPath);
      return 'downloaded';
    } catch (error) {
      return hasStatus(error, 404) ? 'notUploaded' : 'unavailable';
    }
  });

  reaction(
    () => sync.status,
    (status) => {
      if (status === 'synced' || status === 'refused') {
        photoFiles.retryDownloads();
      }
    },
  );
}
