import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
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
          action={{
            label: 'Sign in again',
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
      {sync.discardedChanges.length > 0 && (
        <InlineMessage
          status="attention"
          text={describeDiscardedChanges(sync.discardedChanges)}
          action={{
            label: 'Got it',
            onPress: () => sync.dismissDiscardedChanges(),
          }}
        />
      )}
      <FirstDownloadProgress />
    </>
  );
});
