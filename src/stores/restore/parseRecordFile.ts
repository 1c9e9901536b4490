import { z } from 'zod';
import { convertToPathSegment } from '../../domain/photos/photoPaths';
import {
  BODY_SCHEMAS,
  isCatalogKind,
  isRecordKind,
} from '../../domain/records/recordKinds';
import { timestampSchema } from '../../domain/records/valueSchemas';
import { InvalidExportError } from '../../domain/restore/restoreErrors';
import {
  CATALOG_PARTITION_ID,
  type StoredRecord,
} from '../../storage/storedRecord';
import { parseJson } from '../../utils/parseJson';

const recordSchema = z.object({
  kind: z.string(),
  id: z.string(),
  projectId: z.string().optional(),
  updatedAt: timestampSchema,
  body: z.custom<object | null>((value) => typeof value === 'object'),
  unsupportedBody: z.string().optional(),
});
const recordFileSchema = z.array(recordSchema);

type ParsedRecord = z.infer<typeof recordSchema>;

function checkIds({ kind, id, projectId }: ParsedRecord): void {
  // Project ids and photo ids become directory names and file names.
  const pathIds =
    kind === 'project' || kind === 'photo' ? [id, projectId ?? ''] : [];
  if (pathIds.some((pathId) => convertToPathSegment(pathId) !== pathId)) {
    throw new InvalidExportError('unsafePath');
  }
  const isLogKind = isRecordKind(kind) && !isCatalogKind(kind);
  const hasValidParent =
    projectId === undefined ? !isLogKind : kind !== 'project';
  const hasReservedId = [id, projectId].some(
    (value) => value === '' || value === CATALOG_PARTITION_ID,
  );
  if (!hasValidParent || hasReservedId) {
    throw new InvalidExportError('damaged');
  }
}

/** Keeps unknown fields, and keeps a body that fails validation as text. */
function convertToPendingRecord(parsed: ParsedRecord): StoredRecord {
  const { kind, id, projectId, updatedAt, unsupportedBody } = parsed;
  // This version may support a body that the exporting version did not.
  const body = parsed.body ?? parseJson(unsupportedBody ?? '');
  const record: StoredRecord = {
    kind,
    id,
    projectId,
    updatedAt,
    deleted: false,
    body: body as object,
    syncState: 'pending',
  };
  if (!isRecordKind(kind) || !BODY_SCHEMAS[kind].safeParse(body).success) {
    return {
      ...record,
      body: null,
      unsupportedBody: unsupportedBody ?? JSON.stringify(parsed.body),
    };
  }
  return kind === 'photo' ? { ...record, uploadState: 'pending' } : record;
}

/** Throws a `InvalidExportError` if `text` is not a valid file of `records/`. */
export function parseRecordFile(text: string): StoredRecord[] {
  const result = recordFileSchema.safeParse(parseJson(text));
  if (!result.success) {
    throw new InvalidExportError('damaged');
  }
  result.data.forEach(checkIds);
  return result.data.map(convertToPendingRecord);
}
