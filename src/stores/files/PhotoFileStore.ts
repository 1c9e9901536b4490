import {
  type IObservableValue,
  observable,
  onBecomeObserved,
  onBecomeUnobserved,
  runInAction,
} from 'mobx';
import type { Photo } from '../../domain/log/logEntry';
import type { FileStore } from '../../services/files/FileStore';
import { SerialQueue } from '../../utils/async/SerialQueue';
import type { PhotoDirectory } from './PhotoDirectory';
import type { TemporaryFiles } from './TemporaryFiles';

export type DownloadResult = 'downloaded' | 'notUploaded' | 'unavailable';

/** Writes the photo's bytes to `targetPath`. A rejection means `unavailable`. */
export type PhotoDownloader = (
  photo: Photo,
  targetPath: string,
) => Promise<DownloadResult>;

export type PhotoFileStatus =
  'checking' | 'present' | 'downloading' | 'notUploaded' | 'unavailable';

/** Finds the file of a photo, and downloads it if another device took it. */
export class PhotoFileStore {
  private downloadPhoto: PhotoDownloader = async () => 'unavailable';
  private readonly downloadQueue = new SerialQueue();
  private readonly statusesById = new Map<
    string,
    IObservableValue<PhotoFileStatus>
  >();
  private readonly observedPhotos = new Set<Photo>();
  private readonly requestsById = new Map<string, Promise<PhotoFileStatus>>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly directory: PhotoDirectory,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  setDownloader(downloader: PhotoDownloader): void {
    this.downloadPhoto = downloader;
  }

  /** Valid while the status of `photo` is `present`. */
  getUri(photo: Photo): string {
    return this.fileStore.getUri(this.directory.getPath(photo));
  }

  /** Observable. The file is requested when its status becomes observed. */
  getStatus(photo: Photo): PhotoFileStatus {
    let status = this.statusesById.get(photo.id);
    if (!status) {
      status = observable.box<PhotoFileStatus>('checking');
      onBecomeObserved(status, () => {
        this.observedPhotos.add(photo);
        void this.requestFile(photo);
      });
      onBecomeUnobserved(status, () => this.observedPhotos.delete(photo));
      this.statusesById.set(photo.id, status);
    }
    return status.get();
  }

  /** Requests each observed photo that has no file yet. */
  retryDownloads(): void {
    for (const photo of this.observedPhotos) {
      void this.retryDownload(photo);
    }
  }

  /** Downloads the file unless it is present. Never rejects. */
  requestFile(photo: Photo): Promise<PhotoFileStatus> {
    let request = this.requestsById.get(photo.id);
    if (!request) {
      request = this.resolveFile(photo)
        .catch((): PhotoFileStatus => 'unavailable')
        .then((status) => {
          this.requestsById.delete(photo.id);
          this.setStatus(photo, status);
          return status;
        });
      this.requestsById.set(photo.id, request);
    }
    return request;
  }

  private async retryDownload(photo: Photo): Promise<void> {
    // A request in flight may have reached the server before the upload did.
    await this.requestsById.get(photo.id);
    if (this.getStatus(photo) !== 'present') {
      await this.requestFile(photo);
    }
  }

  private async resolveFile(photo: Photo): Promise<PhotoFileStatus> {
    if (await this.fileStore.hasPath(this.directory.getPath(photo))) {
      return 'present';
    }
    this.setStatus(photo, 'downloading');
    return this.downloadQueue.runTask(() => this.fetchFile(photo));
  }

  private async fetchFile(photo: Photo): Promise<PhotoFileStatus> {
    const path = await this.temporaryFiles.allocatePath(photo.fileExtension);
    try {
      const result = await this.downloadPhoto(photo, path);
      if (result !== 'downloaded') {
        return result;
      }
      await this.directory.addDownloadedFile(photo, path);
      return 'present';
    } finally {
      await this.temporaryFiles.discardPath(path);
    }
  }

  private setStatus(photo: Photo, status: PhotoFileStatus): void {
    runInAction(() => this.statusesById.get(photo.id)?.set(status));
  }
}
