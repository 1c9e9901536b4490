import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ExportContentsBanner } from '../../../components/display/ExportContentsBanner';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { Typography } from '../../../components/display/Typography';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { formatTimestamp } from '../../../domain/format/formatDates';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStores } from '../../../hooks/useAppStores';
import type { RestoreSummary } from '../../../stores/restore/summarizeRestore';
import { ChangeList } from './ChangeList';
import { RestoreWarnings } from './RestoreWarnings';

export const RestorePreview = observer(function RestorePreview({
  summary,
}: {
  summary: RestoreSummary;
}): ReactElement {
  const { preferences, time } = useAppStores();
  const { format } = preferences;
  const { exportedAt, recordCounts } = summary.manifest;
  const heading = summary.hasChanges ? 'What you’ll get' : 'Nothing to restore';
  useAnnouncement(heading);
  return (
    <ScrollContent>
      <ExportContentsBanner
        title="In this export"
        subtitle={formatTimestamp(Date.parse(exportedAt), time.today, format)}
        counts={{
          projectCount: recordCounts.project ?? 0,
          readingCount: recordCounts.reading ?? 0,
          photoCount: recordCounts.photo ?? 0,
        }}
        format={format}
      />
      <RestoreWarnings summary={summary} />
      <GroupHeading title={heading} />
      <ChangeList summary={summary} />
      <Typography variant="caption" color="mutedText">
        {summary.hasChanges
          ? 'Nothing is deleted. Where this phone and the export differ, the more recent edit is kept.'
          : 'This export has nothing newer than what’s on this phone.'}
      </Typography>
    </ScrollContent>
  );
});
