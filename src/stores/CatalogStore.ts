import { action, makeObservable, observable, type ObservableMap } from 'mobx';
import { type LogSummary, summarizeLog } from '../domain/log/logSummary';
import {
  type CatalogKind,
  type Entity,
  isCatalogKind,
} from '../domain/records/recordKinds';
import type { OutboxCounts } from '../storage/partitions/partitionHeader';
import type {
  RecordRepository,
  RepositoryChange,
} from '../storage/RecordRepository';
import { convertToEntity } from '../storage/storedRecord';

const EMPTY_SUMMARY = summarizeLog([]);

type CatalogEntity = Entity<CatalogKind> & { projectId?: string };

/** An observable, read-only mirror of the stored catalog and log headers. */
export class CatalogStore {
  /** By partition id. */
  readonly outboxCounts = observable.map<string, OutboxCounts>([], {
    deep: false,
  });
  private readonly summaries = observable.map<string, LogSummary>([], {
    deep: false,
  });
  private readonly tables = new Map<
    CatalogKind,
    ObservableMap<string, CatalogEntity>
  >();

  constructor(repository: RecordRepository) {
    makeObservable<this, 'applyChange'>(this, { applyChange: action });
    repository.subscribeToChanges((change) => this.applyChange(change));
  }

  findEntity<Kind extends CatalogKind>(
    kind: Kind,
    id: string,
  ): Entity<Kind> | undefined {
    return this.getTable(kind).get(id) as Entity<Kind> | undefined;
  }

  listEntities<Kind extends CatalogKind>(kind: Kind): Entity<Kind>[] {
    return Array.from(this.getTable(kind).values()) as Entity<Kind>[];
  }

  listIds(kind: CatalogKind): string[] {
    return Array.from(this.getTable(kind).keys());
  }

  getSummary(projectId: string): LogSummary {
    return this.summaries.get(projectId) ?? EMPTY_SUMMARY;
  }

  private getTable(kind: CatalogKind): ObservableMap<string, CatalogEntity> {
    let table = this.tables.get(kind);
    if (!table) {
      table = observable.map<string, CatalogEntity>([], { deep: false });
      this.tables.set(kind, table);
    }
    return table;
  }

  private applyChange(change: RepositoryChange): void {
    if (change.origin === 'erase') {
      this.tables.forEach((table) => table.clear());
      this.summaries.clear();
      this.outboxCounts.clear();
    }
    for (const record of change.records) {
      if (isCatalogKind(record.kind)) {
        const entity = convertToEntity<CatalogKind>(record);
        if (entity) {
          this.getTable(record.kind).set(record.id, entity);
        } else {
          this.getTable(record.kind).delete(record.id);
        }
      }
    }
    for (const [partitionId, header] of change.headers) {
      this.summaries.set(partitionId, header.summary);
      this.outboxCounts.set(partitionId, header.outbox);
    }
    for (const { projectId } of change.deletedProjects) {
      this.removeProjectChildren(projectId);
    }
  }

  private removeProjectChildren(projectId: string): void {
    this.summaries.delete(projectId);
    this.outboxCounts.delete(projectId);
    for (const table of this.tables.values()) {
      for (const [id, entity] of table) {
        if (entity.projectId === projectId) {
          table.delete(id);
        }
      }
    }
  }
}
