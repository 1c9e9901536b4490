import { group } from 'd3-array';
import {
  compareEntries,
  getEntryTime,
  type LogEntry,
} from '../domain/log/logEntry';
import {
  extendSummary,
  type LogSummary,
  summarizeLog,
} from '../domain/log/logSummary';
import type { Timestamp } from '../types/compost';
import type { Partition } from './partitions/Partition';
import type { PartitionCache } from './partitions/PartitionCache';
import type { SortedLog } from './partitions/SortedLog';
import {
  CATALOG_PARTITION_ID,
  convertToEntity,
  getPartitionId,
  hasUnsyncedChange,
  type RecordReference,
  type StoredRecord,
} from './storedRecord';
import type { WriteProgress } from './WriteProgress';

export interface RecordWrite extends RecordReference {
  /** The id was just generated, so the log need not be searched for it. */
  isNew?: boolean;
}

/** Returns the record to store, or undefined to leave `existing` unchanged. */
export type WriteResolver<Write> = (
  write: Write,
  existing: StoredRecord | undefined,
) => StoredRecord | undefined;

export interface DeletedProject {
  projectId: string;
  name?: string;
  /** How many of its records held changes that the server had not accepted. */
  unsyncedRecordCount: number;
}

interface ResolvedWrites {
  records: StoredRecord[];
  /** The entries of the records that the log did not hold, oldest first. */
  newEntries: LogEntry[];
  hasEditedBody: boolean;
}

/**
 * Entries and a phase change that are later than the whole log extend its
 * summary. Any other change requires a new summary of every page.
 */
function canExtendSummary(
  summary: LogSummary,
  { newEntries, hasEditedBody }: ResolvedWrites,
  newPhaseChangedAt: Timestamp | undefined,
): boolean {
  const isBackdated = (time: Timestamp | undefined): boolean =>
    time !== undefined && time <= (summary.lastEntryAt ?? -1);
  const [earliestEntry] = newEntries;
  return (
    !hasEditedBody &&
    !isBackdated(earliestEntry && getEntryTime(earliestEntry)) &&
    !isBackdated(newPhaseChangedAt)
  );
}

/** Applies a list of writes in memory, then commits them atomically. */
export class WriteTransaction<Write extends RecordWrite> {
  readonly writtenRecords: StoredRecord[] = [];
  readonly deletedProjects: DeletedProject[] = [];
  /** Writes that were ignored because their project is deleted. */
  droppedWriteCount = 0;
  private readonly changedLogs: Partition[] = [];

  constructor(
    private readonly cache: PartitionCache,
    private readonly catalog: Partition,
    private readonly resolveWrite: WriteResolver<Write>,
    private readonly progress: WriteProgress,
  ) {}

  async applyWrites(writes: readonly Write[]): Promise<void> {
    const writesByPartition = group(writes, getPartitionId);
    const catalogWrites = writesByPartition.get(CATALOG_PARTITION_ID) ?? [];
    writesByPartition.delete(CATALOG_PARTITION_ID);

    // The catalog is first, because a deletion or phase change affects a log.
    for (const write of catalogWrites) {
      await this.applyCatalogWrite(write);
      const affectsLog = write.kind === 'project' || write.kind === 'phase';
      if (affectsLog && !writesByPartition.has(write.id)) {
        writesByPartition.set(write.id, []);
      }
    }
    for (const [projectId, logWrites] of writesByPartition) {
      if (this.isProjectDeleted(projectId)) {
        this.droppedWriteCount += logWrites.length;
      } else {
        await this.applyLogWrites(projectId, logWrites);
      }
    }
  }

  async commitChanges(): Promise<void> {
    const partitions = this.catalog.isDirty
      ? [this.catalog, ...this.changedLogs]
      : this.changedLogs;
    if (partitions.length > 0) {
      await this.cache.commitPartitions(partitions, this.progress);
    }
  }

