import { action, makeObservable, observableRef } from 'mobx';
import { v7 as createUuid } from 'uuid';
import { getUserMessage } from '../../domain/errors';
import {
  buildPreview,
  type ImportPreview,
} from '../../domain/import/buildPreview';
import type {
  CsvAnswer,
  CsvOptions,
  CsvQuestion,
} from '../../domain/import/csvTypes';
import { describePlan } from '../../domain/import/describeImport';
import {
  getIdPrefix,
  type ImportReceipt,
} from '../../domain/import/importReceipt';
import { interpretTables } from '../../domain/import/parseReadingsCsv';
import {
  DEFAULT_IMPORT_SETTINGS,
  type ImportPlan,
  type ImportSettings,
} from '../../domain/import/planImport';
import type { CsvTable } from '../../domain/import/table/csvTable';
import { readTables } from '../../domain/import/table/readTables';
import { scaleProgress, type Steps } from '../../utils/async/steps';
import type { CoreStores } from '../createCoreStores';
import type { TemporaryFiles } from '../files/TemporaryFiles';
import { buildImportEdits } from './buildImportEdits';
import type { ImportHistoryStore } from './ImportHistoryStore';
import { createYieldingReporter, runSteps } from './runSteps';
import { selectCsvFile } from './selectCsvFile';

const READ_FAILED_MESSAGE =
  'Tilth couldn’t read it. Check that it has downloaded, isn’t empty and is saved as “CSV UTF-8”, then try again.';

/** The selected file's tables, and the user's answers to its questions. */
export interface ImportSource {
  projectId: string;
  fileName: string;
  tables: CsvTable[];
  answers: CsvAnswer[];
}

export type ImportState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; fraction: number }
  | { status: 'refused'; message: string }
  | { status: 'question'; source: ImportSource; question: CsvQuestion }
  | { status: 'preview'; source: ImportSource; preview: ImportPreview };

/** Runs a CSV import: file selection, questions, preview and save. */
export class ImportStore {
  state: ImportState = { status: 'idle' };
  settings: ImportSettings = DEFAULT_IMPORT_SETTINGS;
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
      const tables = await this.runReadSteps(
        scaleProgress(readTables(file.text), 0, 0.25),
        fileName,
        signal,
      );
      return this.interpretSource(
        { projectId, fileName, tables, answers: [] },
        signal,
      );
    });
  }

  /** Replaces the answers of `source`. Never rejects: see `state`. */
  applyAnswers(source: ImportSource, answers: CsvAnswer[]): Promise<void> {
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
    plan: ImportPlan,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    const { feedback, preferences, projects, services, writer } = this.core;
    const receipt: ImportReceipt = {
      idPrefix: getIdPrefix(createUuid()),
      projectId,
      fileName,
      importedAt: services.clock.getCurrentTime(),
      updates: plan.updates,
      startChange: plan.startChange,
    };
    await this.history.addReceipt(receipt);
    const edits = await runSteps(
      buildImportEdits(receipt, plan),
      createYieldingReporter(services.clock, () => onProgress?.(0)),
    );
    projects.assertProjectUnfinished(projectId);
    await writer.saveEdits(
      edits,
      createYieldingReporter(services.clock, onProgress),
    );
    feedback.showConfirmation(
      `${describePlan(plan, preferences.format)} imported`,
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
    const { database, projects, services } = this.core;
    const { projectId, fileName, tables, answers } = source;
    const options: CsvOptions = { now: services.clock.getCurrentTime() };
    answers.forEach(({ choice }) => Object.assign(options, choice.options));
    const parsed = await this.runReadSteps(
      scaleProgress(interpretTables(tables, options), 0.25, 0.75),
      fileName,
      signal,
    );
    if (parsed.question) {
      return { status: 'question', source, question: parsed.question };
    }
    const entries = await database.repository.loadLog(projectId);
    const { method } = projects.getProject(projectId);
    const preview = await this.runReadSteps(
      scaleProgress(buildPreview(parsed, entries, method), 0.75, 1),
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
        ...DEFAULT_IMPORT_SETTINGS,
        keepsHourlyExtremes: state.preview.isHourlySuggested,
      };
    }
  }
}
