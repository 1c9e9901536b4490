import type { OutboxState } from '../records/recordKinds';

export type TransferState = OutboxState['syncState'];

/** Returns the worst state among `records` and their photo uploads. */
export function getTransferState(records: OutboxState[]): TransferState {
  const states = records.flatMap(({ syncState, uploadState }) => [
    syncState,
    uploadState,
  ]);
  if (states.includes('failed')) {
    return 'failed';
  }
  return states.includes('pending') ? 'pending' : 'synced';
}
