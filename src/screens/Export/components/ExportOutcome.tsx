import type { ReactElement } from 'react';
import { InlineMessage } from '../../../components/display/InlineMessage';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getBaseName } from '../../../utils/filePaths';
import { formatCount } from '../../../utils/formatCount';

interface ExportSuccessProps {
  zipPath: string;
  missingPhotoCount: number;
}

export function ExportSuccess({
  zipPath,
  missingPhotoCount,
}: ExportSuccessProps): ReactElement {
  return (
    <ScrollContent>
      {missingPhotoCount > 0 && (
        <InlineMessage
          status="attention"
          text={`${formatCount(missingPhotoCount, 'photo')} from another phone couldn’t be included. Get both phones online and signed in, then export again.`}
        />
      )}
      <EmptyListMessage
        icon="archive-check-outline"
        title="Your export is ready"
        message={`Save ${getBaseName(zipPath)} somewhere safe. Tilth doesn’t keep a copy.`}
      />
    </ScrollContent>
  );
}

export function ExportFailure({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <ScrollContent>
      <EmptyListMessage
        icon="archive-alert-outline"
        title="Nothing was exported"
        message={message}
      />
    </ScrollContent>
  );
}
