import type { Sharer, ShareResult } from '../../../src/services/files/Sharer';
import { getBaseName } from '../../../src/utils/filePaths';
import type { MemoryFileStore } from './MemoryFileStore';

interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export class FakeSharer implements Sharer {
  result: ShareResult | Error = 'shared';
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly fileStore: MemoryFileStore) {}

  async shareFile(path: string, mimeType: string): Promise<ShareResult> {
    if (!path.startsWith(`${this.fileStore.cacheDirectory}/`)) {
      throw new Error(`${path} is outside the cache directory`);
    }
    if (this.result instanceof Error) {
      throw this.result;
    }
    if (this.result === 'shared') {
      const bytes = await this.fileStore.readBytes(path);
      this.sharedFiles.push({ name: getBaseName(path), mimeType, bytes });
    }
    return this.result;
  }
}
