import type { RecordEnvelope } from '../services/sync/ApiClient';
import { hasStatus } from '../services/sync/ApiError';
import type { RecordRepository } from '../storage/RecordRepository';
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
/** The server commits one batch while the others are prepared or parsed. */
const CONCURRENT_BATCH_COUNT = 3;

/** Pushes the pending records in batches, and stores each batch's result. */
export async function pushChanges(
  context: SyncContext,
  discardDetector: DiscardDetector,
): Promise<void> {
  const batches = generateBatches(context.repository, discardDetector);

  // A loop that throws closes the shared generator, which ends the others.
  async function pushRemainingBatches(): Promise<void> {
    for await (const batch of batches) {
      await pushBatch(context, batch);
    }
  }

  // No request may outlive this call: the next sync could detect a restore,
  // and a late acknowledgement would then mark lost records as synced.
  const results = await Promise.allSettled(
    Array.from({ length: CONCURRENT_BATCH_COUNT }, pushRemainingBatches),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

async function* generateBatches(
  repository: RecordRepository,
  discardDetector: DiscardDetector,
): AsyncGenerator<RecordEnvelope[]> {
  const partitionIds = listPartitionIds(
    repository,
    (outbox) => outbox.pendingCount > 0,
  );
  let batch: RecordEnvelope[] = [];
  let batchBodyLength = 0;
  for (const partitionId of partitionIds) {
    const pendingRecords = await repository.loadPendingRecords(
      partitionId,
      'syncState',
    );
    discardDetector.trackPush(pendingRecords);
    for (const envelope of pendingRecords.map(convertToEnvelope)) {
      const bodyLength = envelope.body?.length ?? 0;
      if (
        batch.length === MAX_BATCH_RECORD_COUNT ||
        (batch.length > 0 &&
          batchBodyLength + bodyLength > MAX_BATCH_BODY_LENGTH)
      ) {
        yield batch;
        batch = [];
        batchBodyLength = 0;
      }
      batch.push(envelope);
      batchBodyLength += bodyLength;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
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