  private async applyCatalogWrite(write: Write): Promise<void> {
    if (
      write.projectId !== undefined &&
      this.isProjectDeleted(write.projectId)
    ) {
      this.droppedWriteCount += 1;
      return;
    }
    const existing = this.catalog.findRecord(write);
    const record = this.resolveWrite(write, existing);
    if (!record) {
      return;
    }
    if (record.kind === 'project' && record.deleted && !existing?.deleted) {
      await this.removeProjectChildren(record.id, existing);
    }
    this.catalog.putRecord(record);
    this.writtenRecords.push(record);
  }

  private async removeProjectChildren(
    projectId: string,
    project: StoredRecord | undefined,
  ): Promise<void> {
    const log = await this.cache.openPartition(projectId);
    const { pendingCount, failedCount } = log.header.outbox;
    if (pendingCount + failedCount > 0) {
      await this.cache.loadPages(log);
    }
    const children = this.catalog
      .listRecords()
      .filter((record) => record.projectId === projectId);
    children.forEach((child) => this.catalog.removeRecord(child));
    const unsyncedRecords = [project, ...children, ...log.listRecords()].filter(
      (record) => record && hasUnsyncedChange(record),
    );
    this.deletedProjects.push({
      projectId,
      name: convertToEntity<'project'>(project)?.name,
      unsyncedRecordCount: unsyncedRecords.length,
    });
  }

  private async applyLogWrites(
    projectId: string,
    writes: Write[],
  ): Promise<void> {
    const log = await this.cache.openPartition(projectId);
    if (writes.length > 0) {
      await this.cache.loadLatestPages(log, () =>
        writes.every((write) => write.isNew || log.canResolveReference(write)),
      );
    }
    const resolved = await this.resolveLogWrites(log, writes);

    const { summary } = log.header;
    const phaseChangedAt = await this.cache.loadPhaseChangeTime(projectId);
    const hasNewPhase = phaseChangedAt !== summary.phaseChangedAt;
    const newPhaseChangedAt = hasNewPhase ? phaseChangedAt : undefined;
    let sortedLog: SortedLog | undefined;
    if (!canExtendSummary(summary, resolved, newPhaseChangedAt)) {
      // Precedes `putRecord`, because loading a damaged page commits the log.
      await this.cache.loadPages(log);
      sortedLog = log.getSortedLog();
      log.header.summary = summarizeLog([], phaseChangedAt);
    } else if (hasNewPhase) {
      log.header.summary = {
        ...summary,
        phaseChangedAt,
        phaseBaseline: undefined,
        reheatStartedAt: undefined,
      };
    }

    await this.progress.visitChunks(resolved.records, (chunk) => {
      chunk.forEach((record) => log.putRecord(record));
      this.writtenRecords.push(...chunk);
    });
    await this.progress.visitChunks(
      sortedLog?.listEntries() ?? resolved.newEntries,
      (entries) => {
        log.header.summary = extendSummary(log.header.summary, entries);
      },
    );
    if (hasNewPhase || log.isDirty) {
      this.changedLogs.push(log);
    }
  }

  private async resolveLogWrites(
    log: Partition,
    writes: Write[],
  ): Promise<ResolvedWrites> {
    const records: StoredRecord[] = [];
    const newEntries: LogEntry[] = [];
    let hasEditedBody = false;
    await this.progress.visitChunks(writes, (chunk) => {
      for (const write of chunk) {
        const existing = log.findRecord(write);
        const record = this.resolveWrite(write, existing);
        if (!record) {
          continue;
        }
        records.push(record);
        if (existing) {
          hasEditedBody ||= record.body !== existing.body;
        } else if (record.body) {
          newEntries.push(convertToEntity(record) as LogEntry);
        }
      }
    });
    newEntries.sort(compareEntries);
    return { records, newEntries, hasEditedBody };
  }

  private isProjectDeleted(projectId: string): boolean {
    return (
      this.catalog.findRecord({ kind: 'project', id: projectId })?.deleted ??
      false
    );
  }
}
