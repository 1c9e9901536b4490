import { formatAge } from '../../../../domain/format/formatDates';
import type { OutboxCounts } from '../../../../storage/partitions/partitionHeader';
import type { SyncStore } from '../../../../stores/sync/SyncStore';
import type { ColorToken } from '../../../../theme/palettes';
import type { Timestamp } from '../../../../types/compost';
import type { IconName } from '../../../../types/icon';
import { formatCount } from '../../../../utils/formatCount';

interface SyncStatusText {
  icon: IconName;
  color?: ColorToken;
  title: string;
  detail: string;
}

function describeCounts(recordCount: number, uploadCount: number): string {
  return [
    recordCount > 0 && formatCount(recordCount, 'change'),
    uploadCount > 0 && formatCount(uploadCount, 'photo'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Returns "3 changes and 1 photo waiting to sync.", or undefined for none. */
export function describePendingChanges({
  pendingCount,
  pendingUploadCount,
}: OutboxCounts): string | undefined {
  const counts = describeCounts(pendingCount, pendingUploadCount);
  return counts ? `${counts} waiting to sync.` : undefined;
}

export function describeSyncStatus(
  { status, outbox, lastSyncedAt }: SyncStore,
  now: Timestamp,
): SyncStatusText {
  const lastSyncText =
    lastSyncedAt === undefined
      ? 'Your batches are safe on this phone.'
      : `Last synced ${formatAge(lastSyncedAt, now)}.`;
  const detail = describePendingChanges(outbox) ?? lastSyncText;
  switch (status) {
    case 'off':
      return {
        icon: 'cloud-sync-outline',
        color: 'primaryAction',
        title: 'Sign in to sync',
        detail: 'Optional. Keep the same batches on each of your phones.',
      };
    case 'paused':
      return {
        icon: 'cloud-lock-outline',
        color: 'statusAttention',
        title: 'Sync is paused: sign in again',
        detail,
      };
    case 'offline':
      return { icon: 'cloud-off-outline', title: 'Offline', detail };
    case 'syncing':
      return {
        icon: 'cloud-sync-outline',
        color: 'moistureSeries',
        title: 'Syncing',
        detail,
      };
    case 'retrying':
      return {
        icon: 'cloud-clock-outline',
        color: 'statusAttention',
        title: 'Sync is held up',
        detail: `${detail} Tilth keeps trying.`,
      };
    case 'refused':
      return {
        icon: 'cloud-alert-outline',
        color: 'statusProblem',
        title: `${describeCounts(outbox.failedCount, outbox.failedUploadCount)} not synced`,
        detail: 'See why, and retry.',
      };
    case 'synced':
      return {
        icon: 'cloud-check-outline',
        color: 'statusOk',
        title: 'Up to date',
        detail,
      };
  }
}
