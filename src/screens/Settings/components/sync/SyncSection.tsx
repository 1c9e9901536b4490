import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../../components/controls/ListRow';
import { GroupHeading } from '../../../../components/display/GroupHeading';
import { IconTile } from '../../../../components/display/IconTile';
import { RowsCard } from '../../../../components/layout/Card';
import { ServerErasureNotice } from '../../../../components/sync/ServerErasureNotice';
import { useDialogs } from '../../../../hooks/dialogs/useDialogs';
import { useAppStores } from '../../../../hooks/useAppStores';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { describePendingChanges } from './describeSyncStatus';
import { SyncStatusRow } from './SyncStatusRow';

const SIGN_OUT_MESSAGE =
  'Your batches stay on this phone and on the sync server. They stop syncing until you sign in again.';

export const SyncSection = observer(function SyncSection(): ReactElement {
  const { feedback, session, sync } = useAppStores();
  const { requestConfirmation } = useDialogs();

  const { runAction: signOut } = useAsyncAction(async () => {
    await session.signOut();
    feedback.showConfirmation('Signed out');
  }, 'Tilth couldn’t sign you out. Try again.');

  async function confirmSignOut(): Promise<void> {
    const pendingText = describePendingChanges(sync.outbox);
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: pendingText
        ? `You have ${pendingText} ${SIGN_OUT_MESSAGE}`
        : SIGN_OUT_MESSAGE,
      confirmLabel: 'Sign out',
      isDestructive: false,
    });
    if (isConfirmed) {
      signOut();
    }
  }

  return (
    <>
      <GroupHeading title="Sync" />
      <ServerErasureNotice />
      <RowsCard>
        <SyncStatusRow />
        {sync.status !== 'off' && (
          <ListRow
            leading={<IconTile icon="logout" />}
            title="Sign out"
            detail={session.owner?.email}
            maxDetailLineCount={1}
            trailing={null}
            onPress={() => void confirmSignOut()}
          />
        )}
      </RowsCard>
    </>
  );
});
