import { sum } from 'd3-array';
import {
  convertToPathSegment,
  getPhotoPath,
  PHOTO_DIRECTORY_NAME,
  type PhotoFileKey,
} from '../../domain/photos/photoPaths';
import type { DirectoryEntry, FileStore } from '../../services/files/FileStore';
import { CATALOG_PARTITION_ID } from '../../storage/storedRecord';
import { SerialQueue } from '../../utils/async/SerialQueue';
import { getParentDirectory } from '../../utils/filePaths';
import type { DatabaseStore } from '../DatabaseStore';
import type { TemporaryFiles } from './TemporaryFiles';

export interface PhotoCopy {
  sourcePath: string;
  target: PhotoFileKey;
}

/**
 * The photo files on this device, in one directory per project. A file is
 * written before its record and removed after it, so an interruption can leave
 * an orphaned file but never a record without its file.
 */
export class PhotoDirectory {
  private readonly rootDirectory: string;
  // Keeps a removal from running between a file's write and its record's.
  private readonly queue = new SerialQueue();

  constructor(
    private readonly fileStore: FileStore,
    private readonly database: DatabaseStore,
    private readonly temporaryFiles: TemporaryFiles,
  ) {
    this.rootDirectory = `${fileStore.documentDirectory}/${PHOTO_DIRECTORY_NAME}`;
  }

  getPath(photo: PhotoFileKey): string {
    return getPhotoPath(this.fileStore.documentDirectory, photo);
  }

  /** Copies each absent file, then calls `saveRecords`. A failure undoes the copies. */
  addFiles<Result>(
    copies: PhotoCopy[],
    saveRecords: () => Promise<Result>,
    onFileAdded?: () => void,
  ): Promise<Result> {
    return this.queue.runTask(async () => {
      const addedPaths: string[] = [];
      try {
        for (const { sourcePath, target } of copies) {
          const path = this.getPath(target);
          if (!(await this.fileStore.hasPath(path))) {
            await this.copyAtomically(sourcePath, path);
            addedPaths.push(path);
          }
          onFileAdded?.();
        }
        return await saveRecords();
      } catch (error) {
        for (const path of addedPaths) {
          await this.fileStore.removePath(path);
        }
        throw error;
      }
    });
  }

  /** Moves `sourcePath` to the path of a photo that already has a record. */
  async addDownloadedFile(
    photo: PhotoFileKey,
    sourcePath: string,
  ): Promise<void> {
    const path = this.getPath(photo);
    await this.queue.runTask(async () => {
      // The record may have been deleted during the download.
      const records = await this.database.repository.loadRecords(
        photo.projectId,
      );
      if (records.some(({ id, deleted }) => id === photo.id && !deleted)) {
        await this.fileStore.createDirectory(getParentDirectory(path));
        await this.fileStore.moveFile(sourcePath, path);
      }
    });
  }

  removeAllFiles(): Promise<void> {
    return this.queue.runTask(() =>
      this.fileStore.removePath(this.rootDirectory),
    );
  }

  removeProjectFiles(projectId: string): Promise<void> {
    return this.queue.runTask(() =>
      this.fileStore.removePath(this.getProjectDirectory(projectId)),
    );
  }

  /** Removes the files of one project that no photo record refers to. */
  removeOrphanedFiles(projectId: string): Promise<void> {
    return this.queue.runTask(() =>
      this.removeOrphans(
        this.getProjectDirectory(projectId),
        projectId,
        'photo',
      ),
    );
  }

  /** Reads the log of a project only if its files differ from its summary. */
  async removeAllOrphanedFiles(): Promise<void> {
    await this.queue.runTask(() =>
      this.removeOrphans(this.rootDirectory, CATALOG_PARTITION_ID, 'project'),
    );
    const directories = await this.fileStore.listDirectory(this.rootDirectory);
    for (const { name: projectId } of directories) {
      const files = await this.fileStore.listDirectory(
        this.getProjectDirectory(projectId),
      );
      if (!this.matchesSummary(projectId, files)) {
        await this.removeOrphanedFiles(projectId);
      }
    }
  }

  /** An interrupted copy must not leave a truncated file at `targetPath`. */
  private async copyAtomically(
    sourcePath: string,
    targetPath: string,
  ): Promise<void> {
    const temporaryPath = await this.temporaryFiles.allocatePath('tmp');
    try {
      await this.fileStore.copyFile(sourcePath, temporaryPath);
      await this.fileStore.createDirectory(getParentDirectory(targetPath));
      await this.fileStore.moveFile(temporaryPath, targetPath);
    } catch (error) {
      await this.temporaryFiles.discardPath(temporaryPath);
      throw error;
    }
  }

  private getProjectDirectory(projectId: string): string {
    return `${this.rootDirectory}/${convertToPathSegment(projectId)}`;
  }

  private matchesSummary(projectId: string, files: DirectoryEntry[]): boolean {
    const summary = this.database.repository.headers.get(projectId)?.summary;
    return (
      summary?.photoCount === files.length &&
      summary.photoByteCount === sum(files, (file) => file.byteCount)
    );
  }

  /** Each entry of `directory` is named after the id of a record of `kind`. */
  private async removeOrphans(
    directory: string,
    partitionId: string,
    kind: 'project' | 'photo',
  ): Promise<void> {
    const entries = await this.fileStore.listDirectory(directory);
    if (entries.length === 0) {
      return;
    }
    const records = await this.database.repository.loadRecords(partitionId);
    const recordsByName = new Map(
      records
        .filter((record) => record.kind === kind)
        .map((record) => [convertToPathSegment(record.id), record]),
    );
    // Follows `loadRecords`, which is what detects a damaged page.
    const hasDataLoss = await this.database.storage.hasDataLoss();
    for (const { name } of entries) {
      const record = recordsByName.get(name.replace(/\.\w+$/, ''));
      // After a data loss, a file without a record may be the only copy.
      const isOrphan = record ? record.deleted : !hasDataLoss;
      if (isOrphan) {
        await this.fileStore.removePath(`${directory}/${name}`);
      }
    }
  }
}
