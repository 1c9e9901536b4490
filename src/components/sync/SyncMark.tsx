import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getTransferState } from '../../domain/account/transferState';
import type { Project } from '../../domain/project/project';
import { PROJECT_RECORD_KINDS } from '../../domain/records/recordKinds';
import { useAppStores } from '../../hooks/useAppStores';
import type { OutboxRecord } from '../../hooks/useRefusalDialog';
import type { SessionStore } from '../../stores/sync/SessionStore';
import { FailedMark } from './FailedMark';
import { MarkLabel } from './MarkLabel';

const PENDING_MARK = (
  <MarkLabel icon="cloud-upload-outline" label="Pending" color="mutedText" />
);

/** Without a session every record stays pending, so no mark is shown. */
function isSyncEnabled({ status }: SessionStore): boolean {
  return status === 'signedIn' || status === 'expired';
}

interface SyncMarkProps {
  /** The records that one row shows, such as a reading and its photo. */
  records: OutboxRecord[];
}

/** Marks `records` as pending or refused. Renders nothing if they are synced. */
export const SyncMark = observer(function SyncMark({
  records,
}: SyncMarkProps): ReactElement | null {
  const { session } = useAppStores();
  const state = getTransferState(records);
  if (state === 'synced' || !isSyncEnabled(session)) {
    return null;
  }
  return state === 'failed' ? (
    <FailedMark loadRecords={async () => records} />
  ) : (
    PENDING_MARK
  );
});

/** One mark for a project's own records and its whole log. */
export const ProjectSyncMark = observer(function ProjectSyncMark({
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
  const log = catalog.outboxCounts.get(project.id);

  async function loadFailedRecords(): Promise<OutboxRecord[]> {
    const records = await sync.loadFailedRecords();
    return records.filter(
      ({ id, projectId }) => (projectId ?? id) === project.id,
    );
  }

  if (state === 'failed' || log?.failedCount || log?.failedUploadCount) {
    return <FailedMark loadRecords={loadFailedRecords} />;
  }
  return state === 'pending' || log?.pendingCount || log?.pendingUploadCount
    ? PENDING_MARK
    : null;
});
