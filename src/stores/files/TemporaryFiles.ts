import { v7 as createUuid } from 'uuid';
import type { FileStore } from '../../services/files/FileStore';

/**
 * Allocates paths in one cache directory per launch, so that the files of
 * earlier launches can be removed while this one is writing.
 */
export class TemporaryFiles {
  private readonly rootDirectory: string;
  private readonly launchId = createUuid();

  constructor(private readonly fileStore: FileStore) {
    this.rootDirectory = `${fileStore.cacheDirectory}/temporary`;
  }

  /** Returns an unused path in an existing directory. */
  async allocatePath(fileExtension: string): Promise<string> {
    const directory = `${this.rootDirectory}/${this.launchId}`;
    await this.fileStore.createDirectory(directory);
    return `${directory}/${createUuid()}.${fileExtension}`;
  }

  /** Returns the path of the directory `name`, without its previous content. */
  async createEmptyDirectory(name: string): Promise<string> {
    const directory = `${this.rootDirectory}/${this.launchId}/${name}`;
    await this.fileStore.removePath(directory);
    await this.fileStore.createDirectory(directory);
    return directory;
  }

  /** Never rejects, because the next launch removes whatever remains. */
  async discardPath(path: string): Promise<void> {
    await this.fileStore.removePath(path).catch(() => undefined);
  }

  async removeStaleFiles(): Promise<void> {
    const entries = await this.fileStore.listDirectory(this.rootDirectory);
    for (const { name } of entries) {
      if (name !== this.launchId) {
        await this.discardPath(`${this.rootDirectory}/${name}`);
      }
    }
  }

  removeAllFiles(): Promise<void> {
    return this.discardPath(this.rootDirectory);
  }
}
