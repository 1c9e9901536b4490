import type { ReactElement } from 'react';
import { Typography } from '../../../components/display/Typography';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { RestoreSummary } from '../../../stores/restore/summarizeRestore';
import { ChangeList } from './ChangeList';
import { RestoreWarnings } from './RestoreWarnings';

const SUCCESS_TITLE = 'Your data is back';

export function RestoreSuccess({
  summary,
}: {
  summary: RestoreSummary;
}): ReactElement {
  useAnnouncement(SUCCESS_TITLE);
  return (
    <ScrollContent>
      <EmptyListMessage
        title={SUCCESS_TITLE}
        message="It’s saved on this phone, and syncs whenever you’re signed in."
      />
      <RestoreWarnings summary={summary} />
      <ChangeList summary={summary} />
    </ScrollContent>
  );
}

interface RestoreFailureProps {
  title: string;
  message: string;
}

export function RestoreFailure({
  title,
  message,
}: RestoreFailureProps): ReactElement {
  useAnnouncement(message);
  return (
    <ScrollContent>
      <EmptyListMessage
        icon="archive-alert-outline"
        title={title}
        message={message}
      >
        <Typography color="statusOk" align="center">
          Nothing on this phone has changed.
        </Typography>
      </EmptyListMessage>
    </ScrollContent>
  );
}
