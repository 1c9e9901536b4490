import { listPhotos } from '../../domain/photos/photoEntries';
import { getPhotoPath } from '../../domain/photos/photoPaths';
import type { FileStore } from '../../services/files/FileStore';
import type { RecordRepository } from '../../storage/RecordRepository';

/** Counts the photo records whose file this device has not downloaded. */
export async function countAbsentPhotos(
  repository: RecordRepository,
  fileStore: FileStore,
): Promise<number> {
  const projectIds = Array.from(repository.headers)
    .filter(([, header]) => header.summary.photoCount > 0)
    .map(([projectId]) => projectId);
  let absentCount = 0;
  for (const projectId of projectIds) {
    for (const photo of listPhotos(await repository.loadLog(projectId))) {
      const path = getPhotoPath(fileStore.documentDirectory, photo);
      if (!(await fileStore.hasPath(path))) {
        absentCount += 1;
      }
    }
  }
  return absentCount;
}
