import type { RepositoryChange } from '../storage/RecordRepository';
import {
  getBodyName,
  hasUnsyncedChange,
  type StoredRecord,
} from '../storage/storedRecord';

/** A record whose deletion elsewhere discarded changes made on this device. */
export interface DiscardedChange {
  kind: string;
  id: string;
  name?: string;
}

/**
 * Finds the local changes that pulled deletions discard. The server also
 * acknowledges a change to a deleted record, so a pushed change counts as
 * unconfirmed until a complete pull has followed it.
 */
export class DiscardDetector {
  /** The ids of the unconfirmed records and of their projects. */
  private readonly unconfirmedIds = new Set<string>();
  /** Changes that the merge in progress discards, if its write succeeds. */
  private readonly candidatesById = new Map<string, DiscardedChange>();

  trackPush(records: StoredRecord[]): void {
    for (const record of records) {
      if (!record.deleted && hasUnsyncedChange(record)) {
        this.unconfirmedIds.add(record.id).add(record.projectId ?? record.id);
      }
    }
  }

  /** Call when a pulled tombstone is about to replace `local`. */
  trackDeletion(local: StoredRecord): void {
    const { kind, id, body } = local;
    if (body && (hasUnsyncedChange(local) || this.unconfirmedIds.has(id))) {
      this.candidatesById.set(id, { kind, id, name: getBodyName(body) });
    }
  }

  /** Call after a complete pull. */
  confirmPushes(): void {
    this.unconfirmedIds.clear();
    this.candidatesById.clear();
  }

  findDiscardedChanges(change: RepositoryChange): DiscardedChange[] {
    const projects = change.deletedProjects
      .filter(
        ({ projectId, unsyncedRecordCount }) =>
          unsyncedRecordCount > 0 || this.unconfirmedIds.has(projectId),
      )
      .map(({ projectId, name }) => ({ kind: 'project', id: projectId, name }));
    const otherRecords = change.records
      .filter((record) => record.deleted && record.kind !== 'project')
      .flatMap((record) => this.candidatesById.get(record.id) ?? []);
    return [...projects, ...otherRecords];
  }
}
