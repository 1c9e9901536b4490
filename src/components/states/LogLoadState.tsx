import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { ProjectLog } from '../../stores/ProjectLog';
import { ActionButton } from '../controls/ActionButton';
import { InlineMessage } from '../display/InlineMessage';
import { LoadingIndicator } from './LoadingIndicator';

/** The loading and error states of a log. Renders nothing once it is loaded. */
export const LogLoadState = observer(function LogLoadState({
  log,
}: {
  log: ProjectLog;
}): ReactElement | null {
  switch (log.state.status) {
    case 'loaded':
      return null;
    case 'loading':
      return <LoadingIndicator label="Loading the log" />;
    case 'failed':
      return (
        <InlineMessage
          status="problem"
          text="Tilth couldn’t read this batch’s log."
        >
          <ActionButton
            label="Try again"
            emphasis="outlined"
            isCompact
            onPress={() => void log.loadEntries()}
          />
        </InlineMessage>
      );
  }
});
