import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useAppStores } from '../../hooks/useAppStores';
import { ExportActions } from './components/ExportActions';
import { ExportFailure, ExportSuccess } from './components/ExportOutcome';
import { ExportOverview } from './components/ExportOverview';

export const ExportScreen = observer(function ExportScreen(): ReactElement {
  const { dataExport } = useAppStores();
  const { state } = dataExport;
  useEffect(() => () => dataExport.discardExport(), [dataExport]);

  return (
    <ScreenLayout
      header={<ScreenHeader title="Export" />}
      footer={<ExportActions />}
    >
      {(state.status === 'idle' || state.status === 'building') && (
        <ExportOverview />
      )}
      {state.status === 'ready' && (
        <ExportSuccess zipPath={state.zipPath} manifest={state.manifest} />
      )}
      {state.status === 'failed' && <ExportFailure message={state.message} />}
    </ScreenLayout>
  );
});
