import type { RecordEnvelope } from '../services/sync/ApiClient';
import { hasStatus } from '../services/sync/ApiError';
import { getRecordKey } from '../storage/storedRecord';
import type { DiscardDetector } from './DiscardDetector';
import { convertToEnvelope } from './envelopes';
import { applyPushResult } from './mergeRules';
import { listPartitionIds } from './outbox';
import { getRefusalMessage } from './refusals';
import type { SyncContext } from './SyncContext';

const MAX_BATCH_RECORD_COUNT = 1000;
/** At 3 bytes per character, keeps a request below the server's 2 MiB. */
const MAX_BATCH_BODY_LENGTH = 600_000;

/** Pushes the pending records in batches, and stores each batch's result. */
export async function pushChanges(
  context: SyncContext,
  discardDetector: DiscardDetector,
): Promise<void> {
  const { repository } = context;
  let batch: RecordEnvelope[] = [];
  let batchBodyLength = 0;

  async function flushBatch(): Promise<void> {
    if (batch.length > 0) {
      discardDetector.trackPush(batch);
      await pushBatch(context, batch);
      batch = [];
      batchBodyLength = 0;
    }
  }

  const partitionIds = listPartitionIds(
    repository,
    (outbox) => outbox.pendingCount > 0,
  );
  for (const partitionId of partitionIds) {
    const envelopes = (await repository.loadRecords(partitionId))
      .filter((record) => record.syncState === 'pending')
      .map(convertToEnvelope);
    for (const envelope of envelopes) {
      const bodyLength = envelope.body?.length ?? 0;
      if (
        batch.length === MAX_BATCH_RECORD_COUNT ||
        batchBodyLength + bodyLength > MAX_BATCH_BODY_LENGTH
      ) {
        await flushBatch();
      }
      batch.push(envelope);
      batchBodyLength += bodyLength;
    }
  }
  await flushBatch();
}

async function pushBatch(
  context: SyncContext,
  batch: RecordEnvelope[],
): Promise<void> {
  const refusalMessages = new Map(await sendBatch(context, batch));
  context.assertActive();
  await context.repository.writeRecords('sync', batch, (sent, local) =>
    applyPushResult(sent, local, refusalMessages.get(getRecordKey(sent))),
  );
}

/** Returns the refusals. Rejects if the whole batch should be sent again. */
async function sendBatch(
  context: SyncContext,
  batch: RecordEnvelope[],
): Promise<[recordKey: string, message: string][]> {
  context.assertActive();
  try {
    const rejected = await context.api.pushRecords(context.token, batch);
    return rejected.map((record) => [getRecordKey(record), record.message]);
  } catch (error) {
    if (hasStatus(error, 413) && batch.length > 1) {
      const middleIndex = Math.ceil(batch.length / 2);
      return [
        ...(await sendBatch(context, batch.slice(0, middleIndex))),
        ...(await sendBatch(context, batch.slice(middleIndex))),
      ];
    }
    const message = getRefusalMessage(error);
    if (message === undefined) {
      throw error;
    }
    return batch.map((envelope) => [getRecordKey(envelope), message]);
  }
}
