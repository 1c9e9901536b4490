import { getCopyId, getOriginalId } from '../../domain/restore/getCopyId';
import {
  getRecordKey,
  type RecordReference,
  type StoredRecord,
} from '../../storage/storedRecord';
import { isCopiedIfDeleted } from './restoreRules';

/** The count of delete-and-restore cycles across which an absent root is matched. */
const MAX_GENERATION_COUNT = 8;

/** One step from a root to its copy or its original. */
export interface IdConversion {
  rootId: string;
  convertId: (id: string) => string;
}

/** By record key. */
type Catalog = Map<string, StoredRecord>;

function findPathToStoredRoot(
  { kind, id }: RecordReference,
  convertId: IdConversion['convertId'],
  catalog: Catalog,
): IdConversion[] | undefined {
  const path: IdConversion[] = [];
  while (path.length < MAX_GENERATION_COUNT) {
    const rootId = convertId(path.at(-1)?.rootId ?? id);
    path.push({ rootId, convertId });
    if (catalog.get(getRecordKey({ kind, id: rootId }))?.deleted === false) {
      return path;
    }
  }
  return undefined;
}

/**
 * Returns the steps from `root` to the root that receives its records: itself,
 * a stored copy or original of it, or a new copy if it is deleted.
 */
export function listIdConversions(
  root: RecordReference,
  catalog: Catalog,
): IdConversion[] {
  if (!isCopiedIfDeleted(root)) {
    return [];
  }
  const stored = catalog.get(getRecordKey(root));
  if (!stored) {
    return (
      findPathToStoredRoot(root, getCopyId, catalog) ??
      findPathToStoredRoot(root, getOriginalId, catalog) ??
      []
    );
  }
  if (!stored.deleted) {
    return [];
  }
  const rootId = getCopyId(root.id);
  return [
    { rootId, convertId: getCopyId },
    ...listIdConversions({ kind: root.kind, id: rootId }, catalog),
  ];
}

export function convertRecordIds(
  record: StoredRecord,
  { rootId, convertId }: IdConversion,
): StoredRecord {
  const { kind, id, projectId, updatedAt, deleted, body, unsupportedBody } =
    record;
  return {
    kind,
    id: convertId(id),
    projectId: projectId && rootId,
    updatedAt,
    deleted,
    body:
      body && 'photoId' in body && typeof body.photoId === 'string'
        ? { ...body, photoId: convertId(body.photoId) }
        : body,
    unsupportedBody,
    syncState: 'pending',
    uploadState: kind === 'photo' && body ? 'pending' : undefined,
  };
}
