import { action, makeObservable, observable, observableRef } from 'mobx';
import { getUserMessage } from '../../domain/errors';
import type { ProgressOptions } from '../../services/files/ZipArchiver';
import { SerialQueue } from '../../utils/async/SerialQueue';
import { throwIfAborted } from '../../utils/async/throwIfAborted';
import type { CoreStores } from '../createCoreStores';
import type { TemporaryFiles } from '../files/TemporaryFiles';
import { type ExportContent, ExportReader } from './ExportReader';
import { planMerge } from './planMerge';
import type { RestoreWriter } from './RestoreWriter';
import { type RestoreSummary, summarizeRestore } from './summarizeRestore';

const READ_FAILED_MESSAGE =
  'Tilth couldn’t open this file. Check that it has downloaded and that your phone has free space, then try again.';

export type RestoreState =
  | { status: 'idle' | 'reading' }
  | { status: 'refused'; message: string }
  | {
      status: 'preview' | 'restoring' | 'restored' | 'failed';
      summary: RestoreSummary;
    };

/** Runs a restore: file selection, preview, confirmation and result. */
export class RestoreStore {
  state: RestoreState = { status: 'idle' };
  /** Of the `reading` or `restoring` step, from 0 to 1 in whole percent. */
  progressFraction = 0;
  private directory?: string;
  private content?: ExportContent;
  private abortController = new AbortController();
  // A cancelled step must remove its files before the next one starts.
  private readonly queue = new SerialQueue();

  constructor(
    private readonly core: CoreStores,
    private readonly writer: RestoreWriter,
    private readonly temporaryFiles: TemporaryFiles,
  ) {
    makeObservable<this, 'setState' | 'setProgress'>(this, {
      state: observableRef,
      progressFraction: observable,
      setState: action,
      setProgress: action,
    });
  }

  /** Opens the file picker and reads the export. Never rejects: see `state`. */
  async selectExport(): Promise<void> {
    if (this.state.status === 'reading' || this.state.status === 'restoring') {
      return;
    }
    await this.runStep({ status: 'reading' }, async (options) => {
      try {
        return await this.readSelectedFile(options);
      } catch (error) {
        await this.releaseExport();
        return options.signal.aborted
          ? { status: 'idle' }
          : {
              status: 'refused',
              message: getUserMessage(error, READ_FAILED_MESSAGE),
            };
      }
    });
  }

  /** Stores the previewed export. Never rejects: see `state`. */
  async applyExport(): Promise<void> {
    const { content, state } = this;
    if (!content || (state.status !== 'preview' && state.status !== 'failed')) {
      return;
    }
    const { summary } = state;
    await this.runStep({ status: 'restoring', summary }, async (options) => {
      try {
        const plans = await this.writer.restoreRecords(content, options);
        await this.releaseExport();
        return {
          status: 'restored',
          summary: summarizeRestore(content, plans),
        };
      } catch {
        return {
          status: options.signal.aborted ? 'preview' : 'failed',
          summary,
        };
      }
    });
  }

  /** Undoes the running step, unless its records are already being committed. */
  cancelStep(): void {
    this.abortController.abort();
  }

  /** Cancels any step, and removes the extracted files. */
  discardExport(): Promise<void> {
    this.cancelStep();
    return this.queue.runTask(() => {
      this.setState({ status: 'idle' });
      return this.releaseExport();
    });
  }

  private async readSelectedFile(
    options: ProgressOptions,
  ): Promise<RestoreState> {
    this.content = undefined;
    this.directory = await this.temporaryFiles.createEmptyDirectory('restore');
    const zipPath = `${this.directory}/export.zip`;
    const selection = await this.core.services.filePicker.selectFile({
      fileType: 'zip',
      targetPath: zipPath,
    });
    if (selection.status === 'cancelled') {
      return { status: 'idle' };
    }
    const reader = new ExportReader(
      this.core,
      `${this.directory}/extracted`,
      options,
    );
    const content = await reader.readExport(zipPath);
    await this.temporaryFiles.discardPath(zipPath);
    const plans = await planMerge(this.core, content);
    throwIfAborted(options.signal);
    this.content = content;
    return { status: 'preview', summary: summarizeRestore(content, plans) };
  }

  private runStep(
    runningState: RestoreState,
    step: (options: ProgressOptions) => Promise<RestoreState>,
  ): Promise<void> {
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const onProgress = (fraction: number): void => {
      const roundedFraction = Math.floor(fraction * 100) / 100;
      if (roundedFraction > this.progressFraction) {
        this.setProgress(roundedFraction);
      }
    };
    this.setProgress(0);
    this.setState(runningState);
    return this.queue.runTask(async () =>
      this.setState(await step({ signal, onProgress })),
    );
  }

  private async releaseExport(): Promise<void> {
    this.content = undefined;
    if (this.directory) {
      await this.temporaryFiles.discardPath(this.directory);
    }
  }

  private setState(state: RestoreState): void {
    this.state = state;
  }

  private setProgress(fraction: number): void {
    this.progressFraction = fraction;
  }
}
