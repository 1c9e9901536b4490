import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../../components/controls/ActionButton';
import { ListRow } from '../../../../components/controls/ListRow';
import { GroupHeading } from '../../../../components/display/GroupHeading';
import { CardSegment } from '../../../../components/layout/CardSegment';
import { layoutStyles } from '../../../../components/layout/layoutStyles';
import type { ImportPreview } from '../../../../domain/import/buildPreview';
import { describePlan } from '../../../../domain/import/describeImport';
import { planImport } from '../../../../domain/import/planImport';
import type { Project } from '../../../../domain/project/project';
import { useAppStores } from '../../../../hooks/useAppStores';
import type { ImportSource } from '../../../../stores/import/ImportStore';
import { spacingScale } from '../../../../theme/metrics';
import { useImportSave } from '../../useImportSave';
import { ImportLayout } from '../ImportLayout';
import { ProgressStep } from '../ProgressStep';
import { SelectFileButton } from '../SelectFileButton';
import { FileInterpretation } from './FileInterpretation';
import { ImportOptions } from './ImportOptions';
import { PreviewBanner } from './PreviewBanner';
import { PreviewChart } from './PreviewChart';
import { SampleReadings } from './SampleReadings';

interface PreviewStepProps {
  project: Project;
  source: ImportSource;
  preview: ImportPreview;
}

export const PreviewStep = observer(function PreviewStep({
  project,
  source,
  preview,
}: PreviewStepProps): ReactElement {
  const { csvImport, preferences } = useAppStores();
  const { settings } = csvImport;
  const { format } = preferences;
  const { readings, skippedRows } = preview;
  const plan = useMemo(
    () => planImport(preview, project.startedAt, settings),
    [preview, project.startedAt, settings],
  );
  const { startSave, isSaving, savedFraction } = useImportSave(source, plan);

  if (savedFraction !== undefined) {
    return (
      <ProgressStep
        stage="saving"
        fileName={source.fileName}
        fraction={savedFraction}
      />
    );
  }
  const planText = describePlan(plan, format);
  const footer =
    planText === '' ? (
      <SelectFileButton projectId={project.id} emphasis="tonal" />
    ) : (
      <ActionButton
        label={`Import ${planText}`}
        icon="file-import-outline"
        isBusy={isSaving}
        onPress={startSave}
      />
    );
  return (
    <ImportLayout footer={footer}>
      <FlatList
        tabIndex={0}
        data={skippedRows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        contentContainerStyle={layoutStyles.screenContent}
        ListHeaderComponent={
          <View style={[layoutStyles.stack, styles.header]}>
            <PreviewBanner
              fileName={source.fileName}
              preview={preview}
              plan={plan}
              conflictResolution={settings.conflictResolution}
              format={format}
            />
            <ImportOptions preview={preview} plan={plan} />
            <PreviewChart preview={preview} project={project} format={format} />
            <SampleReadings readings={readings} format={format} />
            <FileInterpretation source={source} preview={preview} />
            {skippedRows.length > 0 && <GroupHeading title="Skipped rows" />}
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === skippedRows.length - 1}
          >
            <ListRow title={`Row ${item.rowNumber}`} detail={item.reason} />
          </CardSegment>
        )}
      />
    </ImportLayout>
  );
});

const styles = StyleSheet.create({
  header: { marginBottom: spacingScale.md },
});
