import type { PullHooks } from '../../sync/PullHooks';
import type { CoreStores } from '../createCoreStores';
import { RestoreStore } from '../restore/RestoreStore';
import { RestoreWriter } from '../restore/RestoreWriter';
import { PhotoDirectory } from './PhotoDirectory';
import { PhotoFileStore } from './PhotoFileStore';
import { PhotoStore } from './PhotoStore';
import { SharingStore } from './SharingStore';
import { startFileCleanup } from './startFileCleanup';
import { TemporaryFiles } from './TemporaryFiles';

export interface FileStores {
  photos: PhotoStore;
  photoFiles: PhotoFileStore;
  sharing: SharingStore;
  restore: RestoreStore;
  pullHooks: PullHooks;
  temporaryFiles: TemporaryFiles;
}

export function createFileStores(core: CoreStores): FileStores {
  const { fileStore } = core.services;
  const temporaryFiles = new TemporaryFiles(fileStore);
  const photoDirectory = new PhotoDirectory(
    fileStore,
    core.database,
    temporaryFiles,
  );
  const photoFiles = new PhotoFileStore(
    fileStore,
    photoDirectory,
    temporaryFiles,
  );
  const restoreWriter = new RestoreWriter(core, photoDirectory);
  startFileCleanup(core, photoDirectory, temporaryFiles);
  return {
    photos: new PhotoStore(core, photoDirectory, temporaryFiles),
    photoFiles,
    sharing: new SharingStore(core.services, temporaryFiles),
    restore: new RestoreStore(core, restoreWriter, temporaryFiles),
    pullHooks: restoreWriter,
    temporaryFiles,
  };
}
