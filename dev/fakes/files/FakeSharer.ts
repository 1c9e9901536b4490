import type { Sharer } from '../../../src/services/files/Sharer';
import { getBaseName } from '../../../src/utils/filePaths';
import type { MemoryFileStore } from './MemoryFileStore';

interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class FakeSharer implements Sharer {
  error?: Error;
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly fileStore: MemoryFileStore) {}

  async shareFile(path: string, mimeType: string): Promise<void> {
    if (!path.startsWith(`${this.fileStore.cacheDirectory}/`)) {
      throw new Error(`${path} is outside the cache directory`);
    }
    if (this.error) {
      throw this.error;
    }
    const bytes = await this.fileStore.readBytes(path);
    this.sharedFiles.push({ name: getBaseName(path), mimeType, bytes });
  }
}
