import { sum } from 'd3-array';
import {
  EXPORT_FILE_NAMES,
  type ExportManifest,
  getRecordFileName,
  RECORD_DIRECTORY_NAME,
} from '../../domain/export/exportFormat';
import { getPhotoPath } from '../../domain/photos/photoPaths';
import {
  findRootPrefix,
  isEscapingPath,
  parseManifest,
} from '../../domain/restore/exportChecks';
import {
  MAX_RECORD_BYTE_COUNT,
  InvalidExportError,
} from '../../domain/restore/restoreErrors';
import type { FileStore } from '../../services/files/FileStore';
import type { ProgressOptions } from '../../services/files/ZipArchiver';
import { getRecordKey, type StoredRecord } from '../../storage/storedRecord';
import { throwIfAborted } from '../../utils/async/throwIfAborted';
import type { CoreStores } from '../createCoreStores';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { parseRecordFile } from './parseRecordFile';
import { convertToPhoto } from './restoreRules';

/** The share of the reported progress that extraction takes. */
const EXTRACTION_FRACTION = 0.5;

export interface ExportContent {
  /** Holds the extracted `photos/`. */
  directory: string;
  manifest: ExportManifest;
  records: StoredRecord[];
}

/** Extracts and validates one export. It writes to `outputDirectory` only. */
export class ExportReader {
  private readonly fileStore: FileStore;

  constructor(
    private readonly core: CoreStores,
    private readonly outputDirectory: string,
    private readonly options: ProgressOptions,
  ) {
    this.fileStore = core.services.fileStore;
  }

  async readExport(zipPath: string): Promise<ExportContent> {
    const directory = await this.extractFiles(zipPath);
    const manifest = parseManifest(
      await this.readText(`${directory}/${EXPORT_FILE_NAMES.manifest}`),
    );
    const records = await this.readRecords(directory, manifest);
    const content = { directory, manifest, records };
    await this.checkPhotoFiles(content);
    return content;
  }

  /** Returns the directory that holds the manifest. */
  private async extractFiles(zipPath: string): Promise<string> {
    const { signal, onProgress } = this.options;
    const rootPrefix = await this.checkEntries(zipPath);
    await this.core.services.zipArchiver
      .extractZip(zipPath, this.outputDirectory, {
        signal,
        onProgress: (fraction) => onProgress(fraction * EXTRACTION_FRACTION),
      })
      .catch(() => {
        throw new InvalidExportError('damaged');
      });
    return `${this.outputDirectory}/${rootPrefix}`.replace(/\/$/, '');
  }

  /** Returns the root prefix, or refuses the zip before any file is written. */
  private async checkEntries(zipPath: string): Promise<string> {
    const entries = await this.core.services.zipArchiver
      .listEntries(zipPath)
      .catch(() => {
        throw new InvalidExportError('notZip');
      });
    const paths = entries.map((entry) => entry.path);
    if (paths.some(isEscapingPath)) {
      throw new InvalidExportError('unsafePath');
    }
    const rootPrefix = findRootPrefix(paths);
    if (rootPrefix === undefined) {
      throw new InvalidExportError('foreign');
    }
    const parsedEntries = entries.filter(
      ({ path }) =>
        path === rootPrefix + EXPORT_FILE_NAMES.manifest ||
        path.startsWith(`${rootPrefix}${RECORD_DIRECTORY_NAME}/`),
    );
    if (
      sum(parsedEntries, (entry) => entry.byteCount) > MAX_RECORD_BYTE_COUNT
    ) {
      throw new InvalidExportError('tooLarge');
    }
    // The extracted files and the restored data exist at the same time.
    const requiredByteCount = 2 * sum(entries, (entry) => entry.byteCount);
    await assertFreeSpace(this.core, requiredByteCount, 'for this export');
    return rootPrefix;
  }

  private async readRecords(
    directory: string,
    { recordFileCount, recordCounts }: ExportManifest,
  ): Promise<StoredRecord[]> {
    const { signal, onProgress } = this.options;
    const recordsByKey = new Map<string, StoredRecord>();
    // Each read yields to the event loop.
    for (let index = 0; index < recordFileCount; index += 1) {
      throwIfAborted(signal);
      const text = await this.readText(
        `${directory}/${getRecordFileName(index)}`,
      );
      for (const record of parseRecordFile(text)) {
        recordsByKey.set(getRecordKey(record), record);
      }
      const fraction = (index + 1) / recordFileCount;
      onProgress(EXTRACTION_FRACTION + fraction * (1 - EXTRACTION_FRACTION));
    }
    if (recordsByKey.size !== sum(Object.values(recordCounts))) {
      throw new InvalidExportError('damaged');
    }
    return Array.from(recordsByKey.values());
  }

  private async checkPhotoFiles({
    directory,
    manifest,
    records,
  }: ExportContent): Promise<void> {
    let missingPhotoCount = 0;
    for (const photo of records.map(convertToPhoto)) {
      if (
        photo &&
        !(await this.fileStore.hasPath(getPhotoPath(directory, photo)))
      ) {
        missingPhotoCount += 1;
      }
    }
    if (missingPhotoCount > manifest.missingPhotoCount) {
      throw new InvalidExportError('damaged');
    }
  }

  private readText(path: string): Promise<string> {
    return this.fileStore.readText(path).catch(() => {
      throw new InvalidExportError('damaged');
    });
  }
}
