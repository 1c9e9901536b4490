import { unzipSync, type Zippable, zipSync } from 'fflate';
import type {
  ZipArchiver,
  ZipEntry,
  ProgressOptions,
} from '../../../src/services/files/ZipArchiver';
import { getParentDirectory } from '../../../src/utils/filePaths';
import type { MemoryFileStore } from './MemoryFileStore';

/** Reads and writes real zips. It neither compresses nor verifies checksums. */
export class MemoryZipArchiver implements ZipArchiver {
  constructor(private readonly fileStore: MemoryFileStore) {}

  async zipDirectory(
    directory: string,
    targetPath: string,
    { signal, onProgress }: ProgressOptions,
  ): Promise<void> {
    const entries: Zippable = {};
    for (const path of this.fileStore.listFilePaths(directory)) {
      const entryName = path.slice(`${directory}/`.length);
      entries[entryName] = await this.fileStore.readBytes(path);
    }
    if (signal.aborted) {
      throw new Error(`Writing ${targetPath} was aborted`);
    }
    await this.fileStore.writeBytes(targetPath, zipSync(entries, { level: 0 }));
    onProgress(1);
  }

  async listEntries(zipPath: string): Promise<ZipEntry[]> {
    const entries: ZipEntry[] = [];
    unzipSync(await this.fileStore.readBytes(zipPath), {
      filter({ name, originalSize }) {
        entries.push({ path: name, byteCount: originalSize });
        return false;
      },
    });
    return entries;
  }

  async extractZip(
    zipPath: string,
    directory: string,
    { signal, onProgress }: ProgressOptions,
  ): Promise<void> {
    const files = unzipSync(await this.fileStore.readBytes(zipPath), {
      filter: ({ name }) => !name.endsWith('/'),
    });
    for (const [name, bytes] of Object.entries(files)) {
      if (signal.aborted) {
        throw new Error(`Extracting ${zipPath} was aborted`);
      }
      const path = `${directory}/${name}`;
      await this.fileStore.createDirectory(getParentDirectory(path));
      await this.fileStore.writeBytes(path, bytes);
    }
    onProgress(1);
  }
}
