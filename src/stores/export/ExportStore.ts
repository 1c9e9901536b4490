import { action, computed, makeObservable, observableRef } from 'mobx';
import { getUserMessage } from '../../domain/errors';
import {
  estimateExport,
  type ExportEstimate,
} from '../../domain/export/exportEstimate';
import type { ExportManifest } from '../../domain/export/exportFormat';
import type { ProgressOptions } from '../../services/files/ZipArchiver';
import { SerialQueue } from '../../utils/async/SerialQueue';
import { waitUnlessAborted } from '../../utils/async/waitUnlessAborted';
import type { CoreStores } from '../createCoreStores';
import { assertFreeSpace } from '../files/assertFreeSpace';
import type { PhotoFileStore } from '../files/PhotoFileStore';
import type { TemporaryFiles } from '../files/TemporaryFiles';
import type { SyncStore } from '../sync/SyncStore';
import { ExportWriter } from './ExportWriter';

const BUILD_FAILED_MESSAGE =
  'Tilth couldn’t finish the export. Your data is safe. Check that your phone has free space, then try again.';

export type ExportStage = 'writing' | 'zipping';

export type ExportState =
  | { status: 'idle' }
  | { status: 'building'; stage: ExportStage; fraction: number }
  | { status: 'ready'; zipPath: string; manifest: ExportManifest }
  | { status: 'failed'; message: string };

/** Builds the export zip and passes it to the share sheet. */
export class ExportStore {
  state: ExportState = { status: 'idle' };
  private abortController?: AbortController;
  // A cancelled build must remove its files before the next one starts.
  private readonly queue = new SerialQueue();

  constructor(
    private readonly core: CoreStores,
    private readonly photoFiles: PhotoFileStore,
    private readonly temporaryFiles: TemporaryFiles,
    private readonly sync: SyncStore,
  ) {
    makeObservable<this, 'setState'>(this, {
      state: observableRef,
      estimate: computed,
      setState: action,
    });
  }

  get estimate(): ExportEstimate {
    const { catalog } = this.core;
    return estimateExport(
      catalog
        .listIds('project')
        .map((projectId) => catalog.getSummary(projectId)),
    );
  }

  /** True until the first download from the signed-in account is complete. */
  get isPartial(): boolean {
    return this.sync.firstDownloadRecordCount !== undefined;
  }

  /** Builds the zip, then shares it. Never rejects: see `state`. */
  async startExport(): Promise<void> {
    this.discardExport();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.setState({ status: 'building', stage: 'writing', fraction: 0 });
    const state = await this.queue
      .runTask(() => this.buildZip(signal))
      .catch((error: unknown): ExportState => ({
        status: 'failed',
        message: getUserMessage(error, BUILD_FAILED_MESSAGE),
      }));
    if (!signal.aborted) {
      this.setState(state);
      await this.shareZip();
    }
  }

  /** Does nothing unless the zip is ready. Never rejects. */
  async shareZip(): Promise<void> {
    if (this.state.status !== 'ready') {
      return;
    }
    const { feedback, services } = this.core;
    try {
      await services.sharer.shareFile(this.state.zipPath, 'application/zip');
    } catch {
      feedback.showError('Tilth couldn’t share the export. Try again.');
    }
  }

  /**
   * Cancels a build and removes its files. A finished zip remains until the
   * next export or launch, because the receiving app may still be reading it.
   */
  discardExport(): void {
    this.abortController?.abort();
    this.setState({ status: 'idle' });
  }

  private async buildZip(signal: AbortSignal): Promise<ExportState> {
    const { services, time } = this.core;
    const directory = await this.temporaryFiles.createEmptyDirectory('export');
    const stagingDirectory = `${directory}/staging`;
    const zipPath = `${directory}/tilth-export-${time.today}.zip`;
    try {
      if (this.isPartial) {
        await waitUnlessAborted(this.sync.requestSync(), signal);
      }
      await assertFreeSpace(
        this.core,
        this.estimate.requiredByteCount,
        'to build the export',
      );
      const manifest = await new ExportWriter(
        this.core,
        this.photoFiles,
        stagingDirectory,
        this.createProgressOptions('writing', signal),
      ).writeFiles({ isPartial: this.isPartial });
      await services.zipArchiver.zipDirectory(
        stagingDirectory,
        zipPath,
        this.createProgressOptions('zipping', signal),
      );
      await this.temporaryFiles.discardPath(stagingDirectory);
      return { status: 'ready', zipPath, manifest };
    } catch (error) {
      await this.temporaryFiles.discardPath(directory);
      throw error;
    }
  }

  private createProgressOptions(
    stage: ExportStage,
    signal: AbortSignal,
  ): ProgressOptions {
    return {
      signal,
      onProgress: (fraction) => {
        if (!signal.aborted) {
          this.setState({ status: 'building', stage, fraction });
        }
      },
    };
  }

  private setState(state: ExportState): void {
    this.state = state;
  }
}
