import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { LabeledProgress } from '../../../components/indicators/LabeledProgress';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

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
          {state.stage === 'writing' ? (
            <LabeledProgress
              text="Gathering your data…"
              label="Export progress"
              fraction={state.fraction / 2}
            />
          ) : (
            <LabeledProgress
              text="Packing the zip…"
              label="Export progress"
              fraction={(1 + state.fraction) / 2}
            />
          )}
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
