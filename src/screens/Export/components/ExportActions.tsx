import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Typography } from '../../../components/display/Typography';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ExportStage } from '../../../stores/export/ExportStore';

interface ExportProgressProps {
  stage: ExportStage;
  /** Of `stage`, from 0 to 1. */
  fraction: number;
}

function ExportProgress({
  stage,
  fraction,
}: ExportProgressProps): ReactElement {
  const isWriting = stage === 'writing';
  const totalFraction = (isWriting ? fraction : 1 + fraction) / 2;
  return (
    <>
      <WrappingRow isJustified>
        <Typography variant="label">
          {isWriting ? 'Gathering your data…' : 'Packing the zip…'}
        </Typography>
        <Typography color="mutedText">
          {Math.round(totalFraction * 100)}%
        </Typography>
      </WrappingRow>
      <ProgressBar label="Export progress" fraction={totalFraction} />
    </>
  );
}

export const ExportActions = observer(function ExportActions(): ReactElement {
  const { dataExport } = useAppStores();
  const navigation = useAppNavigation();
  const { runAction: shareZip } = useAsyncAction(() => dataExport.shareZip());
  const startExport = (): void => void dataExport.startExport();
  const { estimate, state } = dataExport;

  switch (state.status) {
    case 'idle':
      return (
        <ActionButton
          label={estimate.isLarge ? 'Export anyway' : 'Export everything'}
          icon="export-variant"
          onPress={startExport}
        />
      );
    case 'building':
      return (
        <>
          <ExportProgress stage={state.stage} fraction={state.fraction} />
          <ActionButton
            label="Cancel"
            emphasis="tonal"
            onPress={() => dataExport.discardExport()}
          />
        </>
      );
    case 'ready':
      return (
        <WrappingRow>
          <ActionButton
            label="Save or send"
            icon="export-variant"
            onPress={shareZip}
            style={layoutStyles.grow}
          />
          <ActionButton
            label="Done"
            emphasis="tonal"
            onPress={() => navigation.goBack()}
            style={layoutStyles.grow}
          />
        </WrappingRow>
      );
    case 'failed':
      return <ActionButton label="Try again" onPress={startExport} />;
  }
});
