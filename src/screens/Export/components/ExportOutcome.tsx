import type { ReactElement } from 'react';
import { InlineMessage } from '../../../components/display/InlineMessage';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import type { ExportManifest } from '../../../domain/export/exportFormat';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getBaseName } from '../../../utils/filePaths';
import { formatCount } from '../../../utils/formatCount';

interface ExportSuccessProps {
  zipPath: string;
  manifest: ExportManifest;
}

export function ExportSuccess({
  zipPath,
  manifest: { isPartial, missingPhotoCount },
}: ExportSuccessProps): ReactElement {
  return (
    <ScrollContent>
      {isPartial && (
        <InlineMessage
          status="attention"
          text="This phone hasn’t finished downloading your data, so some may be missing. Get online, then export again."
        />
      )}
      {missingPhotoCount > 0 && (
        <InlineMessage
          status="attention"
          text={`${formatCount(missingPhotoCount, 'photo')} from another phone couldn’t be included. Get both phones online and signed in, then export again.`}
        />
      )}
      <EmptyListMessage
        icon="archive-check-outline"
        title={isPartial ? 'A partial export is ready' : 'Your export is ready'}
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
