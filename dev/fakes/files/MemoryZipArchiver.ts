import { type Zippable, zipSync } from 'fflate';
import type {
  ZipArchiver,
  ProgressOptions,
} from '../../../src/services/files/ZipArchiver';
import type { MemoryFileStore } from './MemoryFileStore';

/** Writes a real zip, with its entries stored uncompressed. */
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
}
