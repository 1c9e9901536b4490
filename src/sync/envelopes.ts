import { BODY_SCHEMAS, isRecordKind } from '../domain/records/recordKinds';
import type { RecordEnvelope } from '../services/sync/ApiClient';
import type { StoredRecord } from '../storage/storedRecord';
import { parseJson } from '../utils/parseJson';

export function serializeBody(record: StoredRecord): string | null {
  return record.body
    ? JSON.stringify(record.body)
    : (record.unsupportedBody ?? null);
}

/** Omits the outbox state, which belongs to this device. */
export function convertToEnvelope(record: StoredRecord): RecordEnvelope {
  const { kind, id, projectId, updatedAt, deleted } = record;
  const body = serializeBody(record);
  return { kind, id, projectId, updatedAt, deleted, body };
}

export function convertToRecord(envelope: RecordEnvelope): StoredRecord {
  const { kind, id, projectId, updatedAt, deleted } = envelope;
  const record: StoredRecord = {
    kind,
    id,
    projectId,
    updatedAt,
    deleted,
    body: parseBody(envelope),
    syncState: 'synced',
  };
  return record.body === null && envelope.body !== null
    ? { ...record, unsupportedBody: envelope.body }
    : record;
}

/** Returns null for a tombstone, an unknown kind or an invalid body. */
function parseBody({ kind, body }: RecordEnvelope): object | null {
  if (body === null || !isRecordKind(kind)) {
    return null;
  }
  // The schema's output would lack the fields of newer app versions.
  const value = parseJson(body);
  return BODY_SCHEMAS[kind].safeParse(value).success ? (value as object) : null;
}
