import {
  EXPORT_FILE_NAMES,
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  type ExportedRecord,
  type ExportManifest,
  formatIsoTimestamp,
  getRecordFileName,
  MAX_RECORDS_PER_FILE,
} from '../../domain/export/exportFormat';
import { formatProjectsJson } from '../../domain/export/projectsJson';
import {
  formatCsvHeader,
  formatCsvRows,
} from '../../domain/export/readingsCsv';
import type { LogEntry, Photo } from '../../domain/log/logEntry';
import { listPhotos } from '../../domain/photos/photoEntries';
import {
  getPhotoFileName,
  PHOTO_DIRECTORY_NAME,
} from '../../domain/photos/photoPaths';
import type { FileStore } from '../../services/files/FileStore';
import type { ProgressOptions } from '../../services/files/ZipArchiver';
import { convertToLog } from '../../storage/partitions/convertToLog';
import {
  CATALOG_PARTITION_ID,
  type StoredRecord,
} from '../../storage/storedRecord';
import { throwIfAborted } from '../../utils/async/throwIfAborted';
import { waitUnlessAborted } from '../../utils/async/waitUnlessAborted';
import { getParentDirectory } from '../../utils/filePaths';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import type { CoreStores } from '../createCoreStores';
import type { PhotoFileStore } from '../files/PhotoFileStore';

/** Omits the transfer state, which belongs to this device. */
function convertToExportedRecord(record: StoredRecord): ExportedRecord {
  const { kind, id, projectId, updatedAt, body, unsupportedBody } = record;
  return { kind, id, projectId, updatedAt, body, unsupportedBody };
}

/** Writes the files of one export to `directory`, one project at a time. */
export class ExportWriter {
  private readonly fileStore: FileStore;
  private readonly decimalSeparator: string;
  private readonly manifest: ExportManifest;
  private canDownloadPhotos = true;

  constructor(
    private readonly core: CoreStores,
    private readonly photoFiles: PhotoFileStore,
    private readonly directory: string,
    private readonly options: ProgressOptions,
  ) {
    this.fileStore = core.services.fileStore;
    this.decimalSeparator = core.preferences.format.decimalSeparator;
    this.manifest = {
      format: EXPORT_FORMAT_NAME,
      formatVersion: EXPORT_FORMAT_VERSION,
      exportedAt: formatIsoTimestamp(core.services.clock.getCurrentTime()),
      recordFileCount: 0,
      recordCounts: {},
      missingPhotoCount: 0,
    };
  }

  async writeFiles({
    isPartial,
  }: Pick<ExportManifest, 'isPartial'>): Promise<ExportManifest> {
    this.manifest.isPartial = isPartial;
    const catalogRecords = await this.writeRecords(CATALOG_PARTITION_ID);
    const projectIds = catalogRecords
      .filter((record) => record.kind === 'project')
      .map((record) => record.id);
    const projects = projectIds.flatMap(
      (projectId) =>
        this.core.projects.findAssessment(projectId)?.project ?? [],
    );
    await this.appendText(
      EXPORT_FILE_NAMES.projects,
      formatProjectsJson(projects),
    );
    await this.appendText(
      EXPORT_FILE_NAMES.readings,
      formatCsvHeader(this.decimalSeparator),
    );
    for (const [index, projectId] of projectIds.entries()) {
      await this.writeLog(projectId, (fraction) =>
        this.options.onProgress((index + fraction) / projectIds.length),
      );
    }
    await this.writeQuarantine();
    if (await this.core.database.storage.hasDataLoss()) {
      // The lost values may have held the records of these photos.
      await this.copyUnreferencedPhotos();
    }
    await this.appendText(
      EXPORT_FILE_NAMES.manifest,
      JSON.stringify(this.manifest, null, 2),
    );
    return this.manifest;
  }

