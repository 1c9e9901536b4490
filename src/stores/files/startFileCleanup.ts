import { when } from 'mobx';
import type { RepositoryChange } from '../../storage/RecordRepository';
import type { CoreStores } from '../createCoreStores';
import type { PhotoDirectory } from './PhotoDirectory';
import type { TemporaryFiles } from './TemporaryFiles';

/** Keeps the directory scan from competing with the first screen. */
export const LAUNCH_CLEANUP_DELAY_MS = 2000;

function listProjectsWithDeletedPhotos({
  records,
}: RepositoryChange): string[] {
  const projectIds = records
    .filter((record) => record.deleted && record.kind === 'photo')
    .flatMap((record) => record.projectId ?? []);
  return [...new Set(projectIds)];
}

/**
 * Removes files as their records are deleted, here or by sync. Failures are
 * ignored, because each launch removes the remaining orphaned files.
 */
export function startFileCleanup(
  { database, services }: CoreStores,
  photoDirectory: PhotoDirectory,
  temporaryFiles: TemporaryFiles,
): void {
  function removeDeletedFiles(change: RepositoryChange): Promise<void>[] {
    if (change.origin === 'erase') {
      return [photoDirectory.removeAllFiles(), temporaryFiles.removeAllFiles()];
    }
    return [
      ...change.deletedProjects.map(({ projectId }) =>
        photoDirectory.removeProjectFiles(projectId),
      ),
      ...listProjectsWithDeletedPhotos(change).map((projectId) =>
        photoDirectory.removeOrphanedFiles(projectId),
      ),
    ];
  }

  function removeStaleFiles(): void {
    void Promise.allSettled([
      photoDirectory.removeAllOrphanedFiles(),
      temporaryFiles.removeStaleFiles(),
    ]);
  }

  database.repository.subscribeToChanges(
    (change) => void Promise.allSettled(removeDeletedFiles(change)),
  );
  when(
    () => database.isOpen,
    () => services.clock.startTimer(removeStaleFiles, LAUNCH_CLEANUP_DELAY_MS),
  );
}
