import { action, makeObservable, observableRef } from 'mobx';
import { getLocalDate } from '../../domain/calendar';
import {
  getIdPrefix,
  type ImportReceipt,
  importReceiptSchema,
  listRevertibleUpdates,
} from '../../domain/import/importReceipt';
import { mergeValues } from '../../domain/import/readingValues';
import { getEntryTime, type LogEntry } from '../../domain/log/logEntry';
import type { Project } from '../../domain/project/project';
import { DeviceValue } from '../../storage/DeviceValue';
import {
  buildDeletion,
  buildUpsert,
  type RecordEdit,
} from '../../storage/RecordWriter';
import type { CoreStores } from '../createCoreStores';
import { createYieldingReporter } from './runSteps';

/** Returns no edit if `startedAt` was edited, or an event precedes its old value. */
function buildStartReversal(
  project: Project,
  { startChange }: ImportReceipt,
  firstRemainingEntry: LogEntry | undefined,
): RecordEdit[] {
  if (startChange?.date !== project.startedAt) {
    return [];
  }
  const { previousDate } = startChange;
  const eventTimes = [
    firstRemainingEntry && getEntryTime(firstRemainingEntry),
    project.phaseChangedAt,
  ];
  const hasEarlierEvent = eventTimes.some(
    (time) => time !== undefined && getLocalDate(time) < previousDate,
  );
  return hasEarlierEvent
    ? []
    : [buildUpsert(project, { startedAt: previousDate })];
}

/** Stores a receipt for each import on this device, so that it can be undone. */
export class ImportHistoryStore {
  /** Newest first. Includes imports that failed or were undone. */
  receipts: ImportReceipt[] = [];
  private readonly storedReceipts: DeviceValue<ImportReceipt[]>;

  constructor(private readonly core: CoreStores) {
    const { database } = core;
    this.storedReceipts = new DeviceValue(
      database.storage,
      'importReceipts',
      importReceiptSchema.array(),
    );
    makeObservable<this, 'setReceipts'>(this, {
      receipts: observableRef,
      setReceipts: action,
    });
    database.repository.subscribeToErasure(() => {
      this.setReceipts([]);
      // After a failure, the next import drops the receipts of erased projects.
      this.storedReceipts.removeValue().catch(() => undefined);
    });
  }

  async loadReceipts(): Promise<void> {
    this.setReceipts((await this.storedReceipts.readValue()) ?? []);
  }

  /** Call before the readings are stored, so that no import lacks a receipt. */
  async addReceipt(receipt: ImportReceipt): Promise<void> {
    await this.loadReceipts();
    const receipts = [receipt, ...this.receipts].filter(({ projectId }) =>
      this.core.catalog.findEntity('project', projectId),
    );
    await this.storedReceipts.writeValue(receipts);
    this.setReceipts(receipts);
  }

  /** Atomic. Also deletes the photos that were attached to the readings. */
  async undoImport(receipt: ImportReceipt): Promise<void> {
    const { database, projects, services, writer } = this.core;
    const project = projects.getUnfinishedProject(receipt.projectId);
    const entries = await database.repository.loadLog(project.id);
    const deletedIds = new Set(
      entries
        .filter(({ id }) => getIdPrefix(id) === receipt.idPrefix)
        .flatMap((entry) =>
          entry.kind === 'reading' ? [entry.id, entry.photoId] : entry.id,
        ),
    );
    const edits = [
      ...entries.filter(({ id }) => deletedIds.has(id)).map(buildDeletion),
      ...listRevertibleUpdates(receipt, entries).map(({ id, previousValues }) =>
        buildUpsert(
          { kind: 'reading', id, projectId: project.id },
          mergeValues(previousValues),
        ),
      ),
      ...buildStartReversal(
        project,
        receipt,
        entries.find(({ id }) => !deletedIds.has(id)),
      ),
    ];
    await writer.saveEdits(edits, createYieldingReporter(services.clock));
  }

  private setReceipts(receipts: ImportReceipt[]): void {
    this.receipts = receipts;
  }
}