  private async writeLog(
    projectId: string,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const entries = convertToLog(await this.writeRecords(projectId));
    await this.writeReadings(projectId, entries);
    const photos = listPhotos(entries);
    for (const [index, photo] of photos.entries()) {
      onProgress(index / photos.length);
      await this.writePhoto(photo);
    }
    onProgress(1);
  }

  /** Writes and returns the partition's live records, whatever their kind. */
  private async writeRecords(partitionId: string): Promise<StoredRecord[]> {
    const storedRecords =
      await this.core.database.repository.loadRecords(partitionId);
    const records = storedRecords.filter((record) => !record.deleted);
    for (const chunk of splitIntoChunks(records, MAX_RECORDS_PER_FILE)) {
      await this.appendText(
        getRecordFileName(this.manifest.recordFileCount),
        JSON.stringify(chunk.map(convertToExportedRecord)),
      );
      this.manifest.recordFileCount += 1;
    }
    const { recordCounts } = this.manifest;
    for (const { kind } of records) {
      recordCounts[kind] = (recordCounts[kind] ?? 0) + 1;
    }
    return records;
  }

  private async writeReadings(
    projectId: string,
    entries: LogEntry[],
  ): Promise<void> {
    const projectName = this.core.catalog.findEntity(
      'project',
      projectId,
    )?.name;
    const readings = entries.filter((entry) => entry.kind === 'reading');
    for (const chunk of splitIntoChunks(readings, MAX_RECORDS_PER_FILE)) {
      await this.appendText(
        EXPORT_FILE_NAMES.readings,
        formatCsvRows(projectName, chunk, this.decimalSeparator),
      );
    }
  }

  private async writePhoto(photo: Photo): Promise<void> {
    throwIfAborted(this.options.signal);
    const fileName = getPhotoFileName(photo);
    // One failed download ends them all, so that each does not await a timeout.
    if (this.canDownloadPhotos) {
      const status = await waitUnlessAborted(
        this.photoFiles.requestFile(photo),
        this.options.signal,
      );
      this.canDownloadPhotos = status !== 'unavailable';
    }
    if (await this.fileStore.hasPath(this.getDocumentPath(fileName))) {
      await this.copyDocument(fileName);
    } else {
      this.manifest.missingPhotoCount += 1;
    }
  }

  /** Must follow the logs, because reading a damaged page quarantines it. */
  private async writeQuarantine(): Promise<void> {
    const texts = await this.core.database.storage.readQuarantine();
    if (Object.keys(texts).length > 0) {
      await this.appendText(
        EXPORT_FILE_NAMES.quarantine,
        JSON.stringify(texts, null, 2),
      );
    }
  }

  private async copyUnreferencedPhotos(): Promise<void> {
    for (const directoryName of await this.listDocuments(
      PHOTO_DIRECTORY_NAME,
    )) {
      for (const fileName of await this.listDocuments(directoryName)) {
        if (!(await this.fileStore.hasPath(`${this.directory}/${fileName}`))) {
          await this.copyDocument(fileName);
        }
      }
    }
  }

  private getDocumentPath(relativeName: string): string {
    return `${this.fileStore.documentDirectory}/${relativeName}`;
  }

  private async listDocuments(directoryName: string): Promise<string[]> {
    const entries = await this.fileStore.listDirectory(
      this.getDocumentPath(directoryName),
    );
    return entries.map(({ name }) => `${directoryName}/${name}`);
  }

  private async copyDocument(fileName: string): Promise<void> {
    await this.fileStore.copyFile(
      this.getDocumentPath(fileName),
      await this.preparePath(fileName),
    );
  }

  private async appendText(fileName: string, text: string): Promise<void> {
    await this.fileStore.appendText(await this.preparePath(fileName), text);
  }

  private async preparePath(fileName: string): Promise<string> {
    throwIfAborted(this.options.signal);
    const path = `${this.directory}/${fileName}`;
    await this.fileStore.createDirectory(getParentDirectory(path));
    return path;
  }
}
