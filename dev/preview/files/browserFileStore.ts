import { getParentDirectory } from '../../../src/utils/filePaths';
import { MemoryFileStore } from '../../fakes/files/MemoryFileStore';

/** Mirrors the document directory in a `Cache`, so that it survives a reload. */
class BrowserFileStore extends MemoryFileStore {
  private readonly objectUrlsByPath = new Map<string, string>();

  constructor(private readonly cache: Cache) {
    super();
  }

  async loadDocuments(): Promise<void> {
    for (const request of await this.cache.keys()) {
      const path = new URL(request.url).pathname;
      const response = await this.cache.match(request);
      if (response) {
        await this.createDirectory(getParentDirectory(path));
        await super.writeBytes(path, await response.bytes());
      }
    }
  }

  readBlob(path: string, type?: string): Blob {
    return new Blob([this.getBytes(path)], { type });
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    await this.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
  }

  override getUri(path: string): string {
    const url =
      this.objectUrlsByPath.get(path) ??
      URL.createObjectURL(this.readBlob(path));
    this.objectUrlsByPath.set(path, url);
    return url;
  }

  override async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await super.writeBytes(path, bytes);
    if (path.startsWith(this.documentDirectory)) {
      await this.cache.put(path, new Response(this.readBlob(path)));
    }
  }

  protected override async deleteFile(path: string): Promise<void> {
    await super.deleteFile(path);
    await this.cache.delete(path);
  }
}

export const browserFileStore = new BrowserFileStore(
  await caches.open('tilth-files'),
);
await browserFileStore.loadDocuments();
