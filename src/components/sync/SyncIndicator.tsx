import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getTransferState } from '../../domain/account/transferState';
import type { Project } from '../../domain/project/project';
import { PROJECT_RECORD_KINDS } from '../../domain/records/recordKinds';
import type { OutboxRecord } from '../../hooks/dialogs/useRefusalDialog';
import { useAppStores } from '../../hooks/useAppStores';
import type { SessionStore } from '../../stores/sync/SessionStore';
import { IndicatorLabel } from './IndicatorLabel';
import { SyncFailureIndicator } from './SyncFailureIndicator';

const PENDING_INDICATOR = (
  <IndicatorLabel
    icon="cloud-upload-outline"
    label="Pending"
    color="mutedText"
  />
);

/** Without a session every record stays pending, so no indicator is shown. */
function isSyncEnabled({ status }: SessionStore): boolean {
  return status === 'signedIn' || status === 'expired';
}

interface SyncIndicatorProps {
  /** The records that one row shows, such as a reading and its photo. */
  records: OutboxRecord[];
}

/** Marks `records` as pending or refused. Renders nothing if they are synced. */
export const SyncIndicator = observer(function SyncIndicator({
  records,
}: SyncIndicatorProps): ReactElement | null {
  const { session } = useAppStores();
  const state = getTransferState(records);
  if (state === 'synced' || !isSyncEnabled(session)) {
    return null;
  }
  return state === 'failed' ? (
    <SyncFailureIndicator loadRecords={async () => records} />
  ) : (
    PENDING_INDICATOR
  );
});

/** One indicator for a project's own records and its whole log. */
export const ProjectSyncIndicator = observer(function ProjectSyncIndicator({
  project,
}: {
  project: Project;
}): ReactElement | null {
  const { catalog, session, sync } = useAppStores();
  if (!isSyncEnabled(session)) {
    return null;
  }
  const state = getTransferState(
    PROJECT_RECORD_KINDS.flatMap(
      (kind) => catalog.findEntity(kind, project.id) ?? [],
    ),
  );
  const outboxCounts = catalog.outboxCounts.get(project.id);

  async function loadFailedRecords(): Promise<OutboxRecord[]> {
    const records = await sync.loadFailedRecords();
    return records.filter(
      ({ id, projectId }) => (projectId ?? id) === project.id,
    );
  }

  if (
    state === 'failed' ||
    outboxCounts?.failedCount ||
    outboxCounts?.failedUploadCount
  ) {
    return <SyncFailureIndicator loadRecords={loadFailedRecords} />;
  }
  return state === 'pending' ||
    outboxCounts?.pendingCount ||
    outboxCounts?.pendingUploadCount
    ? PENDING_INDICATOR
    : null;
});
