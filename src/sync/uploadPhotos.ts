import { sort } from 'd3-array';
import type { Photo } from '../domain/log/logEntry';
import { listPhotos } from '../domain/photos/photoEntries';
import { getPhotoPath, PHOTO_MIME_TYPES } from '../domain/photos/photoPaths';
import type { OutboxState } from '../domain/records/recordKinds';
import { hasStatus } from '../services/sync/ApiError';
import { convertToLog } from '../storage/partitions/convertToLog';
import type { RecordRepository } from '../storage/RecordRepository';
import { listPartitionIds } from './outbox';
import { getRefusalMessage } from './refusals';
import type { SyncContext } from './SyncContext';

type UploadResult = Omit<OutboxState, 'syncState'>;

/**
 * Uploads the pending photos whose records the server has accepted. Returns
 * early once `shouldStop` is true, so that records wait for one photo at most.
 * A failed attempt is counted in `failureCountsById` and ends the call.
 */
export async function uploadPhotos(
  context: SyncContext,
  failureCountsById: Map<string, number>,
  shouldStop: () => boolean,
): Promise<void> {
  const { repository } = context;
  for await (const photo of generateUploads(repository, failureCountsById)) {
    if (shouldStop()) {
      return;
    }
    const result = await uploadPhoto(context, photo).catch((error: unknown) => {
      failureCountsById.set(
        photo.id,
        (failureCountsById.get(photo.id) ?? 0) + 1,
      );
      throw error;
    });
    context.assertActive();
    await repository.writeRecords('sync', [photo], (_, local) =>
      local?.uploadState === 'pending' ? { ...local, ...result } : undefined,
    );
  }
}

/** Yields the photos with the fewest failures first, so that none blocks the rest. */
async function* generateUploads(
  repository: RecordRepository,
  failureCountsById: ReadonlyMap<string, number>,
): AsyncGenerator<Photo> {
  const projectIds = listPartitionIds(
    repository,
    (outbox) => outbox.pendingUploadCount > 0,
  );
  const failedPhotos: Photo[] = [];
  for (const projectId of projectIds) {
    const records = await repository.loadPendingRecords(
      projectId,
      'uploadState',
    );
    const photos = listPhotos(convertToLog(records)).filter(
      (photo) => photo.syncState === 'synced',
    );
    failedPhotos.push(...photos.filter(({ id }) => failureCountsById.has(id)));
    yield* photos.filter(({ id }) => !failureCountsById.has(id));
  }
  yield* sort(failedPhotos, ({ id }) => failureCountsById.get(id));
}

/** Rejects if the upload should be retried. */
async function uploadPhoto(
  context: SyncContext,
  photo: Photo,
): Promise<UploadResult> {
  const { api, fileStore, token } = context;
  const path = getPhotoPath(fileStore.documentDirectory, photo);
  if (!(await fileStore.hasPath(path))) {
    // Another device took the photo, and this one has not downloaded it.
    return { uploadState: undefined };
  }
  context.assertActive();
  try {
    const mimeType = PHOTO_MIME_TYPES[photo.fileExtension];
    const cloudRef = await api.uploadPhoto(token, photo.id, { path, mimeType });
    return { uploadState: 'done', cloudRef };
  } catch (error) {
    const syncError = getRefusalMessage(error);
    // A 404 means a deletion or a server restore. The next pull detects both.
    if (syncError === undefined || hasStatus(error, 404)) {
      throw error;
    }
    return { uploadState: 'failed', syncError };
  }
}
