import { action, makeObservable, observableRef } from 'mobx';
import { v7 as createUuid } from 'uuid';
import { getUserMessage } from '../../domain/errors';
import {
  buildPreview,
  type ImportPreview,
} from '../../domain/import/buildPreview';
import type {
  CsvChoice,
  CsvOptions,
  CsvQuestion,
} from '../../domain/import/csvTypes';
import { formatReadingCount } from '../../domain/import/describeImport';
import {
  getIdPrefix,
  type ImportReceipt,
} from '../../domain/import/importReceipt';
import { interpretTable } from '../../domain/import/parseReadingsCsv';
import type {
  ImportPlan,
  ImportSettings,
} from '../../domain/import/planImport';
import type { CsvTable } from '../../domain/import/table/csvTable';
import { readTable } from '../../domain/import/table/readTable';
import { scaleProgress, type Steps } from '../../utils/steps';
import type { CoreStores } from '../createCoreStores';
import type { TemporaryFiles } from '../files/TemporaryFiles';
import { buildImportEdits } from './buildImportEdits';
import type { ImportHistoryStore } from './ImportHistoryStore';
import { createYieldingReporter, runSteps } from './runSteps';
import { selectCsvFile } from './selectCsvFile';

const READ_FAILED_MESSAGE =
  'Tilth couldn’t read it. Check that it has downloaded, isn’t empty and is saved as “CSV UTF-8”, then try again.';

export interface ImportAnswer {
  question: CsvQuestion;
  choice: CsvChoice;
}

/** The selected file, and what the user has said about it. */
export interface ImportSource {
  projectId: string;
  fileName: string;
  table: CsvTable;
  answers: ImportAnswer[];
}

export type ImportState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; fraction: number }
  | { status: 'refused'; message: string }
  | { status: 'question'; source: ImportSource; question: CsvQuestion }
  | { status: 'preview'; source: ImportSource; preview: ImportPreview };

/** Takes a CSV file from the picker, through its questions, into a project. */
export class ImportStore {
  state: ImportState = { status: 'idle' };
  settings: ImportSettings = { movesStart: false, keepsHourlyExtremes: false };
  private abortController?: AbortController;

  constructor(
    private readonly core: CoreStores,
    private readonly history: ImportHistoryStore,
    private readonly temporaryFiles: TemporaryFiles,
  ) {
    makeObservable<this, 'setState'>(this, {
      state: observableRef,
      settings: observableRef,
      updateSettings: action,
      setState: action,
    });
  }

  /** Never rejects: see `state`. */
  selectFile(projectId: string): Promise<void> {
    return this.loadState(async (signal) => {
      const file = await selectCsvFile(this.core, this.temporaryFiles);
      if (!file) {
        return this.state;
      }
      const fileName = file.name;
      const table = await this.runReadSteps(
        scaleProgress(readTable(file.text), 0, 0.25),
        fileName,
        signal,
      );
      return this.interpretSource(
        { projectId, fileName, table, answers: [] },
        signal,
      );
    });
  }

  /** Replaces the answers of `source`. Never rejects: see `state`. */
  applyAnswers(source: ImportSource, answers: ImportAnswer[]): Promise<void> {
    return this.loadState((signal) =>
      this.interpretSource({ ...source, answers }, signal),
    );
  }

  updateSettings(changes: Partial<ImportSettings>): void {
    this.settings = { ...this.settings, ...changes };
  }

  /** Stores all of `plan`. On rejection, the project is unchanged. */
  async saveImport(
    { projectId, fileName }: ImportSource,
    { newReadings, startChange }: ImportPlan,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const { feedback, preferences, projects, services, writer } = this.core;
    const receipt: ImportReceipt = {
      idPrefix: getIdPrefix(createUuid()),
      projectId,
      fileName,
      importedAt: services.clock.getCurrentTime(),
      startChange,
    };
    await this.history.addReceipt(receipt);
    const edits = await runSteps(
      buildImportEdits(receipt, newReadings),
      createYieldingReporter(services.clock, () => onProgress?.(0)),
    );
    projects.getUnfinishedProject(projectId);
    await writer.saveEdits(
      edits,
      createYieldingReporter(services.clock, onProgress),
    );
    feedback.showConfirmation(
      `${formatReadingCount(newReadings.length, preferences.format)} imported`,
      () => this.history.undoImport(receipt),
    );
  }

  /** Stops reading, and releases the file's content. */
  discardFile(): void {
    this.abortController?.abort();
    this.setState({ status: 'idle' });
  }

  private async loadState(
    computeState: (signal: AbortSignal) => Promise<ImportState>,
  ): Promise<void> {
    this.abortController?.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const state = await computeState(signal).catch(
      (error: unknown): ImportState => ({
        status: 'refused',
        message: getUserMessage(error, READ_FAILED_MESSAGE),
      }),
    );
    if (!signal.aborted) {
      this.setState(state);
    }
  }

  private async interpretSource(
    source: ImportSource,
    signal: AbortSignal,
  ): Promise<ImportState> {
    const { database, services } = this.core;
    const { projectId, fileName, table, answers } = source;
    const options: CsvOptions = { now: services.clock.getCurrentTime() };
    answers.forEach(({ choice }) => Object.assign(options, choice.options));
    const parsed = await this.runReadSteps(
      scaleProgress(interpretTable(table, options), 0.25, 0.75),
      fileName,
      signal,
    );
    if (parsed.question) {
      return { status: 'question', source, question: parsed.question };
    }
    const entries = await database.repository.loadLog(projectId);
    const storedReadings = entries.filter((entry) => entry.kind === 'reading');
    const preview = await this.runReadSteps(
      scaleProgress(buildPreview(parsed, storedReadings), 0.75, 1),
      fileName,
      signal,
    );
    return { status: 'preview', source, preview };
  }

  private runReadSteps<Result>(
    steps: Steps<Result>,
    fileName: string,
    signal: AbortSignal,
  ): Promise<Result> {
    const reportProgress = createYieldingReporter(
      this.core.services.clock,
      (fraction) => this.setState({ status: 'reading', fileName, fraction }),
    );
    return runSteps(steps, reportProgress, signal);
  }

  private setState(state: ImportState): void {
    this.state = state;
    if (state.status === 'preview') {
      this.settings = {
        movesStart: false,
        keepsHourlyExtremes: state.preview.isHourlySuggested,
      };
    }
  }
}
