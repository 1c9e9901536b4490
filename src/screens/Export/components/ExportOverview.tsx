import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { ExportContentsBanner } from '../../../components/display/ExportContentsBanner';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { IconTile } from '../../../components/display/IconTile';
import { InlineMessage } from '../../../components/display/InlineMessage';
import { Typography } from '../../../components/display/Typography';
import { RowsCard } from '../../../components/layout/Card';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { LARGE_EXPORT_BYTE_COUNT } from '../../../domain/export/exportEstimate';
import { formatFileSize } from '../../../domain/format/formatFileSize';
import { useAppStores } from '../../../hooks/useAppStores';

export const ExportOverview = observer(function ExportOverview(): ReactElement {
  const { dataExport, preferences } = useAppStores();
  const { estimate, isPartial } = dataExport;
  return (
    <ScrollContent>
      {isPartial && (
        <InlineMessage
          status="attention"
          text="This phone hasn’t finished downloading your data. Tilth fetches the rest first, if it can reach the server."
        />
      )}
      {estimate.isLarge && (
        <InlineMessage
          status="attention"
          text={`This export is larger than ${formatFileSize(LARGE_EXPORT_BYTE_COUNT, preferences.format)}. It may take a few minutes and is too big for email, so save it to your files or a cloud drive.`}
        />
      )}
      <ExportContentsBanner
        title={isPartial ? 'On this phone so far' : 'All in one zip file'}
        subtitle={
          estimate.projectCount === 0
            ? 'No batches yet, so just your recipes and settings'
            : `About ${formatFileSize(estimate.zipByteCount, preferences.format)}`
        }
        counts={estimate}
        format={preferences.format}
      />
      <GroupHeading title="What’s inside" />
      <RowsCard>
        <ListRow
          leading={<IconTile icon="table-large" color="statusOk" />}
          title="Readings"
          detail="A table that opens in any spreadsheet"
        />
        <ListRow
          leading={<IconTile icon="sprout-outline" color="primaryAction" />}
          title="Batches"
          detail="Dates, notes and harvests"
        />
        <ListRow
          leading={
            <IconTile icon="image-multiple-outline" color="moistureSeries" />
          }
          title="Photos"
          detail="One folder for each batch"
        />
        <ListRow
          leading={<IconTile icon="archive-outline" color="statusAttention" />}
          title="Everything else"
          detail="Turns, recipes, ingredients and settings"
        />
      </RowsCard>
      <Typography variant="caption" color="mutedText">
        The zip is built on this phone and goes only where you send it. It
        includes the locations of your outdoor batches.
      </Typography>
    </ScrollContent>
  );
});
