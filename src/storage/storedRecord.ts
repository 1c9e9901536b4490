import {
  type Entity,
  isCatalogKind,
  type OutboxState,
  type RecordKind,
} from '../domain/records/recordKinds';
import type { Timestamp } from '../types/compost';

/** The partition that holds the catalog. Any other id is a project's log. */
export const CATALOG_PARTITION_ID = 'catalog';

export interface RecordReference {
  kind: string;
  id: string;
  /** The parent project. Absent on a project's own record. */
  projectId?: string;
}

/** Immutable: a change replaces the object, so references can be compared. */
export interface StoredRecord extends RecordReference, OutboxState {
  updatedAt: Timestamp;
  deleted: boolean;
  /** Valid for `kind`. Null if the record is deleted or unsupported. */
  body: object | null;
  /** The text of a synced body that this version cannot validate. */
  unsupportedBody?: string;
  /** The server accepted this version, and was then restored from a backup. */
  wasSynced?: boolean;
}

/** True if `record` holds a change that the server has never accepted. */
export function hasUnsyncedChange(record: StoredRecord): boolean {
  return record.syncState !== 'synced' && !record.wasSynced;
}

export function getRecordKey({ kind, id }: RecordReference): string {
  return `${kind}/${id}`;
}

/** Returns undefined for a kind without a `name` field. */
export function getBodyName(body: object): string | undefined {
  return 'name' in body ? String(body.name) : undefined;
}

export function getPartitionId({ kind, projectId }: RecordReference): string {
  return projectId === undefined || isCatalogKind(kind)
    ? CATALOG_PARTITION_ID
    : projectId;
}

/** Returns undefined for a record without a body. */
export function convertToEntity<Kind extends RecordKind>(
  record: StoredRecord | undefined,
): Entity<Kind> | undefined {
  if (!record?.body) {
    return undefined;
  }
  const {
    kind,
    id,
    projectId,
    updatedAt,
    syncState,
    syncError,
    uploadState,
    cloudRef,
  } = record;
  // In V8, a spread followed by more properties is over ten times as slow.
  const entity: object = Object.assign({}, record.body, {
    kind,
    id,
    projectId,
    updatedAt,
    syncState,
    syncError,
    uploadState,
    cloudRef,
  });
  // The body was validated against its kind's schema before it was stored.
  return entity as Entity<Kind>;
}
