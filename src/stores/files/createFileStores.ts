import type { CoreStores } from '../createCoreStores';
import { ExportStore } from '../export/ExportStore';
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
  dataExport: ExportStore;
  temporaryFiles: TemporaryFiles;
}

export function createFileStores(core: CoreStores): FileStores {
  const { fileStore } = core.services;
  const temporaryFiles = new TemporaryFiles(fileStore);
  const photoDirectory = new PhotoDirectory(fileStore, core.database);
  const photoFiles = new PhotoFileStore(
    fileStore,
    photoDirectory,
    temporaryFiles,
  );
  startFileCleanup(core, photoDirectory, temporaryFiles);
  return {
    photos: new PhotoStore(core, photoDirectory, temporaryFiles),
    photoFiles,
    sharing: new SharingStore(core.services, temporaryFiles),
    dataExport: new ExportStore(core, photoFiles, temporaryFiles),
    temporaryFiles,
  };
}
