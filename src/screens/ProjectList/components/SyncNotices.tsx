import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { InlineMessage } from '../../../components/display/InlineMessage';
import { ServerErasureNotice } from '../../../components/sync/ServerErasureNotice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import type { DiscardedChange } from '../../../sync/DiscardDetector';
import { formatCount } from '../../../utils/formatCount';
import { FirstDownloadProgress } from './FirstDownloadProgress';

function describeDiscardedChanges(changes: DiscardedChange[]): string {
  const subjects = changes.flatMap(({ name }) => (name ? `“${name}”` : []));
  const logEntryCount = changes.length - subjects.length;
  if (logEntryCount > 0) {
    subjects.push(formatCount(logEntryCount, 'log entry', 'log entries'));
  }
  const pronoun = changes.length === 1 ? 'it' : 'them';
  return `Deleted on another phone: ${subjects.join(', ')}. Your latest changes to ${pronoun} on this phone weren’t kept.`;
}

export const SyncNotices = observer(function SyncNotices(): ReactElement {
  const { session, sync } = useAppStores();
  const navigation = useAppNavigation();
  return (
    <>
      <ServerErasureNotice />
      {session.status === 'expired' && (
        <InlineMessage
          status="attention"
          text="Sync is paused. Everything you log is still saved on this phone."
        >
          <ActionButton
            label="Sign in again"
            emphasis="outlined"
            isCompact
            onPress={() => navigation.navigate('SignIn')}
          />
        </InlineMessage>
      )}
      {sync.discardedChanges.length > 0 && (
        <InlineMessage
          status="attention"
          text={describeDiscardedChanges(sync.discardedChanges)}
        >
          <ActionButton
            label="Got it"
            emphasis="outlined"
            isCompact
            onPress={() => sync.dismissDiscardedChanges()}
          />
        </InlineMessage>
      )}
      <FirstDownloadProgress />
    </>
  );
});
