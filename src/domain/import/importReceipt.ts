import { z } from 'zod';
import type { LogEntry } from '../log/logEntry';
import { readingBodySchema } from '../records/logSchemas';
import { timestampSchema } from '../records/valueSchemas';
import { getDuplicateKey } from './readingValues';

/** The entries of one import share a UUID, except for these final digits. */
const INDEX_DIGIT_COUNT = 6;

const readingUpdateSchema = z.object({
  id: z.string(),
  values: readingBodySchema,
  previousValues: readingBodySchema,
});

export type ReadingUpdate = z.infer<typeof readingUpdateSchema>;

export const importReceiptSchema = z.object({
  idPrefix: z.string(),
  projectId: z.string(),
  fileName: z.string(),
  importedAt: timestampSchema,
  updates: readingUpdateSchema.array().default([]),
  startChange: z
    .object({ previousDate: z.iso.date(), date: z.iso.date() })
    .optional(),
});

/** What is needed to undo an import. */
export type ImportReceipt = z.infer<typeof importReceiptSchema>;

export interface EntryCounts {
  readingCount: number;
  turnCount: number;
}

export interface UndoableImport extends EntryCounts {
  receipt: ImportReceipt;
}

export function getIdPrefix(uuid: string): string {
  return uuid.slice(0, -INDEX_DIGIT_COUNT);
}

export function buildEntryId(idPrefix: string, index: number): string {
  return idPrefix + index.toString(16).padStart(INDEX_DIGIT_COUNT, '0');
}

/** Omits the updates of readings that were since changed or deleted. */
export function listRevertibleUpdates(
  { updates }: ImportReceipt,
  entries: readonly LogEntry[],
): ReadingUpdate[] {
  if (updates.length === 0) {
    return [];
  }
  const updatesById = new Map(updates.map((update) => [update.id, update]));
  return entries.flatMap((entry) => {
    const update = updatesById.get(entry.id);
    return update &&
      entry.kind === 'reading' &&
      getDuplicateKey(entry) === getDuplicateKey(update.values)
      ? update
      : [];
  });
}

/** Returns the imports that still have an effect on `entries`. */
export function listUndoableImports(
  receipts: ImportReceipt[],
  entries: readonly LogEntry[],
): UndoableImport[] {
  const importsByPrefix = new Map(
    receipts.map((receipt) => [
      receipt.idPrefix,
      {
        receipt,
        readingCount: listRevertibleUpdates(receipt, entries).length,
        turnCount: 0,
      },
    ]),
  );
  for (const { id, kind } of entries) {
    const entryImport = importsByPrefix.get(getIdPrefix(id));
    if (entryImport) {
      entryImport[kind === 'turn' ? 'turnCount' : 'readingCount'] += 1;
    }
  }
  return [...importsByPrefix.values()].filter(
    ({ readingCount, turnCount }) => readingCount + turnCount > 0,
  );
}
