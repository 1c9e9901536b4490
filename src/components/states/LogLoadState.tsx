import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ProjectLog } from '../../stores/ProjectLog';
import { ActionButton } from '../controls/ActionButton';
import { EmptyListMessage } from './EmptyListMessage';
import { LoadingIndicator } from './LoadingIndicator';

const FAILURE_MESSAGE = 'Tilth couldn’t read this batch’s log.';

/** The loading and error states of a log. Renders nothing once it is loaded. */
export const LogLoadState = observer(function LogLoadState({
  log,
}: {
  log: ProjectLog;
}): ReactElement | null {
  useAnnouncement(log.state.status === 'failed' ? FAILURE_MESSAGE : undefined);
  switch (log.state.status) {
    case 'loaded':
      return null;
    case 'loading':
      return <LoadingIndicator label="Loading the log" />;
    case 'failed':
      return (
        <EmptyListMessage
          icon="alert-outline"
          title="The log didn’t load"
          message={FAILURE_MESSAGE}
        >
          <ActionButton
            label="Try again"
            onPress={() => void log.loadEntries()}
          />
        </EmptyListMessage>
      );
  }
});
