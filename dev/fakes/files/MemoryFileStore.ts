import { sum } from 'd3-array';
import type {
  DirectoryEntry,
  FileStore,
} from '../../../src/services/files/FileStore';
import { getBaseName, getParentDirectory } from '../../../src/utils/filePaths';

function countBytes(chunks: Uint8Array[] = []): number {
  return sum(chunks, (chunk) => chunk.length);
}

/** As strict as iOS: a missing directory or an existing target is an error. */
export class MemoryFileStore implements FileStore {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  freeByteCount = 64_000_000_000;
  /** Writes that still succeed. Set it to 0 for a full disk. */
  remainingWriteCount = Infinity;
  /** If true, removals fail along with writes, as in a terminated process. */
  countsRemovalsAsWrites = false;
  private readonly chunksByPath = new Map<string, Uint8Array[]>();
  private readonly directories = new Set<string>([
    this.documentDirectory,
    this.cacheDirectory,
  ]);

  getUri(path: string): string {
    return `file://${path}`;
  }

  async getFreeByteCount(): Promise<number> {
    return this.freeByteCount;
  }

  async hasPath(path: string): Promise<boolean> {
    return this.chunksByPath.has(path) || this.directories.has(path);
  }

  async listDirectory(directory: string): Promise<DirectoryEntry[]> {
    return [...this.directories, ...this.chunksByPath.keys()]
      .filter((path) => getParentDirectory(path) === directory)
      .map((path) => ({
        name: getBaseName(path),
        byteCount: countBytes(this.chunksByPath.get(path)),
      }));
  }

  /** Returns the path of each file below `directory`, at any depth. */
  listFilePaths(directory = ''): string[] {
    return [...this.chunksByPath.keys()].filter((path) =>
      path.startsWith(`${directory}/`),
    );
  }

  async readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    return this.getBytes(path);
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(this.getBytes(path));
  }

  async createDirectory(path: string): Promise<void> {
    this.consumeWrite();
    for (let parent = path; parent; parent = getParentDirectory(parent)) {
      this.directories.add(parent);
    }
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.writeChunks(path, [bytes]);
  }

  async appendText(path: string, text: string): Promise<void> {
    const chunks = this.chunksByPath.get(path) ?? [];
    this.writeChunks(path, [...chunks, new TextEncoder().encode(text)]);
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    if (this.chunksByPath.has(targetPath)) {
      throw new Error(`EEXIST: ${targetPath} already exists`);
    }
    await this.writeBytes(targetPath, this.getBytes(sourcePath));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.copyFile(sourcePath, targetPath);
    await this.deleteFile(sourcePath);
  }

  async removePath(path: string): Promise<void> {
    if (this.countsRemovalsAsWrites) {
      this.consumeWrite();
    }
    for (const directory of this.directories) {
      if (`${directory}/`.startsWith(`${path}/`)) {
        this.directories.delete(directory);
      }
    }
    const filePaths = [path, ...this.listFilePaths(path)];
    await Promise.all(filePaths.map((filePath) => this.deleteFile(filePath)));
  }

  protected async deleteFile(path: string): Promise<void> {
    this.chunksByPath.delete(path);
  }

  protected getBytes(path: string): Uint8Array<ArrayBuffer> {
    const chunks = this.chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`ENOENT: ${path} does not exist`);
    }
    const bytes = new Uint8Array(countBytes(chunks));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  private writeChunks(path: string, chunks: Uint8Array[]): void {
    if (!this.directories.has(getParentDirectory(path))) {
      throw new Error(`ENOENT: the directory of ${path} does not exist`);
    }
    this.consumeWrite();
    this.chunksByPath.set(path, chunks);
  }

  private consumeWrite(): void {
    if (this.remainingWriteCount <= 0) {
      throw new Error('ENOSPC: remainingWriteCount is 0');
    }
    this.remainingWriteCount -= 1;
  }
}
