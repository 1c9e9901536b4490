import { z } from 'zod';
import type { LogEntry } from '../log/logEntry';
import { timestampSchema } from '../records/valueSchemas';

/** The readings of one import share a UUID, except for these final digits. */
const INDEX_DIGIT_COUNT = 6;

export const importReceiptSchema = z.object({
  idPrefix: z.string(),
  projectId: z.string(),
  fileName: z.string(),
  importedAt: timestampSchema,
  startChange: z
    .object({ previousDate: z.iso.date(), date: z.iso.date() })
    .optional(),
});

/** What is needed to undo an import. */
export type ImportReceipt = z.infer<typeof importReceiptSchema>;

export interface UndoableImport {
  receipt: ImportReceipt;
  readingCount: number;
}

export function getIdPrefix(uuid: string): string {
  return uuid.slice(0, -INDEX_DIGIT_COUNT);
}

export function buildReadingId(idPrefix: string, index: number): string {
  return idPrefix + index.toString(16).padStart(INDEX_DIGIT_COUNT, '0');
}

/** Returns the imports that still have readings among `entries`. */
export function listUndoableImports(
  receipts: ImportReceipt[],
  entries: readonly LogEntry[],
): UndoableImport[] {
  const importsByPrefix = new Map(
    receipts.map((receipt) => [receipt.idPrefix, { receipt, readingCount: 0 }]),
  );
  for (const { id } of entries) {
    const entryImport = importsByPrefix.get(getIdPrefix(id));
    if (entryImport) {
      entryImport.readingCount += 1;
    }
  }
  return [...importsByPrefix.values()].filter(
    ({ readingCount }) => readingCount > 0,
  );
}
