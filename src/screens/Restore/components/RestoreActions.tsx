import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { LabeledProgress } from '../../../components/indicators/LabeledProgress';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';

export const RestoreActions = observer(function RestoreActions(): ReactElement {
  const { restore } = useAppStores();
  const navigation = useAppNavigation();
  const selectExport = (): void => void restore.selectExport();
  const applyExport = (): void => void restore.applyExport();
  const { state } = restore;

  switch (state.status) {
    case 'idle':
    case 'refused':
      return (
        <ActionButton
          label="Choose a file"
          icon="folder-open-outline"
          onPress={selectExport}
        />
      );
    case 'reading':
    case 'restoring':
      return (
        <>
          <LabeledProgress
            text={
              state.status === 'reading' ? 'Checking the file…' : 'Restoring…'
            }
            label="Restore progress"
            fraction={restore.progressFraction}
          />
          <ActionButton
            label="Cancel"
            emphasis="tonal"
            onPress={() => restore.cancelStep()}
          />
        </>
      );
    case 'preview':
      return (
        <WrappingRow>
          {state.summary.hasChanges ? (
            <ActionButton
              label="Restore"
              accessibilityLabel="Restore this export"
              icon="backup-restore"
              onPress={applyExport}
              style={layoutStyles.grow}
            />
          ) : (
            <ActionButton
              label="Done"
              onPress={() => navigation.goBack()}
              style={layoutStyles.grow}
            />
          )}
          <ActionButton
            label="Another file"
            emphasis="tonal"
            onPress={selectExport}
            style={layoutStyles.grow}
          />
        </WrappingRow>
      );
    case 'restored':
      return (
        <ActionButton
          label="See my batches"
          onPress={() =>
            navigation.reset({ routes: [{ name: 'ProjectList' }] })
          }
        />
      );
    case 'failed':
      return <ActionButton label="Try again" onPress={applyExport} />;
  }
});
