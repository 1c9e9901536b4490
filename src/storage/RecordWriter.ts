import { v7 as createUuid } from 'uuid';
import { UserFacingError } from '../domain/errors';
import {
  BODY_SCHEMAS,
  type RecordBody,
  type RecordKind,
} from '../domain/records/recordKinds';
import type { Clock } from '../services/Clock';
import type { Timestamp } from '../types/compost';
import type { RecordRepository } from './RecordRepository';
import type { StoredRecord } from './storedRecord';
import type { ProgressReporter } from './WriteProgress';
import type { RecordWrite } from './WriteTransaction';

interface EditTarget<Kind extends RecordKind> {
  kind: Kind;
  id: string;
  projectId?: string;
}

/** A change that the user makes on this device. */
export interface RecordEdit extends RecordWrite {
  kind: RecordKind;
  /** Merged into the stored body; undefined clears a field. Null deletes. */
  fields: object | null;
}

/** Creates a record with a generated id. */
export function buildInsert<Kind extends RecordKind>(
  kind: Kind,
  body: RecordBody<Kind>,
  projectId?: string,
): RecordEdit {
  // Version 7 ids ascend, so entries with equal times keep their entry order.
  return { kind, id: createUuid(), projectId, fields: body, isNew: true };
}

/** Changes `fields` of a record, or creates the record if it is absent. */
export function buildUpsert<Kind extends RecordKind>(
  { kind, id, projectId }: EditTarget<Kind>,
  fields: Partial<RecordBody<Kind>>,
): RecordEdit {
  return { kind, id, projectId, fields };
}

export function buildDeletion({
  kind,
  id,
  projectId,
}: EditTarget<RecordKind>): RecordEdit {
  return { kind, id, projectId, fields: null };
}

function applyEdit(
  edit: RecordEdit,
  existing: StoredRecord | undefined,
  now: Timestamp,
): StoredRecord | undefined {
  const { kind, id, projectId, fields } = edit;
  // Exceeds the previous value even if the device's clock has moved backwards.
  const updatedAt = Math.max(now, (existing?.updatedAt ?? 0) + 1);
  if (fields === null) {
    return existing?.deleted
      ? undefined
      : {
          kind,
          id,
          projectId,
          updatedAt,
          deleted: true,
          body: null,
          syncState: 'pending',
        };
  }
  if (existing?.deleted) {
    throw new UserFacingError('This has been deleted, so it can’t be changed.');
  }
  // Merging keeps the fields that a newer version of the app has written.
  const body = { ...existing?.body, ...fields };
  BODY_SCHEMAS[kind].parse(body);
  const record: StoredRecord = {
    kind,
    id,
    projectId,
    updatedAt,
    deleted: false,
    body,
    syncState: 'pending',
  };
  return kind === 'photo'
    ? {
        ...record,
        uploadState: existing?.uploadState === 'done' ? 'done' : 'pending',
        cloudRef: existing?.cloudRef,
      }
    : record;
}

/** Validates the user's edits, timestamps them and marks them for sync. */
export class RecordWriter {
  constructor(
    private readonly repository: RecordRepository,
    private readonly clock: Clock,
  ) {}

  /** Resolves once all of `edits` are stored. On rejection, none is. */
  saveEdits(
    edits: readonly RecordEdit[],
    reportProgress?: ProgressReporter,
  ): Promise<void> {
    const now = this.clock.getCurrentTime();
    return this.repository.writeRecords(
      'local',
      edits,
      (edit, existing) => applyEdit(edit, existing, now),
      reportProgress,
    );
  }
}
