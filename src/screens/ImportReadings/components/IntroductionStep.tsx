import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { IconTile } from '../../../components/display/IconTile';
import { Typography } from '../../../components/display/Typography';
import { BannerCard } from '../../../components/layout/BannerCard';
import { RowsCard } from '../../../components/layout/Card';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EXPORT_FILE_NAMES } from '../../../domain/export/exportFormat';
import { formatFileSize } from '../../../domain/format/formatFileSize';
import { MAX_IMPORT_BYTE_COUNT } from '../../../domain/import/planImport';
import type { Project } from '../../../domain/project/project';
import { useAppStores } from '../../../hooks/useAppStores';
import { ImportHistory } from './ImportHistory';
import { ImportLayout } from './ImportLayout';
import { SelectFileButton } from './SelectFileButton';

export const IntroductionStep = observer(function IntroductionStep({
  project,
}: {
  project: Project;
}): ReactElement {
  const { format } = useAppStores().preferences;
  return (
    <ImportLayout
      footer={<SelectFileButton projectId={project.id} label="Choose a file" />}
    >
      <ScrollContent>
        <BannerCard>
          <Typography variant="metric">Bring in a CSV file</Typography>
          <Typography color="mutedText">
            You check its readings before they are added to {project.name}, and
            you can undo it later.
          </Typography>
        </BannerCard>
        <ImportHistory projectId={project.id} />
        <GroupHeading
          title="What works"
          detail={`Up to ${formatFileSize(MAX_IMPORT_BYTE_COUNT, format)}`}
        />
        <RowsCard>
          <ListRow
            leading={
              <IconTile icon="thermometer-lines" color="primaryAction" />
            }
            title="A temperature logger’s file"
            detail="Just as its app exports it"
          />
          <ListRow
            leading={<IconTile icon="table-large" color="statusOk" />}
            title="Your own spreadsheet"
            detail="Saved as CSV, with headings such as Date, Temperature, Moisture and Notes"
          />
          <ListRow
            leading={<IconTile icon="sprout-outline" color="moistureSeries" />}
            title="A Tilth export"
            detail={`${EXPORT_FILE_NAMES.readings}, from inside the zip`}
          />
        </RowsCard>
      </ScrollContent>
    </ImportLayout>
  );
});
