import { z } from 'zod';
import { timestampSchema } from '../domain/records/valueSchemas';

export const SYNC_CHECKPOINT_NAME = 'syncCheckpoint';

/** States how much of an account's history the stored records include. */
export const syncCheckpointSchema = z.object({
  accountId: z.string(),
  /** The server's cursor for the next pull. */
  since: z.string(),
  /** When a pull last reached the final page. */
  completedAt: timestampSchema.optional(),
  /** The latest loss of stored values that a full pull has repaired. */
  dataLossId: z.string().optional(),
});

export type SyncCheckpoint = z.infer<typeof syncCheckpointSchema>;
