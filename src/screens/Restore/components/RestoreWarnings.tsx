import type { ReactElement } from 'react';
import { InlineMessage } from '../../../components/display/InlineMessage';
import type { RestoreSummary } from '../../../stores/restore/summarizeRestore';
import { formatCount } from '../../../utils/formatCount';

export function RestoreWarnings({
  summary,
}: {
  summary: RestoreSummary;
}): ReactElement {
  const { manifest, unsupportedRecordCount } = summary;
  return (
    <>
      {manifest.isPartial && (
        <InlineMessage
          status="attention"
          text="This export was made before its phone had finished syncing, so some of your data may be missing from it."
        />
      )}
      {manifest.missingPhotoCount > 0 && (
        <InlineMessage
          status="attention"
          text={`This export was made without ${formatCount(manifest.missingPhotoCount, 'photo')} from another phone. When you’re signed in, Tilth downloads any that have synced.`}
        />
      )}
      {unsupportedRecordCount > 0 && (
        <InlineMessage
          status="attention"
          text={`This version of Tilth can’t show ${formatCount(unsupportedRecordCount, 'item')} in this export. Keep the file, and restore it again after you update the app.`}
        />
      )}
    </>
  );
}
