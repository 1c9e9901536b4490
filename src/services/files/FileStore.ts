export interface DirectoryEntry {
  name: string;
  /** Meaningful for files only. */
  byteCount: number;
}

/** The app's private files. Every path is absolute and has no URI scheme. */
export interface FileStore {
  /** Persistent. Its path changes between iOS app updates, so never store it. */
  readonly documentDirectory: string;
  /** The only directory whose files Android lets the app share. */
  readonly cacheDirectory: string;
  /** Returns a URI that `Image` and the network stack can read. */
  getUri(path: string): string;
  getFreeByteCount(): Promise<number>;
  hasPath(path: string): Promise<boolean>;
  /** Returns no entries if the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Reads a UTF-8 file. Invalid bytes are replaced, or cause a rejection. */
  readText(path: string): Promise<string>;
  /** Also creates missing parents. The directory may already exist. */
  createDirectory(path: string): Promise<void>;
  /** Appends `text` as UTF-8, and creates the file if it does not exist. */
  appendText(path: string, text: string): Promise<void>;
  /** `targetPath` must not exist, and its directory must. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist, and its directory must. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its content, if it exists. */
  removePath(path: string): Promise<void>;
}
