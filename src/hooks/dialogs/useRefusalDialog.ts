import type { OutboxState } from '../../domain/records/recordKinds';
import type { RecordReference } from '../../storage/storedRecord';
import { useAppStores } from '../useAppStores';
import { useAsyncAction } from '../useAsyncAction';
import { useDialogs } from './useDialogs';

export type OutboxRecord = RecordReference & OutboxState;

/** Returns a function that shows why records were refused, and offers Retry. */
export function useRefusalDialog(
  loadRecords: () => Promise<OutboxRecord[]>,
): () => void {
  const { sync } = useAppStores();
  const { requestConfirmation } = useDialogs();
  return useAsyncAction(async () => {
    const records = await loadRecords();
    const reasons = new Set(
      records.flatMap(({ syncError }) => syncError ?? []),
    );
    const shouldRetry = await requestConfirmation({
      title: 'Saved here, but not synced',
      message: Array.from(reasons).join('\n\n'),
      confirmLabel: 'Retry',
      cancelLabel: 'Not now',
      isDestructive: false,
    });
    if (shouldRetry) {
      await sync.retryRecords(records);
    }
  }).runAction;
}
